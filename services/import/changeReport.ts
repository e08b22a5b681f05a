import { and, eq, inArray, ne, notInArray, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { importedCaches } from '../../database/schema/importHistory';
import { jobRecords } from '../../database/schema/jobs';
import { waypoints } from '../../database/schema/waypoints';
import type { SqlStatement } from '../../types/sql';
import type { FailedRecord } from './gpx/readGpx';
import { buildUpserts } from './merge/buildUpserts';
import type { CacheChange } from './merge/cacheChanges';
import type { MergeResult } from './mergeWaypoints';

export interface ChangeReport {
  /** Returns the statements that record one batch. */
  buildStatements(result: MergeResult, failures: FailedRecord[]): Promise<SqlStatement[]>;
  /** Call it only after the whole file was read: a cache that was not reached is not missing. */
  addMissingCaches(transaction: Database): Promise<void>;
}

export async function buildJobRecordInserts(
  jobId: string,
  changes: CacheChange[],
  failures: FailedRecord[],
): Promise<SqlStatement[]> {
  const changeRecords = changes.map(({ code, ...change }) => ({ ...change, jobId, label: code }));
  const failureRecords = failures.map((failure) => ({ ...failure, jobId, kind: 'failed' as const }));
  return [
    ...(await buildUpserts(jobRecords, changeRecords, ['id'])),
    ...(await buildUpserts(jobRecords, failureRecords, ['id'])),
  ];
}

/** Writes the job_records of one import of fileName. */
export async function createChangeReport(
  database: Database,
  jobId: string,
  fileName: string,
): Promise<ChangeReport> {
  const isOfFile = eq(importedCaches.fileName, fileName);
  const isReimport = (await database.select().from(importedCaches).where(isOfFile).limit(1)).length > 0;

  return {
    async buildStatements({ changes, cacheIds }, failures) {
      // In a file's first import every cache is new, which the job's count already says.
      const reportedChanges = changes.filter(({ kind }) => isReimport || kind !== 'new');
      const caches = cacheIds.map((waypointId) => ({ waypointId, fileName, jobId }));
      return [
        ...(await buildJobRecordInserts(jobId, reportedChanges, failures)),
        ...(await buildUpserts(importedCaches, caches, ['waypointId', 'fileName'])),
      ];
    },

    async addMissingCaches(transaction) {
      if (!isReimport) return;
      const selectRecords = (
        column: typeof jobRecords.label | typeof jobRecords.waypointId,
        kind: 'failed' | 'missing',
      ) =>
        transaction
          .select({ column })
          .from(jobRecords)
          .where(and(eq(jobRecords.jobId, jobId), eq(jobRecords.kind, kind)));
      // A cache whose record failed is still in the file.
      const isMissing = and(
        isOfFile,
        ne(importedCaches.jobId, jobId),
        notInArray(waypoints.code, selectRecords(jobRecords.label, 'failed')),
      );
      await transaction.run(sql`
        INSERT INTO ${jobRecords} (job_id, kind, waypoint_id, label)
        SELECT ${jobId}, 'missing', ${waypoints.id}, ${waypoints.code}
        FROM ${importedCaches} CROSS JOIN ${waypoints} ON ${waypoints.id} = ${importedCaches.waypointId}
        WHERE ${isMissing}`);
      await transaction
        .delete(importedCaches)
        .where(
          and(isOfFile, inArray(importedCaches.waypointId, selectRecords(jobRecords.waypointId, 'missing'))),
        );
    },
  };
}
