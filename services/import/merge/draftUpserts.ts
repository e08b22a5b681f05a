import {
  type ListingLog,
  listingLogs,
  type WaypointDetails,
  waypointDetails,
} from '../../../database/schema/listings';
import { type Waypoint, waypoints } from '../../../database/schema/waypoints';
import type { SqlStatement } from '../../../types/sql';
import { computeDerivedColumns } from '../../waypoints/derivedColumns';
import { yieldToEventLoop } from '../eventLoop';
import { buildUpserts } from './buildUpserts';
import type { Draft, LogRow } from './storedRecords';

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
