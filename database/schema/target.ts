import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { waypoints } from './waypoints';

export const target = sqliteTable(
  'target',
  {
    id: integer().primaryKey(),
    waypointId: text()
      .notNull()
      .references(() => waypoints.id, { onDelete: 'cascade' }),
  },
  () => [check('target_single_row', sql`id = 1`)],
);
