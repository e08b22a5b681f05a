import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BoundingBox } from '../../types/geo';
import { JOB_KINDS, JOB_RECORD_KINDS, JOB_STATES } from '../../types/job';

export const jobs = sqliteTable('jobs', {
  id: text().primaryKey(),
  kind: text({ enum: JOB_KINDS }).notNull(),
  title: text().notNull(),
  state: text({ enum: JOB_STATES }).notNull(),
  progress: real().notNull().default(0),
  added: integer().notNull().default(0),
  updated: integer().notNull().default(0),
  failed: integer().notNull().default(0),
  childCount: integer().notNull().default(0),
  /** Text for the user. On a job that is done, it names a problem that did not stop the job. */
  error: text(),
  /** The result of a job that has no counts, such as an overlay's shapes, as text for the user. */
  summary: text(),
  /** Encloses what the job stored. */
  bounds: text({ mode: 'json' }).$type<BoundingBox>(),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
});

export type Job = typeof jobs.$inferSelect;

/** A job's failed records and its change report. */
export const jobRecords = sqliteTable(
  'job_records',
  {
    id: integer().primaryKey(),
    jobId: text()
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    kind: text({ enum: JOB_RECORD_KINDS }).notNull(),
    /** Not a foreign key: the report outlives a deleted waypoint. */
    waypointId: text(),
    /** The record's code, or its position in the file. */
    label: text().notNull(),
    reason: text(),
    distanceM: real(),
  },
  (table) => [index('job_records_job').on(table.jobId, table.kind)],
);

export type JobRecord = typeof jobRecords.$inferSelect;
