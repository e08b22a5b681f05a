import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LOG_STATUSES, LOG_TYPES, type LogFormValues } from '../../types/log';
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
    /** The cache's log password. */
    password: text().notNull().default(''),
    status: text({ enum: LOG_STATUSES }).notNull(),
    remoteId: text(),
    error: text(),
    /** When the log was exported as a field note. */
    exportedAt: integer({ mode: 'timestamp_ms' }),

    /** The upstream account that the log was queued for. No other account receives it. */
    accountId: text(),
    accountName: text(),
    failedAttemptCount: integer().notNull().default(0),
    /** The Findline account that made an attempt whose outcome is unknown. Only it holds the idempotency record. */
    unconfirmedUserId: text(),
    /** True when the log may be posted and the server cannot check. It is sent only when the user selects it. */
    requiresReview: integer({ mode: 'boolean' }).notNull().default(false),
    /** True when the listing shows an earlier version of this sent log. */
    hasUnsentEdit: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('logs_waypoint').on(table.waypointId),
    index('logs_status').on(table.status, table.date),
    index('logs_date').on(table.date),
  ],
);

export type Log = typeof logs.$inferSelect;

/** What the user typed in the log form and has not saved. */
export const unsavedLogForms = sqliteTable(
  'unsaved_log_forms',
  {
    /** The id of the log that is being edited, or the waypoint's id for a new log. */
    key: text().primaryKey(),
    waypointId: text()
      .notNull()
      .references(() => waypoints.id, { onDelete: 'cascade' }),
    formValues: text({ mode: 'json' }).$type<LogFormValues>().notNull(),
  },
  (table) => [index('unsaved_log_forms_waypoint').on(table.waypointId)],
);

export type UnsavedLogForm = typeof unsavedLogForms.$inferSelect;

export const logTemplates = sqliteTable('log_templates', {
  id: text().primaryKey(),
  name: text().notNull(),
  text: text().notNull(),
});

export type LogTemplate = typeof logTemplates.$inferSelect;
