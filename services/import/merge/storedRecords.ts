import { and, eq, getTableColumns, isNull, ne, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../../../database/connection';
import {
  type ListingLog,
  listingLogs,
  type WaypointDetails,
  waypointDetails,
} from '../../../database/schema/listings';
import { type Waypoint, waypoints } from '../../../database/schema/waypoints';
import type { Coordinates } from '../../../types/geo';
import type { ImportedWaypoint } from '../../../types/importedWaypoint';
import { isInIdSet } from '../../waypoints/conditions';
import { yieldToEventLoop } from '../eventLoop';
import { getParentCodes, getParentReferences } from './matching';
import { POSITION_TOLERANCE_DEGREES } from './positions';

const CELLS_PER_DEGREE = 10_000;

/** id is null until the log is stored. */
export type LogRow = Omit<ListingLog, 'id'> & { id: number | null };

export interface WaypointRecord {
  /** Its derived columns are stale until buildDraftUpserts computes them. */
  row: Waypoint;
  details: WaypointDetails;
  logs: LogRow[];
}

/** A record during a merge. The merge replaces row, details and logs, so stored keeps the earlier state. */
export interface Draft extends WaypointRecord {
  /** The state in the database, or null for a new record. */
  stored: WaypointRecord | null;
  /** The position that this merge received for the record, unless it came with corrected coordinates. */
  importedCoordinates: Coordinates | null;
}

/** A first import matches nothing, and this query costs far less than those that load the drafts. */
async function isAnyCodeStored(database: Database, codes: string[]): Promise<boolean> {
  const matches = await database
    .select({ id: waypoints.id })
    .from(waypoints)
    .where(or(isInIdSet(waypoints.code, codes), isInIdSet(waypoints.parentCode, codes)))
    .limit(1);
  return matches.length > 0;
}

async function loadDrafts(database: Database, condition: SQL | undefined): Promise<Draft[]> {
  const records = await database
    .select({ row: getTableColumns(waypoints), details: getTableColumns(waypointDetails) })
    .from(waypoints)
    .innerJoin(waypointDetails, eq(waypointDetails.waypointId, waypoints.id))
    .where(condition);
  return records.map(({ row, details }) => {
    const stored = { row, details, logs: [] };
    return { ...stored, stored, importedCoordinates: null };
  });
}

/** Matches a superset of the values of column that are within POSITION_TOLERANCE_DEGREES of one of degrees. */
function isNearAny(column: SQLWrapper, degrees: number[]): SQL {
  const cells = degrees
    .flatMap((value) => [value - POSITION_TOLERANCE_DEGREES, value + POSITION_TOLERANCE_DEGREES])
    .map((value) => Math.trunc(value * CELLS_PER_DEGREE));
  return sql`CAST(${column} * ${CELLS_PER_DEGREE} AS INTEGER) IN (SELECT value FROM json_each(${JSON.stringify(cells)}))`;
}

/**
 * Loads, without their logs, the caches and plain waypoints that have one of codes or may match one of
 * plainRecords. A file of points of interest can have thousands of plain waypoints with one code.
 */
function loadTopLevelDrafts(
  database: Database,
  codes: string[],
  plainRecords: ImportedWaypoint[],
): Promise<Draft[]> {
  const positions = plainRecords.flatMap(({ coordinates }) => coordinates ?? []);
  const isNearRecord = and(
    isNearAny(
      waypoints.lat,
      positions.map(({ lat }) => lat),
    ),
    isNearAny(
      waypoints.lon,
      positions.map(({ lon }) => lon),
    ),
  );
  return loadDrafts(
    database,
    and(
      isInIdSet(waypoints.code, [...codes, ...plainRecords.map(({ code }) => code)]),
      ne(waypoints.kind, 'child'),
      or(isInIdSet(waypoints.code, codes), isNull(waypoints.lat), isNearRecord),
    ),
  );
}

function loadChildDrafts(
  database: Database,
  keys: { parentIds: string[]; parentCodes: string[]; orphanParentCodes: string[] },
): Promise<Draft[]> {
  // The unary plus keeps the query planner on the index of parentCode.
  const selectIds = (condition: SQL): SQL => sql`SELECT ${waypoints.id} FROM ${waypoints} WHERE ${condition}`;
  return loadDrafts(
    database,
    sql`${waypoints.id} IN (
      ${selectIds(isInIdSet(waypoints.parentId, keys.parentIds))}
      UNION ${selectIds(isInIdSet(waypoints.parentCode, keys.parentCodes))}
      UNION ${selectIds(isInIdSet(waypoints.parentCode, keys.orphanParentCodes))} AND +${waypoints.parentId} IS NULL
    )`,
  );
}

/** Adds their stored logs to drafts. */
async function loadLogs(database: Database, drafts: Draft[]): Promise<void> {
  if (drafts.length === 0) return;
  const draftsById = new Map(drafts.map((draft) => [draft.row.id, draft]));
  const logs = await database
    .select()
    .from(listingLogs)
    .where(isInIdSet(listingLogs.waypointId, [...draftsById.keys()]))
    .orderBy(listingLogs.id);
  for (const log of logs) draftsById.get(log.waypointId)?.logs.push(log);
}

/** Loads the stored records that the imported ones may match, be the parents of, or be the children of. */
export async function loadStoredDrafts(
  database: Database,
  topLevelRecords: ImportedWaypoint[],
  childRecords: ImportedWaypoint[],
): Promise<{ topLevel: Draft[]; children: Draft[] }> {
  const cacheCodes = new Set(topLevelRecords.filter(({ kind }) => kind === 'cache').map(({ code }) => code));
  const plainRecords = topLevelRecords.filter(({ kind }) => kind === 'plain');
  const parentCodes = new Set(childRecords.flatMap(getParentCodes));
  const orphanParentCodes = topLevelRecords.flatMap(getParentReferences);
  // orphanParentCodes includes the code of every top-level record.
  if (!(await isAnyCodeStored(database, [...orphanParentCodes, ...parentCodes])))
    return { topLevel: [], children: [] };

  const topLevel = await loadTopLevelDrafts(database, [...cacheCodes, ...parentCodes], plainRecords);
  await yieldToEventLoop();
  await loadLogs(
    database,
    topLevel.filter(({ row }) => cacheCodes.has(row.code)),
  );
  await yieldToEventLoop();
  const children = await loadChildDrafts(database, {
    parentIds: topLevel.filter(({ row }) => parentCodes.has(row.code)).map(({ row }) => row.id),
    parentCodes: [...parentCodes],
    orphanParentCodes,
  });
  await yieldToEventLoop();
  return { topLevel, children };
}
