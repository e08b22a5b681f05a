import { desc } from 'drizzle-orm';

import { MAX_LISTING_LOGS_PER_WAYPOINT, MAX_WAYPOINTS_PER_RESPONSE } from '../../config/remoteApi';
import type { Database } from '../../database/connection';
import { logs } from '../../database/schema/logs';
import { waypoints } from '../../database/schema/waypoints';
import {
  groupRows,
  readListingLogs,
  readWaypointRecords,
  type WaypointRecord,
} from '../export/waypointRecords';
import type { ServiceContext } from '../ServiceContext';
import { isInIdSet } from '../waypoints/conditions';
import { ApiError } from './apiError';
import { parseCodes } from './parameters';
import { toDetailsJson, toListingLogJson, toOwnLogJson, toWaypointJson } from './waypointJson';

/** Returns the matches in the order of codes. A code matches as written and in upper case. */
async function findRecords(database: Database, codes: string[]): Promise<WaypointRecord[]> {
  const hasCode = isInIdSet(waypoints.code, [...codes, ...codes.map((code) => code.toUpperCase())]);
  const matchCount = await database.$count(waypoints, hasCode);
  if (matchCount > MAX_WAYPOINTS_PER_RESPONSE) {
    const message = `codes: must match at most ${MAX_WAYPOINTS_PER_RESPONSE} waypoints, got ${matchCount}`;
    throw new ApiError('invalidParameter', message);
  }

  const recordsByCode = groupRows(
    await readWaypointRecords(database, hasCode),
    (record) => record.waypoint.code,
  );
  const matches = codes.map((code) => recordsByCode.get(code) ?? recordsByCode.get(code.toUpperCase()));
  const missingCodes = codes.filter((_code, index) => !matches[index]);
  if (missingCodes.length > 0) {
    throw new ApiError('codeNotFound', `codes not stored: ${missingCodes.join(', ')}`, { missingCodes });
  }
  return [...new Set(matches.flatMap((records) => records ?? []))];
}

function toRecordJson({ waypoint, details }: WaypointRecord): object {
  return { ...toWaypointJson(waypoint), ...toDetailsJson(details) };
}

export async function loadWaypointsByCode(
  { database }: ServiceContext,
  query: URLSearchParams,
): Promise<object> {
  const records = await findRecords(database, parseCodes(query));
  const ids = records.map((record) => record.waypoint.id);
  const children = groupRows(
    await readWaypointRecords(database, isInIdSet(waypoints.parentId, ids)),
    (child) => child.waypoint.parentId,
  );
  const listingLogs = groupRows(
    await readListingLogs(database, ids, MAX_LISTING_LOGS_PER_WAYPOINT),
    (log) => log.waypointId,
  );
  const ownLogs = groupRows(
    await database.select().from(logs).where(isInIdSet(logs.waypointId, ids)).orderBy(desc(logs.date)),
    (log) => log.waypointId,
  );

  return {
    waypoints: records.map((record) => ({
      ...toRecordJson(record),
      children: children.get(record.waypoint.id)?.map(toRecordJson) ?? [],
      listingLogs: listingLogs.get(record.waypoint.id)?.map(toListingLogJson) ?? [],
      ownLogs: ownLogs.get(record.waypoint.id)?.map(toOwnLogJson) ?? [],
    })),
  };
}
