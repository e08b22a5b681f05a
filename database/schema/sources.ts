import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SOURCE_IDS, SOURCE_KINDS, SOURCE_STATUSES } from '../../types/source';

/** The last response of GET /sources, so that it is known offline. tokenRef is in secure storage. */
export const sources = sqliteTable('sources', {
  id: text({ enum: SOURCE_IDS }).primaryKey(),
  kind: text({ enum: SOURCE_KINDS }).notNull(),
  siteUrlKey: text(),
  order: integer().notNull(),
  status: text({ enum: SOURCE_STATUSES }).notNull(),
  /** False when the server has no keys for the service. */
  isAvailable: integer({ mode: 'boolean' }).notNull(),
  supportsLiveImport: integer({ mode: 'boolean' }).notNull(),
  supportsLiveLogging: integer({ mode: 'boolean' }).notNull(),
  connectMethod: text({ enum: ['oauth', 'password'] }).notNull(),
  accountId: text(),
  accountName: text(),
  lastSync: integer({ mode: 'timestamp_ms' }),
});

export type Source = typeof sources.$inferSelect;
