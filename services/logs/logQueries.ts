import { and, count, desc, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { waypointDetails } from '../../database/schema/listings';
import { type Log, logs } from '../../database/schema/logs';
import { type Source, sources } from '../../database/schema/sources';
import { type Waypoint, waypoints } from '../../database/schema/waypoints';
import { t } from '../../locales/i18n';
import { LOG_GROUP_STATUSES, type LogGroup, type LogStatus } from '../../types/log';
import { UserFacingError } from '../errors';
import { isInIdSet } from '../waypoints/conditions';

/** The waypoint that a log belongs to, with what decides where the log goes. */
export interface LogSubject {
  waypoint: Waypoint;
  requiresPassword: boolean;
  source: Source | null;
}

export interface LogEntry extends LogSubject {
  log: Log;
}

const SUBJECT_COLUMNS = {
  waypoint: waypoints,
  requiresPassword: waypointDetails.requiresPassword,
  source: sources,
};
const HAS_SOURCE = and(eq(sources.id, waypoints.sourceId), eq(waypoints.kind, 'cache'));
const LOG_ROWID = sql`${logs}.rowid`;

/** For a child waypoint, such as a final, returns its cache. */
export async function getLogSubject(database: Database, waypointId: string): Promise<LogSubject> {
  const subject = await database
    .select(SUBJECT_COLUMNS)
    .from(waypoints)
    .innerJoin(waypointDetails, eq(waypointDetails.waypointId, waypoints.id))
    .leftJoin(sources, HAS_SOURCE)
    .where(eq(waypoints.id, waypointId))
    .get();
  if (!subject) throw new UserFacingError(t('logs.errors.waypointDeleted'));
  return subject.waypoint.parentId === null ? subject : getLogSubject(database, subject.waypoint.parentId);
}

export function matchLogIds(logIds: string[]): SQL {
  return isInIdSet(logs.id, logIds);
}

export function matchLogGroup(group: LogGroup): SQL {
  return inArray(logs.status, LOG_GROUP_STATUSES[group]);
}

/** Newest first. SQLite reads a negative limit as no limit. */
export function listLogEntries(
  database: Database,
  condition: SQL | undefined,
  limit = -1,
): Promise<LogEntry[]> {
  return database
    .select({ log: logs, ...SUBJECT_COLUMNS })
    .from(logs)
    .innerJoin(waypoints, eq(waypoints.id, logs.waypointId))
    .innerJoin(waypointDetails, eq(waypointDetails.waypointId, waypoints.id))
    .leftJoin(sources, HAS_SOURCE)
    .where(condition)
    .orderBy(desc(logs.date), desc(LOG_ROWID))
    .limit(limit);
}

export async function listLogIds(database: Database, condition: SQL | undefined): Promise<string[]> {
  const rows = await database.select({ id: logs.id }).from(logs).where(condition);
  return rows.map(({ id }) => id);
}

/** Newest first. */
export function listLogsOfWaypoint(database: Database, waypointId: string): Promise<Log[]> {
  return database
    .select()
    .from(logs)
    .where(eq(logs.waypointId, waypointId))
    .orderBy(desc(logs.date), desc(LOG_ROWID));
}

export async function countLogsByStatus(database: Database): Promise<Record<LogStatus, number>> {
  const rows = await database
    .select({ status: logs.status, logCount: count() })
    .from(logs)
    .groupBy(logs.status);
  const counts = { local: 0, pending: 0, sent: 0, failed: 0 };
  for (const { status, logCount } of rows) counts[status] = logCount;
  return counts;
}

export async function findLastLogText(database: Database, excludedLogId: string): Promise<string | null> {
  const row = await database
    .select({ text: logs.text })
    .from(logs)
    .where(and(ne(logs.text, ''), ne(logs.id, excludedLogId)))
    .orderBy(desc(logs.date))
    .limit(1)
    .get();
  return row?.text ?? null;
}
