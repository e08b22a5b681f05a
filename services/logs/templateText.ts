import { format } from 'date-fns/format';
import { and, countDistinct, eq, gt, ne, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { logs } from '../../database/schema/logs';
import { type Waypoint, waypoints } from '../../database/schema/waypoints';
import type { LogType } from '../../types/log';
import { formatCount } from '../../utils/formatting';
import { getWallClockDate, type LogTime } from '../../utils/logTime';
import { readStoredValue } from '../settings/storedValues';

export const TEMPLATE_PLACEHOLDERS = ['count', 'date', 'time', 'owner', 'name'] as const;
export type TemplatePlaceholder = (typeof TEMPLATE_PLACEHOLDERS)[number];

export const UNSTORED_FIND_COUNT_KEY = 'unstoredFindCount';
const PLACEHOLDER_PATTERN = new RegExp(`\\{(${TEMPLATE_PLACEHOLDERS.join('|')})\\}`, 'g');

export interface TemplateVisit extends LogTime {
  type: LogType;
  waypoint: Pick<Waypoint, 'id' | 'name' | 'owner' | 'found'>;
}

export function countStoredFinds(database: Database): Promise<number> {
  // The literals let SQLite use the partial index waypoints_found_caches.
  return database.$count(waypoints, sql`${waypoints.found} = 1 and ${waypoints.kind} = 'cache'`);
}

/** Includes the finds that the user declared and this phone does not hold. */
export async function countAllFinds(database: Database): Promise<number> {
  const unstoredCount = Number((await readStoredValue(database, UNSTORED_FIND_COUNT_KEY)) ?? 0);
  return (await countStoredFinds(database)) + unstoredCount;
}

/** Returns the number of finds at the time of visit, so that drafts written up later count upwards. */
async function countFindsAtVisit(
  database: Database,
  visit: TemplateVisit,
  totalCount: number,
): Promise<number> {
  const laterFinds = await database
    .select({ waypointCount: countDistinct(logs.waypointId) })
    .from(logs)
    .where(and(gt(logs.date, visit.date), eq(logs.type, 'found'), ne(logs.waypointId, visit.waypoint.id)))
    .get();
  const isNewFind = visit.type === 'found' && !visit.waypoint.found;
  return totalCount + Number(isNewFind) - (laterFinds?.waypointCount ?? 0);
}

/** totalFindCount is the result of countAllFinds. */
export async function fillTemplate(
  database: Database,
  text: string,
  visit: TemplateVisit,
  totalFindCount: number,
): Promise<string> {
  const wallClockDate = getWallClockDate(visit);
  const values: Record<TemplatePlaceholder, string> = {
    count: formatCount(await countFindsAtVisit(database, visit, totalFindCount)),
    date: format(wallClockDate, 'd MMMM yyyy'),
    time: format(wallClockDate, 'HH:mm'),
    owner: visit.waypoint.owner ?? '',
    // Not the user's own name for the cache, which may give away a solution.
    name: visit.waypoint.name,
  };
  return text.replace(PLACEHOLDER_PATTERN, (_match, placeholder: TemplatePlaceholder) => values[placeholder]);
}
