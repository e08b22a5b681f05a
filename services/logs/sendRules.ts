import type { Log } from '../../database/schema/logs';
import type { Source } from '../../database/schema/sources';
import type { LogFormValues } from '../../types/log';
import { acceptsLogs } from '../sources/sourceStore';
import type { LogEntry } from './logQueries';

/** Returns the fields that a listing service needs and content lacks. */
export function findMissingFields(
  content: Pick<LogFormValues, 'type' | 'text' | 'password'>,
  requiresPassword: boolean,
): ('text' | 'password')[] {
  const missingFields: ('text' | 'password')[] = [];
  if (content.text.trim() === '') missingFields.push('text');
  if (requiresPassword && content.type === 'found' && content.password === '') missingFields.push('password');
  return missingFields;
}

export function isSendable({ log, source }: Pick<LogEntry, 'log' | 'source'>): boolean {
  return (log.status === 'local' || log.status === 'failed') && acceptsLogs(source);
}

/** True when log was queued for an upstream account other than the connected one. */
export function isForOtherAccount({ log, source }: Pick<LogEntry, 'log' | 'source'>): boolean {
  return log.accountId !== null && log.accountId !== source?.accountId;
}

/** True for a pending log that the queue skips until its own account is connected. */
export function isWaitingForAccount({ log, source }: Pick<LogEntry, 'log' | 'source'>): boolean {
  const isReady =
    source?.status === 'connected' && source.supportsLiveLogging && source.accountId === log.accountId;
  return log.status === 'pending' && !isReady;
}

export function mayBePosted(log: Pick<Log, 'unconfirmedUserId' | 'requiresReview'>): boolean {
  return log.unconfirmedUserId !== null || log.requiresReview;
}

/** The columns of a log that the user asked to send. A log that has an account keeps it. */
export function getPendingColumns(log: Log | undefined, source: Source | null): Partial<Log> {
  return {
    status: 'pending',
    error: null,
    failedAttemptCount: 0,
    accountId: log?.accountId ?? source?.accountId ?? null,
    accountName: log?.accountName ?? source?.accountName ?? null,
    requiresReview: false,
    unconfirmedUserId: log?.requiresReview ? null : (log?.unconfirmedUserId ?? null),
  };
}

/** The columns of a log that the user keeps on the phone. Sending it later chooses the account anew. */
export const LOCAL_COLUMNS = {
  status: 'local',
  error: null,
  failedAttemptCount: 0,
  accountId: null,
  accountName: null,
} as const satisfies Partial<Log>;
