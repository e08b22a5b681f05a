import { and, eq, sql } from 'drizzle-orm';

import { RETRY_DELAYS_MS } from '../../config/logs';
import type { Database } from '../../database/connection';
import { type Log, logs } from '../../database/schema/logs';
import { type Source, sources } from '../../database/schema/sources';
import { waypoints } from '../../database/schema/waypoints';
import { t } from '../../locales/i18n';
import type { ApiSchemas } from '../../types/api';
import { formatIsoWithOffset } from '../../utils/logTime';
import { BackendError } from '../backend/BackendError';
import { reportError } from '../errors';
import { endPause, startPause } from './queuePause';

export interface Attempt {
  /** The row as it was before the attempt began. */
  log: Log;
  cacheCode: string;
  source: Source;
}

export function hasSameContent(first: Log, second: Log): boolean {
  return (
    first.type === second.type &&
    first.text === second.text &&
    first.favourite === second.favourite &&
    formatIsoWithOffset(first) === formatIsoWithOffset(second)
  );
}

export async function findLog(database: Database, logId: string): Promise<Log | undefined> {
  return database.select().from(logs).where(eq(logs.id, logId)).get();
}

export async function updateLog(database: Database, logId: string, values: Partial<Log>): Promise<void> {
  await database.update(logs).set(values).where(eq(logs.id, logId));
}

/** Returns the oldest pending log whose source is connected to the account that the log was queued for. */
export async function findNextAttempt(database: Database): Promise<Attempt | undefined> {
  return database
    .select({ log: logs, cacheCode: waypoints.code, source: sources })
    .from(logs)
    .innerJoin(waypoints, eq(waypoints.id, logs.waypointId))
    .innerJoin(sources, and(eq(sources.id, waypoints.sourceId), eq(sources.accountId, logs.accountId)))
    .where(
      and(eq(logs.status, 'pending'), eq(sources.status, 'connected'), eq(sources.supportsLiveLogging, true)),
    )
    .orderBy(logs.date, sql`${logs}.rowid`)
    .limit(1)
    .get();
}

/**
 * Records, before the request leaves, that the log may be posted. Returns false and fails the log
 * when an earlier attempt went through another Findline account, whose record userId cannot check.
 */
export async function beginAttempt(
  transaction: Database,
  { log }: Attempt,
  userId: string,
): Promise<boolean> {
  if (log.unconfirmedUserId !== null && log.unconfirmedUserId !== userId) {
    await updateLog(transaction, log.id, {
      status: 'failed',
      requiresReview: true,
      error: t('logs.errors.otherAccount'),
    });
    return false;
  }
  await endPause(transaction);
  await updateLog(transaction, log.id, { unconfirmedUserId: userId });
  return true;
}

export function buildLogRequest({ log, cacheCode }: Attempt): ApiSchemas['LogRequest'] {
  return {
    id: log.id,
    accountId: log.accountId ?? '',
    cacheCode: cacheCode.toUpperCase(),
    type: log.type,
    loggedAt: formatIsoWithOffset(log),
    text: log.text,
    favourite: log.favourite,
    password: log.password || null,
  };
}

export async function recordSuccess(
  transaction: Database,
  { log }: Attempt,
  receipt: ApiSchemas['LogReceipt'],
): Promise<void> {
  const currentLog = await findLog(transaction, log.id);
  if (!currentLog) return;
  await updateLog(transaction, log.id, {
    status: 'sent',
    remoteId: receipt.remoteId,
    error: null,
    failedAttemptCount: 0,
    unconfirmedUserId: null,
    hasUnsentEdit: !receipt.matchesRequest || !hasSameContent(log, currentLog),
  });
}

async function recordTransportFailure(transaction: Database, log: Log, message: string): Promise<void> {
  const delayMs = RETRY_DELAYS_MS[log.failedAttemptCount];
  await updateLog(transaction, log.id, {
    status: delayMs === undefined ? 'failed' : 'pending',
    failedAttemptCount: log.failedAttemptCount + 1,
    error: message,
  });
  if (delayMs !== undefined) await startPause(transaction, 'failure', delayMs);
}

/** isOnline is the state after the request: an attempt that lost the network is not counted. */
export async function recordFailure(
  transaction: Database,
  { log }: Attempt,
  error: unknown,
  isOnline: boolean,
): Promise<void> {
  const currentLog = await findLog(transaction, log.id);
  const is4xx =
    error instanceof BackendError && ['rateLimited', 'unauthorized', 'refused'].includes(error.kind);
  if (!is4xx) {
    if (isOnline && currentLog?.status === 'pending') {
      await recordTransportFailure(transaction, currentLog, reportError(error));
    }
    return;
  }

  // This attempt posted nothing. Only logRefused also proves that no earlier attempt did.
  const unconfirmedUserId = error.code === 'logRefused' ? null : log.unconfirmedUserId;
  await updateLog(transaction, log.id, { unconfirmedUserId });
  if (error.kind === 'rateLimited') await startPause(transaction, 'rateLimit', error.retryAfterMs);

  // A log that was edited during the request gets its own attempt.
  const isUnchanged = currentLog && hasSameContent(log, currentLog) && log.password === currentLog.password;
  if (error.kind === 'refused' && isUnchanged && currentLog.status === 'pending') {
    await updateLog(transaction, log.id, { status: 'failed', error: error.message });
  }
}
