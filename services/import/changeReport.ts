import { and, eq, inArray, ne, notInArray, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { importedCaches } from '../../database/schema/importHistory';
import { jobRecords } from '../../database/schema/jobs';
import { waypoints } from '../../database/schema/waypoints';
import type { SqlDriver } from '../../types/sql';
import type { FailedRecord } from './gpx/readGpx';
import { upsertRows } from './merge/upsertRows';
import type { MergeResult } from './mergeWaypoints';

export interface ChangeReport {
  addChanges(driver: SqlDriver, result: MergeResult): Promise<void>;
  addFailures(driver: SqlDriver, failures: FailedRecord[]): Promise<void>;
  /** Call it only after the whole file was read: a cache that was not reached is not missing. */
  addMissingCaches(transaction: Database): Promise<void>;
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
    async addChanges(driver, { changes, cacheIds }) {
      const records = changes
        // In a file's first import every cache is new, which the job's count already says.
        .filter(({ kind }) => isReimport || kind !== 'new')
        .map(({ kind, waypointId, code, distanceM }) => ({
          jobId,
          kind,
          waypointId,
          label: code,
          distanceM,
        }));
      await upsertRows(driver, jobRecords, records, ['id']);
      const caches = cacheIds.map((waypointId) => ({ waypointId, fileName, jobId }));
      await upsertRows(driver, importedCaches, caches, ['waypointId', 'fileName']);
    },

    async addFailures(driver, failures) {
      const records = failures.map((failure) => ({ jobId, kind: 'failed' as const, ...failure }));
      await upsertRows(driver, jobRecords, records, ['id']);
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
