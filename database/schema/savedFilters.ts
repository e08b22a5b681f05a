import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const savedFilters = sqliteTable('saved_filters', {
  id: text().primaryKey(),
  name: text().notNull(),
  /** Read through filterSchema, which supplies fields that were added after the row was written. */
  filter: text({ mode: 'json' }).notNull(),
});
