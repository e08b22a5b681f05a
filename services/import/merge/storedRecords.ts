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
import type { SqlStatement } from '../../../types/sql';
import { isInIdSet } from '../../waypoints/conditions';
import { computeDerivedColumns } from '../../waypoints/derivedColumns';
import { yieldToEventLoop } from '../eventLoop';
import { buildUpserts } from './buildUpserts';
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

async function loadDrafts(database: Database, condition: SQL | undefined): Promise<Draft[]> {
  // A first import matches nothing, and building the wide query costs far more than this one.
  const matches = await database.select({ id: waypoints.id }).from(waypoints).where(condition).limit(1);
  if (matches.length === 0) return [];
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
export function loadTopLevelDrafts(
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

export function loadChildDrafts(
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
export async function loadLogs(database: Database, drafts: Draft[]): Promise<void> {
  if (drafts.length === 0) return;
  const draftsById = new Map(drafts.map((draft) => [draft.row.id, draft]));
  const logs = await database
    .select()
    .from(listingLogs)
    .where(isInIdSet(listingLogs.waypointId, [...draftsById.keys()]))
    .orderBy(listingLogs.id);
  for (const log of logs) draftsById.get(log.waypointId)?.logs.push(log);
}

function hasSameValues<T extends object>(left: T, right: T): boolean {
  return (Object.keys(left) as (keyof T)[]).every(
    (key) =>
      left[key] === right[key] ||
      (typeof left[key] === 'object' && JSON.stringify(left[key]) === JSON.stringify(right[key])),
  );
}

function getChangedLogs({ logs, stored }: Draft): LogRow[] {
  return logs.filter((log, index) => {
    const storedLog = stored?.logs[index];
    return !storedLog || !hasSameValues(log, storedLog);
  });
}

/** Returns the statements that write what differs from the database. drafts lists each parent before its children. */
export async function buildDraftUpserts(drafts: Draft[]): Promise<SqlStatement[]> {
  const rows: Waypoint[] = [];
  const details: WaypointDetails[] = [];
  const logs: LogRow[] = [];
  for (const draft of drafts) {
    const { row, stored } = draft;
    if (row !== stored?.row) rows.push(Object.assign(row, computeDerivedColumns(row)));
    if (!stored || !hasSameValues(draft.details, stored.details)) details.push(draft.details);
    for (const log of getChangedLogs(draft)) logs.push(log);
    await yieldToEventLoop();
  }
  return [
    ...(await buildUpserts(waypoints, rows, ['id'])),
    ...(await buildUpserts(waypointDetails, details, ['waypointId'])),
    // SQLite assigns an id in place of null.
    ...(await buildUpserts(listingLogs, logs as ListingLog[], ['id'])),
  ];
}
