import type { Database } from '../../database/connection';
import type { Coordinates } from '../../types/geo';
import type { ImportedWaypoint } from '../../types/importedWaypoint';
import type { SqlBatch, SqlStatement } from '../../types/sql';
import { toCoordinates } from '../../utils/coordinates';
import type { ServiceContext } from '../ServiceContext';
import { yieldToEventLoop } from './eventLoop';
import { type CacheChange, getCacheChanges } from './merge/cacheChanges';
import { buildDraftUpserts } from './merge/draftUpserts';
import {
  addToIndex,
  createIndex,
  type DraftIndex,
  findChildMatch,
  findParent,
  findTopLevelMatch,
  getParentReferences,
} from './merge/matching';
import { applyOriginalCoordinates, createDraft, mergeRecord, type MergeTimes } from './merge/mergeRecord';
import { type Draft, loadStoredDrafts } from './merge/storedRecords';

export interface MergeResult {
  /** added and updated count caches and plain waypoints. */
  added: number;
  updated: number;
  childCount: number;
  /** The caches and plain waypoints. */
  waypointIds: string[];
  cacheIds: string[];
  changes: CacheChange[];
  /** The displayed positions of the caches and plain waypoints. */
  positions: Coordinates[];
  childPositions: Coordinates[];
}

export interface MergeOptions {
  /** When the origin produced the records. null, as for a live result or an undated file, means now. */
  listedAt: Date | null;
  /** Its statements run in the transaction of the merge, after the records are written. */
  buildExtraStatements?(result: MergeResult): Promise<SqlStatement[]>;
  /** Called when only SQLite's work remains, so that the caller can use the JS thread meanwhile. */
  onWriteStart?(): void;
}

/** Ids that ascend with time append to SQLite's indexes. Random ones would rewrite pages all over them. */
function createIdGenerator(now: Date, uuid: string): () => string {
  const prefix = now.getTime().toString(36) + uuid.slice(-8);
  let count = 0;
  return () => prefix + (count++).toString(36).padStart(3, '0');
}

function getPositions(drafts: Draft[]): Coordinates[] {
  return drafts.flatMap(
    ({ row }) => toCoordinates(row.correctedLat ?? row.lat, row.correctedLon ?? row.lon) ?? [],
  );
}

function attachChild(child: Draft, parent: Draft, times: MergeTimes): void {
  child.row = { ...child.row, parentId: parent.row.id, sourceId: parent.row.sourceId };
  applyOriginalCoordinates(parent, child, times);
}

async function mergeRecords(
  reader: Database,
  records: ImportedWaypoint[],
  times: MergeTimes,
  createId: () => string,
): Promise<SqlBatch<MergeResult>> {
  const topLevelRecords = records.filter(({ kind }) => kind !== 'child');
  const childRecords = records.filter(({ kind }) => kind === 'child');
  const stored = await loadStoredDrafts(reader, topLevelRecords, childRecords);

  const topLevelIndex = createIndex(stored.topLevel);
  const childIndex = createIndex(stored.children);
  const mergedDrafts = new Set<Draft>();
  function mergeIntoIndex(index: DraftIndex, imported: ImportedWaypoint, match: Draft | undefined): Draft {
    const draft = match ?? createDraft(createId(), imported, times.now);
    if (!match) addToIndex(index, draft);
    mergeRecord(draft, imported, times);
    mergedDrafts.add(draft);
    return draft;
  }

  const orphans = stored.children.filter(({ row }) => row.parentId === null);
  for (const imported of topLevelRecords) {
    const draft = mergeIntoIndex(topLevelIndex, imported, findTopLevelMatch(topLevelIndex, imported));
    const references = getParentReferences(imported);
    for (const orphan of orphans) {
      if (references.includes(orphan.row.parentCode ?? '')) attachChild(orphan, draft, times);
    }
    await yieldToEventLoop();
  }
  const topLevelDrafts = [...mergedDrafts];
  for (const imported of childRecords) {
    const parent = findParent(topLevelIndex, imported);
    const draft = mergeIntoIndex(childIndex, imported, findChildMatch(childIndex, imported, parent));
    if (parent) attachChild(draft, parent, times);
    await yieldToEventLoop();
  }
  const statements = await buildDraftUpserts([...topLevelIndex.values(), ...childIndex.values()].flat());

  const added = topLevelDrafts.filter((draft) => !draft.stored).length;
  const caches = topLevelDrafts.filter(({ row }) => row.kind === 'cache');
  const result = {
    added,
    updated: topLevelRecords.length - added,
    childCount: childRecords.length,
    waypointIds: topLevelDrafts.map(({ row }) => row.id),
    cacheIds: caches.map(({ row }) => row.id),
    changes: caches.flatMap(getCacheChanges),
    positions: getPositions(topLevelDrafts),
    childPositions: getPositions([...mergedDrafts].slice(topLevelDrafts.length)),
  };
  return { result, statements };
}

/**
 * Merges records from a GPX file or a live source into the database, in one transaction. Pass at most a few
 * hundred at a time. The caller publishes the change, so that it can do so less often than it merges.
 */
export function mergeWaypoints(
  context: Pick<ServiceContext, 'commitBatch' | 'platform'>,
  records: ImportedWaypoint[],
  options: MergeOptions,
): Promise<MergeResult> {
  return context.commitBatch(async (reader) => {
    const now = new Date();
    // A date in the future would keep every later import from updating the records.
    const listedAt = options.listedAt && options.listedAt < now ? options.listedAt : now;
    const createId = createIdGenerator(now, context.platform.createUuid());
    const { result, statements } = await mergeRecords(reader, records, { listedAt, now }, createId);
    const extraStatements = (await options.buildExtraStatements?.(result)) ?? [];
    options.onWriteStart?.();
    return { result, statements: [...statements, ...extraStatements] };
  });
}
