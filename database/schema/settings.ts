import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** JSON values by key: the settings, and state such as the map's camera. */
export const storedValues = sqliteTable('stored_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
