import { and, eq, isNull, ne, not } from 'drizzle-orm';

import { type Log, logs } from '../../database/schema/logs';
import { t } from '../../locales/i18n';
import type { WaypointFilter } from '../../types/filter';
import type { LogGroup, LogStatus, LogType } from '../../types/log';
import { createLogTime, getLogDay } from '../../utils/logTime';
import { UserFacingError } from '../errors';
import type { ServiceContext } from '../ServiceContext';
import {
  applyTextToLogs,
  deleteLogs,
  type LogSelection,
  planSend,
  queueLogs,
  type SendResult,
} from './bulkActions';
import {
  countLogsByStatus,
  getLogSubject,
  listLogEntries,
  listLogIds,
  listLogsOfWaypoint,
  type LogEntry,
  matchLogGroup,
  matchLogIds,
} from './logQueries';
import { createLogQueue, type LogQueue } from './logQueue';
import { findNextTarget, type NextTarget } from './nextTarget';
import { getRemainingPauseMs } from './queuePause';
import { LOCAL_COLUMNS } from './sendRules';
import { findUnsavedForm, HAS_UNSAVED_FORM } from './unsavedForms';
import { updateWaypointFlags } from './waypointFlags';

const IS_EMPTY_DRAFT = and(eq(logs.status, 'local'), eq(logs.text, ''));

export interface QuickLogResult {
  logId: string;
  /** False when the visit already had this log, which is then left as it is. */
  isNew: boolean;
  /** The cache's flag before the tap, which an import may have set. */
  hadDidNotFind: boolean;
}

export interface LogService extends LogQueue {
  list(group: LogGroup, limit: number): Promise<LogEntry[]>;
  listIds(group: LogGroup): Promise<string[]>;
  /** Returns the local logs that have no text, saved or unsaved. */
  listDraftIds(type: LogType): Promise<string[]>;
  listByIds(logIds: string[]): Promise<LogEntry[]>;
  listForWaypoint(waypointId: string): Promise<Log[]>;
  countByStatus(): Promise<Record<LogStatus, number>>;
  countPending(): Promise<number>;
  /** Returns when the paused queue tries again, or null. */
  getNextAttemptTime(): Promise<Date | null>;
  /** Stores a local draft with no text. */
  logQuickly(waypointId: string, type: Exclude<LogType, 'note'>): Promise<QuickLogResult>;
  /** Deletes a one-tap draft, unless the user has typed a text for it since. */
  undoQuickLog(result: QuickLogResult): Promise<void>;
  findNextTarget(waypointId: string, filter: WaypointFilter): Promise<NextTarget | null>;
  /** Returns what send would do, and changes nothing. */
  previewSend(selection: LogSelection): Promise<SendResult>;
  send(selection: LogSelection): Promise<SendResult>;
  applyText(logIds: string[], text: string, options?: { replacesExistingText?: boolean }): Promise<number>;
  /** Takes pending and failed logs out of the queue. */
  keepLocal(logIds: string[]): Promise<void>;
  remove(logIds: string[]): Promise<void>;
}

export function createLogService(context: ServiceContext): LogService {
  const { database, changes, runTransaction } = context;
  const queue = createLogQueue(context);

  return {
    ...queue,
    list: (group, limit) => listLogEntries(database, matchLogGroup(group), limit),
    listIds: (group) => listLogIds(database, matchLogGroup(group)),
    listDraftIds: (type) =>
      listLogIds(
        database,
        and(IS_EMPTY_DRAFT, eq(logs.type, type), isNull(logs.exportedAt), not(HAS_UNSAVED_FORM)),
      ),
    listByIds: (logIds) => listLogEntries(database, matchLogIds(logIds)),
    listForWaypoint: (waypointId) => listLogsOfWaypoint(database, waypointId),
    countByStatus: () => countLogsByStatus(database),
    countPending: () => database.$count(logs, eq(logs.status, 'pending')),

    async getNextAttemptTime() {
      const remainingMs = await runTransaction(getRemainingPauseMs);
      return remainingMs > 0 ? new Date(Date.now() + remainingMs) : null;
    },

    async logQuickly(tappedWaypointId, type) {
      const time = createLogTime(new Date());
      const result = await runTransaction(async (transaction) => {
        const { waypoint } = await getLogSubject(transaction, tappedWaypointId);
        const { id: waypointId, didNotFind: hadDidNotFind } = waypoint;
        const existingLog = (await listLogsOfWaypoint(transaction, waypointId)).find(
          (log) => log.type === type && (type === 'found' || getLogDay(log) === getLogDay(time)),
        );
        // Also for an existing log, whose flag the user may have cleared in the Found list.
        await updateWaypointFlags(transaction, waypointId, null, type);
        if (existingLog) return { logId: existingLog.id, isNew: false, hadDidNotFind };

        const id = context.platform.createUuid();
        await transaction.insert(logs).values({ id, waypointId, type, ...time, text: '', status: 'local' });
        return { logId: id, isNew: true, hadDidNotFind };
      });
      changes.publish('logs', 'waypoints', 'lists');
      return result;
    },

    async undoQuickLog({ logId, hadDidNotFind }) {
      await runTransaction(async (transaction) => {
        const draft = await transaction
          .select()
          .from(logs)
          .where(and(eq(logs.id, logId), IS_EMPTY_DRAFT))
          .get();
        if (!draft || (await findUnsavedForm(transaction, logId)))
          throw new UserFacingError(t('logs.errors.draftWritten'));
        await deleteLogs(transaction, [logId]);
        if (hadDidNotFind) await updateWaypointFlags(transaction, draft.waypointId, null, 'didNotFind');
      });
      changes.publish('logs', 'waypoints', 'lists');
    },

    findNextTarget: (waypointId, filter) => findNextTarget(context, waypointId, filter),

    previewSend: async (selection) => (await planSend(database, selection)).result,

    async send(selection) {
      const result = await runTransaction((transaction) => queueLogs(transaction, selection));
      changes.publish('logs');
      return result;
    },

    async applyText(logIds, text, { replacesExistingText = false } = {}) {
      const writtenCount = await runTransaction((transaction) =>
        applyTextToLogs(transaction, logIds, text, replacesExistingText),
      );
      changes.publish('logs');
      return writtenCount;
    },

    async keepLocal(logIds) {
      await runTransaction(async (transaction) => {
        queue.assertNotSending(logIds);
        await transaction
          .update(logs)
          .set(LOCAL_COLUMNS)
          .where(and(matchLogIds(logIds), ne(logs.status, 'sent')));
      });
      changes.publish('logs');
    },

    async remove(logIds) {
      await runTransaction(async (transaction) => {
        queue.assertNotSending(logIds);
        await deleteLogs(transaction, logIds);
      });
      changes.publish('logs', 'waypoints', 'lists');
    },
  };
}
