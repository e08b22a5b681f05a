import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LOG_STATUSES, LOG_TYPES } from '../../types/log';
import { waypoints } from './waypoints';

/** The user's own logs. */
export const logs = sqliteTable(
  'logs',
  {
    /** A UUID, which is also the idempotency key of the submission. */
    id: text().primaryKey(),
    waypointId: text()
      .notNull()
      .references(() => waypoints.id, { onDelete: 'cascade' }),
    type: text({ enum: LOG_TYPES }).notNull(),
    date: integer({ mode: 'timestamp_ms' }).notNull(),
    /** Minutes east of UTC where the log was written, so that its day does not shift with the time zone. */
    utcOffsetMinutes: integer().notNull(),
    text: text().notNull(),
    favourite: integer({ mode: 'boolean' }).notNull().default(false),
    status: text({ enum: LOG_STATUSES }).notNull(),
    remoteId: text(),
    error: text(),
    /** When the log was exported as a field note. */
    exportedAt: integer({ mode: 'timestamp_ms' }),
  },
  (table) => [index('logs_waypoint').on(table.waypointId), index('logs_status').on(table.status, table.date)],
);

export type Log = typeof logs.$inferSelect;
