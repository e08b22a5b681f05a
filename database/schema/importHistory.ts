import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { waypoints } from './waypoints';

/** The caches that the last import of each file name held. The next import reports those that are missing. */
export const importedCaches = sqliteTable(
  'imported_caches',
  {
    waypointId: text()
      .notNull()
      .references(() => waypoints.id, { onDelete: 'cascade' }),
    fileName: text().notNull(),
    /** The last job that read the cache. Not a foreign key: the row outlives the job history. */
    jobId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.waypointId, table.fileName] })],
);
