import { and, eq, inArray, isNull, not, or, type SQL } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { logs } from '../../database/schema/logs';
import type { LogGroup } from '../../types/log';
import { updateLog } from './logAttempts';
import { type LogEntry, listLogEntries, matchLogGroup, matchLogIds } from './logQueries';
import { endFailurePause } from './queuePause';
import {
  findMissingFields,
  getPendingColumns,
  isForOtherAccount,
  isSendable,
  isWaitingForAccount,
} from './sendRules';
import { countAllFinds, fillTemplate } from './templateText';
import { deleteUnsavedForm, HAS_UNSAVED_FORM } from './unsavedForms';
import { updateWaypointFlags } from './waypointFlags';

/** A group stands for Send all, which skips exported logs and those that need a review. */
export type LogSelection = { logIds: string[] } | { group: LogGroup };

export interface SendResult {
  /** Includes the selected logs that were already pending. */
  queuedCount: number;
  /** Logs that lack a text or a password. */
  incompleteCount: number;
  /** Logs whose source or account is not connected, or whose source has no live logging. */
  unconnectedCount: number;
}

function matchSelection(selection: LogSelection): SQL | undefined {
  if ('logIds' in selection) return matchLogIds(selection.logIds);
  return and(
    matchLogGroup(selection.group),
    or(eq(logs.status, 'pending'), and(isNull(logs.exportedAt), eq(logs.requiresReview, false))),
  );
}

export async function planSend(
  database: Database,
  selection: LogSelection,
): Promise<{ entries: LogEntry[]; result: SendResult }> {
  const selected = await listLogEntries(database, matchSelection(selection));
  const unsent = selected.filter(({ log }) => log.status !== 'sent');
  const connected = unsent.filter((entry) =>
    entry.log.status === 'pending'
      ? !isWaitingForAccount(entry)
      : isSendable(entry) && !isForOtherAccount(entry),
  );
  const entries = connected.filter(
    ({ log, requiresPassword }) =>
      log.status === 'pending' || findMissingFields(log, requiresPassword).length === 0,
  );
  return {
    entries,
    result: {
      queuedCount: entries.length,
      incompleteCount: connected.length - entries.length,
      unconnectedCount: unsent.length - connected.length,
    },
  };
}

/** Queues the selection with a fresh retry schedule. */
export async function queueLogs(transaction: Database, selection: LogSelection): Promise<SendResult> {
  const { entries, result } = await planSend(transaction, selection);
  for (const { log, source } of entries) await updateLog(transaction, log.id, getPendingColumns(log, source));
  await endFailurePause(transaction);
  return result;
}

/** Fills text's placeholders for each local or failed log, and returns how many it wrote. */
export async function applyTextToLogs(
  transaction: Database,
  logIds: string[],
  text: string,
  replacesExistingText: boolean,
): Promise<number> {
  const entries = await listLogEntries(
    transaction,
    and(
      matchLogIds(logIds),
      inArray(logs.status, ['local', 'failed']),
      replacesExistingText ? undefined : and(eq(logs.text, ''), not(HAS_UNSAVED_FORM)),
    ),
  );
  const totalFindCount = await countAllFinds(transaction);
  for (const { log, waypoint } of entries) {
    const filledText = await fillTemplate(transaction, text, { ...log, waypoint }, totalFindCount);
    await updateLog(transaction, log.id, { text: filledText });
  }
  return entries.length;
}

export async function deleteLogs(transaction: Database, logIds: string[]): Promise<void> {
  for (const log of await transaction.delete(logs).where(matchLogIds(logIds)).returning()) {
    await updateWaypointFlags(transaction, log.waypointId, log.type, null);
    await deleteUnsavedForm(transaction, log.id);
  }
}
