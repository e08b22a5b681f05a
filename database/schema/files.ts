import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const importFiles = sqliteTable('import_files', {
  id: text().primaryKey(),
  name: text().notNull(),
  kind: text({ enum: ['gpx', 'kml'] }).notNull(),
  /** Relative to the app's file storage, whose absolute location changes when iOS updates the app. */
  path: text().notNull(),
  bytes: integer().notNull(),
  /** Whether the file's shapes are drawn on the map. */
  enabled: integer({ mode: 'boolean' }).notNull(),
  importedAt: integer({ mode: 'timestamp_ms' }).notNull(),
});

export type ImportFile = typeof importFiles.$inferSelect;
