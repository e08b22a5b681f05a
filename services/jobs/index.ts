import { and, count, desc, eq, gt, notInArray, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { type Job, type JobRecord, jobRecords, jobs } from '../../database/schema/jobs';
import { type Waypoint, waypoints } from '../../database/schema/waypoints';
import type { JobRecordKind } from '../../types/job';
import type { ServiceContext } from '../ServiceContext';
import { ACTIVE_JOB_STATES } from './jobRunner';

export type JobRecordCounts = Partial<Record<JobRecordKind, number>>;

export interface JobReport {
  job: Job;
  recordCounts: JobRecordCounts;
}

export interface ReportRecord extends JobRecord {
  /** null for a failed record, and for a waypoint that was deleted since. */
  waypoint: Waypoint | null;
}

export interface JobServices {
  jobs: {
    /** Newest first. */
    list(): Promise<Job[]>;
    /** Returns null for a job that has left the history. */
    getReport(jobId: string): Promise<JobReport | null>;
    countRecords(jobId: string): Promise<JobRecordCounts>;
    /** Returns up to limit records whose id is above afterId, in the order of the file. */
    listRecords(
      jobId: string,
      kind: JobRecordKind,
      page: { afterId: number; limit: number },
    ): Promise<ReportRecord[]>;
    cancel(jobId: string): void;
    clearFinished(): Promise<void>;
  };
}

export function isJobActive(job: Pick<Job, 'state'>): boolean {
  return ACTIVE_JOB_STATES.some((state) => state === job.state);
}

async function countRecords(database: Database, jobId: string): Promise<JobRecordCounts> {
  const rows = await database
    .select({ kind: jobRecords.kind, recordCount: count() })
    .from(jobRecords)
    .where(eq(jobRecords.jobId, jobId))
    .groupBy(jobRecords.kind);
  return Object.fromEntries(rows.map(({ kind, recordCount }) => [kind, recordCount]));
}

export function createJobServices({ database, changes, jobRunner }: ServiceContext): JobServices {
  return {
    jobs: {
      list: async () =>
        database
          .select()
          .from(jobs)
          .orderBy(desc(sql`rowid`)),

      async getReport(jobId) {
        const job = await database.select().from(jobs).where(eq(jobs.id, jobId)).get();
        return job ? { job, recordCounts: await countRecords(database, jobId) } : null;
      },

      countRecords: (jobId) => countRecords(database, jobId),

      async listRecords(jobId, kind, { afterId, limit }) {
        const rows = await database
          .select({ record: jobRecords, waypoint: waypoints })
          .from(jobRecords)
          .leftJoin(waypoints, eq(waypoints.id, jobRecords.waypointId))
          .where(and(eq(jobRecords.jobId, jobId), eq(jobRecords.kind, kind), gt(jobRecords.id, afterId)))
          .orderBy(jobRecords.id)
          .limit(limit);
        return rows.map(({ record, waypoint }) => ({ ...record, waypoint }));
      },

      cancel: (jobId) => jobRunner.cancel(jobId),

      async clearFinished() {
        await database.delete(jobs).where(notInArray(jobs.state, [...ACTIVE_JOB_STATES]));
        changes.publish('jobs');
      },
    },
  };
}
