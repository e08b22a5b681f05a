import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { userLists } from './lists';
import { waypoints } from './waypoints';

/** The formula of a child waypoint. Its result is stored in the waypoint's coordinate columns. */
export const waypointFormulas = sqliteTable('waypoint_formulas', {
  waypointId: text()
    .primaryKey()
    .references(() => waypoints.id, { onDelete: 'cascade' }),
  formula: text().notNull(),
  /** The variables, as JSON, that the stored result was computed from. null forces an evaluation. */
  evaluatedValues: text(),
});

/** name is one letter. A variable with no value has no row. */
export const cacheVariables = sqliteTable(
  'cache_variables',
  {
    waypointId: text()
      .notNull()
      .references(() => waypoints.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    value: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.waypointId, table.name] })],
);

/** Shared by the list's caches. A variable with no value has no row. */
export const listVariables = sqliteTable(
  'list_variables',
  {
    listId: text()
      .notNull()
      .references(() => userLists.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    value: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.listId, table.name] })],
);
