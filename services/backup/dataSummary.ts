import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';

import { BACKUP_TIME_KEY } from '../../config/backup';
import type { Database } from '../../database/connection';
import { userLists } from '../../database/schema/lists';
import { logs, unsavedLogForms } from '../../database/schema/logs';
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

/** Returns the log texts by log id or form key. An unsaved text replaces the saved text of its log. */
async function readLogTexts(database: Database, condition: SQL): Promise<Map<string, string>> {
  const savedLogs = await database.select({ id: logs.id, text: logs.text }).from(logs).where(condition);
  const forms = await database.select().from(unsavedLogForms);
  return new Map([
    ...savedLogs.map(({ id, text }) => [id, text] as const),
    ...forms.map(({ key, formValues }) => [key, formValues.text] as const),
  ]);
}

/** Counts the unsent and unsaved logs that a restore of staged would delete, or return to an earlier text. */
export async function countLostLogs(current: Database, staged: Database): Promise<number> {
  const currentTexts = await readLogTexts(current, ne(logs.status, 'sent'));
  const stagedTexts = await readLogTexts(staged, isInIdSet(logs.id, [...currentTexts.keys()]));
  return [...currentTexts].filter(([key, text]) => stagedTexts.get(key) !== text).length;
}
