import { MAX_LISTED_FAILURE_COUNT } from '../../config/importLimits';
import type { ImportedWaypoint } from '../../types/importedWaypoint';
import type { RunningJob } from '../jobs/jobRunner';
import { buildAddMembersStatement } from '../lists/memberships';
import type { ServiceContext } from '../ServiceContext';
import { createBoundsTracker } from './bounds';
import type { ChangeReport } from './changeReport';
import type { FailedRecord, GpxPart } from './gpx/readGpx';
import { mergeWaypoints } from './mergeWaypoints';

/** A batch ends at BATCH_RECORD_COUNT or BATCH_BYTES. Screens' queries wait for its transaction, so it must stay short. */
const BATCH_RECORD_COUNT = 250;
/** Two batches are in memory at a time. A larger size raises peak memory, and a smaller one adds commits. */
const BATCH_BYTES = 1024 * 1024;
/** Children may exceed both limits by this factor: a child can hold the original position of the cache before it. */
const CHILD_LIMIT_FACTOR = 1.5;
const PROGRESS_INTERVAL_MS = 250;
/** Each publication makes the map and the lists query again. */
const PUBLISH_INTERVAL_MS = 1000;

export interface BatchWriter {
  counts: { added: number; updated: number; failed: number; childCount: number };
  /** readByteCount covers all documents of the file. The parts between two flushes are of one document. */
  add(part: GpxPart, readByteCount: number): Promise<void>;
  flush(): Promise<void>;
  /** Waits for the last write, reports the final counts and publishes what is unpublished. */
  finish(): Promise<void>;
}

export interface BatchWriterOptions {
  job: RunningJob;
  report: ChangeReport;
  totalByteCount: number;
  listId: string | undefined;
}

/** Stores the records of one import in batches, and keeps its job up to date. */
export function createBatchWriter(context: ServiceContext, options: BatchWriterOptions): BatchWriter {
  const { job, report, totalByteCount, listId } = options;
  const counts = { added: 0, updated: 0, failed: 0, childCount: 0 };
  const boundsTracker = createBoundsTracker();
  const childBoundsTracker = createBoundsTracker();
  const pendingWaypoints: ImportedWaypoint[] = [];
  const pendingFailures: FailedRecord[] = [];
  let activeWrite = Promise.resolve();
  let isWriting = false;
  let listedAt: Date | null = null;
  let byteCount = 0;
  let flushedByteCount = 0;
  let hasUnpublishedChanges = false;
  let progressTime = performance.now();
  let publishTime = performance.now();

  function publishChanges(): void {
    if (!hasUnpublishedChanges) return;
    hasUnpublishedChanges = false;
    publishTime = performance.now();
    if (listId === undefined) context.changes.publish('waypoints');
    else context.changes.publish('waypoints', 'lists');
  }

  function getProgress(): number {
    return Math.min(1, byteCount / Math.max(1, totalByteCount));
  }

  async function writeBatch(onWriteStart: () => void): Promise<void> {
    const failures = pendingFailures.splice(0);
    const result = await mergeWaypoints(context, pendingWaypoints.splice(0), {
      listedAt,
      onWriteStart,
      async buildExtraStatements(merged) {
        const statements = await report.buildStatements(merged, failures);
        if (listId === undefined) return statements;
        return [...statements, buildAddMembersStatement(context.database, listId, merged.waypointIds)];
      },
    });
    counts.added += result.added;
    counts.updated += result.updated;
    counts.childCount += result.childCount;
    boundsTracker.add(result.positions);
    childBoundsTracker.add(result.childPositions);
    hasUnpublishedChanges = true;
  }

  /** Resolves while SQLite is still writing, so that the next batch is parsed meanwhile. */
  async function startBatch(): Promise<void> {
    await activeWrite;
    await reportProgress();
    flushedByteCount = byteCount;
    if (pendingWaypoints.length + pendingFailures.length === 0) return;
    isWriting = true;
    await new Promise<void>((resolve, reject) => {
      activeWrite = writeBatch(resolve).finally(() => (isWriting = false));
      // A failure after resolve is thrown by the next "await activeWrite".
      activeWrite.catch(reject);
    });
  }

  async function reportProgress(): Promise<void> {
    if (performance.now() - publishTime >= PUBLISH_INTERVAL_MS) publishChanges();
    if (performance.now() - progressTime < PROGRESS_INTERVAL_MS) return;
    progressTime = performance.now();
    await job.reportProgress({ ...counts, progress: getProgress() });
  }

  function isBatchFull(next: ImportedWaypoint): boolean {
    const factor = next.kind === 'child' ? CHILD_LIMIT_FACTOR : 1;
    return (
      pendingWaypoints.length >= factor * BATCH_RECORD_COUNT ||
      byteCount - flushedByteCount >= factor * BATCH_BYTES
    );
  }

  return {
    counts,

    async add(part, readByteCount) {
      listedAt = part.listedAt;
      byteCount = readByteCount;
      for (const waypoint of part.waypoints) {
        if (isBatchFull(waypoint)) await startBatch();
        pendingWaypoints.push(waypoint);
      }
      pendingFailures.push(...part.failures.slice(0, Math.max(0, MAX_LISTED_FAILURE_COUNT - counts.failed)));
      counts.failed += part.failures.length;

      // On a phone each statement of a write waits for the JS thread, so parsing would delay a waiting screen.
      if (isWriting) await context.waitForQueries();
      else await reportProgress();
    },

    async flush() {
      await startBatch();
      await activeWrite;
    },

    finish: () =>
      activeWrite.finally(() => {
        publishChanges();
        // The map hides children, so a distant stage must not widen the view.
        const bounds = boundsTracker.getBounds() ?? childBoundsTracker.getBounds();
        return job.reportProgress({ ...counts, progress: getProgress(), bounds });
      }),
  };
}
