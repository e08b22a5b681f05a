import { and, eq, isNull, ne } from 'drizzle-orm';

import { BACKUP_TIME_KEY } from '../../config/backup';
import type { Database } from '../../database/connection';
import { userLists } from '../../database/schema/lists';
import { logs } from '../../database/schema/logs';
import { overlays } from '../../database/schema/overlays';
import { waypoints } from '../../database/schema/waypoints';
import { readStoredValue } from '../settings/storedValues';
import { isInIdSet } from '../waypoints/conditions';

export interface DataCounts {
  /** Children are not counted. */
  waypoints: number;
  finds: number;
  logs: number;
  lists: number;
  overlays: number;
}

export interface DataSummary {
  counts: DataCounts;
  /** When the last backup of this data was made. */
  backedUpAt: Date | null;
}

export async function readDataSummary(database: Database): Promise<DataSummary> {
  const timestamp = await readStoredValue(database, BACKUP_TIME_KEY);
  const backedUpAt = new Date(typeof timestamp === 'number' ? timestamp : NaN);
  return {
    counts: {
      waypoints: await database.$count(waypoints, isNull(waypoints.parentId)),
      finds: await database.$count(waypoints, and(isNull(waypoints.parentId), eq(waypoints.found, true))),
      logs: await database.$count(logs),
      lists: await database.$count(userLists, eq(userLists.system, false)),
      overlays: await database.$count(overlays),
    },
    backedUpAt: Number.isNaN(backedUpAt.getTime()) ? null : backedUpAt,
  };
}

/** Counts the unsent logs that a restore of staged would delete. */
export async function countUnsentLogsMissingFrom(current: Database, staged: Database): Promise<number> {
  const unsentLogs = await current.select({ id: logs.id }).from(logs).where(ne(logs.status, 'sent'));
  const unsentIds = unsentLogs.map((log) => log.id);
  return unsentIds.length - (await staged.$count(logs, isInIdSet(logs.id, unsentIds)));
}
