import { inArray, isNotNull, min, or, sql } from 'drizzle-orm';
import { strToU8 } from 'fflate';

import { EXPORT_BATCH_SIZE } from '../../config/export';
import type { Database } from '../../database/connection';
import { waypoints } from '../../database/schema/waypoints';
import type { WaypointSelection } from '../../types/filter';
import { yieldToEventLoop } from '../import/eventLoop';
import type { ServiceContext } from '../ServiceContext';
import { isInIdSet } from '../waypoints/conditions';
import { buildSelectionCondition } from '../waypoints/selection';
import { readIds } from '../waypoints/waypointRows';
import { formatGpxHeader, formatGpxWaypoint, GPX_FOOTER } from './gpxFormat';
import { writeFile } from './outputFiles';
import { groupRows, readListingLogs, readWaypointRecords } from './waypointRecords';

export interface GpxExportOptions {
  /** Receives 0..1. */
  onProgress?: (progress: number) => void;
  /** Aborting it deletes the incomplete file and rejects. */
  signal?: AbortSignal;
}

interface ResolvedSelection {
  ids: string[];
  oldestListedAt: Date | null;
}

async function resolveSelection(
  context: ServiceContext,
  selection: WaypointSelection,
): Promise<ResolvedSelection> {
  const { database } = context;
  const condition = await buildSelectionCondition(context, selection);
  const selectedIds = database.select({ id: waypoints.id }).from(waypoints).where(condition);
  const idQuery = database
    .select({ id: waypoints.id })
    .from(waypoints)
    .where(or(inArray(waypoints.id, selectedIds), inArray(waypoints.parentId, selectedIds)))
    // Children follow their parent, because plain waypoints can share the code that a child refers to.
    .orderBy(
      sql`coalesce((select parent.rowid from waypoints as parent where parent.id = waypoints.parent_id), rowid)`,
      isNotNull(waypoints.parentId),
      sql`rowid`,
    );
  const oldest = await database
    .select({ listedAt: min(waypoints.listedAt) })
    .from(waypoints)
    .where(condition)
    .get();
  return { ids: await readIds(idQuery), oldestListedAt: oldest?.listedAt ?? null };
}

async function formatBatch(database: Database, ids: string[]): Promise<string[]> {
  const records = await readWaypointRecords(database, isInIdSet(waypoints.id, ids));
  const logsByWaypoint = groupRows(await readListingLogs(database, ids), (log) => log.waypointId);
  const recordsById = groupRows(records, (record) => record.waypoint.id);
  return ids
    .flatMap((id) => recordsById.get(id) ?? [])
    .map((record) => formatGpxWaypoint(record, logsByWaypoint.get(record.waypoint.id) ?? []));
}

/** Writes the selection and its children to path in batches, and returns the number of wpt elements. */
export async function writeGpx(
  context: ServiceContext,
  selection: WaypointSelection,
  path: string,
  { onProgress, signal }: GpxExportOptions = {},
): Promise<number> {
  const { ids, oldestListedAt } = await resolveSelection(context, selection);
  let waypointCount = 0;
  await writeFile(context.platform.files, path, async (writer) => {
    // With the oldest listing's date, importing the file never overwrites a newer listing.
    await writer.write(strToU8(formatGpxHeader(oldestListedAt ?? new Date())));
    for (let offset = 0; offset < ids.length; offset += EXPORT_BATCH_SIZE) {
      if (signal?.aborted) throw new Error(`signal was aborted after ${waypointCount} waypoints`);
      const elements = await formatBatch(context.database, ids.slice(offset, offset + EXPORT_BATCH_SIZE));
      await writer.write(strToU8(elements.join('')));
      waypointCount += elements.length;
      onProgress?.(waypointCount / ids.length);
      await yieldToEventLoop();
    }
    await writer.write(strToU8(GPX_FOOTER));
  });
  return waypointCount;
}
