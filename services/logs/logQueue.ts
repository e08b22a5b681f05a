import { E_CANCELED, Mutex } from 'async-mutex';

import { STORAGE_RETRY_DELAY_MS } from '../../config/logs';
import { t } from '../../locales/i18n';
import type { ApiSchemas } from '../../types/api';
import { reportError, UserFacingError } from '../errors';
import type { ServiceContext } from '../ServiceContext';
import { callAuthorized } from '../sources/authorizedCall';
import { readSession, type StoredSession } from '../sources/sessionStorage';
import {
  type Attempt,
  beginAttempt,
  buildLogRequest,
  findNextAttempt,
  recordFailure,
  recordSuccess,
} from './logAttempts';
import { endFailurePause, endPause, getRemainingPauseMs } from './queuePause';

export interface LogQueue {
  getSendingLogId(): string | null;
  /** Call inside a transaction. A request cannot be recalled, so its log must not be reported as withdrawn. */
  assertNotSending(logIds: string[]): void;
  /** Resolves when the queue has sent what it can send now. */
  waitUntilIdle(): Promise<void>;
  /** Waits for the request in flight, and starts no other until callback ends. */
  runWhileSendingPaused<T>(callback: () => Promise<T>): Promise<T>;
}

/** Sends pending logs one at a time. All of its state but the request in flight is in SQLite. */
export function createLogQueue(context: ServiceContext): LogQueue {
  const { connectivity, foreground, secureStorage } = context.platform;
  const mutex = new Mutex();
  const stopController = new AbortController();
  const { signal } = stopController;
  let sendingLogId: string | null = null;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;
  let activeDrain: Promise<void> | null = null;
  let isDrainRequested = false;

  async function sendLog(attempt: Attempt, session: StoredSession): Promise<void> {
    let receipt: ApiSchemas['LogReceipt'];
    try {
      receipt = await callAuthorized(context, { sourceId: attempt.source.id, signal, session }, (client) =>
        client.submitLog(attempt.source, buildLogRequest(attempt)),
      );
    } catch (error) {
      if (signal.aborted) return;
      const isOnline = await connectivity.isOnline();
      return context.runTransaction((transaction) => recordFailure(transaction, attempt, error, isOnline));
    }
    await context.runTransaction((transaction) => recordSuccess(transaction, attempt, receipt));
  }

  /** Each change that it publishes requests the next step. */
  async function runStep(): Promise<void> {
    clearTimeout(pauseTimer);
    const session = await readSession(secureStorage);
    if (!session?.token || !(await connectivity.isOnline())) return;

    try {
      const step = await context.runTransaction(async (transaction) => {
        const attempt = await findNextAttempt(transaction);
        if (!attempt) return endFailurePause(transaction);
        const remainingPauseMs = await getRemainingPauseMs(transaction);
        if (remainingPauseMs > 0) return scheduleResume(remainingPauseMs);
        // Set inside the transaction, so that a deletion either precedes the attempt or sees it.
        sendingLogId = attempt.log.id;
        return { attempt, hasBegun: await beginAttempt(transaction, attempt, session.userId) };
      });
      if (!step) return;
      if (step.hasBegun) {
        context.changes.publish('logs');
        await sendLog(step.attempt, session);
      }
    } finally {
      sendingLogId = null;
    }
    context.changes.publish('logs');
  }

  /** The timer ends the pause itself, because the clock can change while it runs. */
  function scheduleResume(delayMs: number): void {
    pauseTimer = setTimeout(() => endPause(context.database).catch(reportError).then(requestDrain), delayMs);
  }

  /** A pause cannot be stored on a full disk, so this one is only a timer. */
  function handleStorageError(error: unknown): void {
    reportError(error);
    // No log is being sent any more. activeDrain is still set, so this starts no new drain.
    context.changes.publish('logs');
    pauseTimer = setTimeout(requestDrain, STORAGE_RETRY_DELAY_MS);
  }

  async function drainQueue(): Promise<void> {
    try {
      while (isDrainRequested && !signal.aborted) {
        isDrainRequested = false;
        await mutex.runExclusive(runStep);
      }
    } catch (error) {
      if (error !== E_CANCELED) handleStorageError(error);
    }
    activeDrain = null;
  }

  function requestDrain(): void {
    if (signal.aborted) return;
    isDrainRequested = true;
    activeDrain ??= drainQueue();
  }

  context.onStart(async () => {
    const unsubscribeCallbacks = [
      connectivity.subscribe(requestDrain),
      // Timers do not run in the background.
      foreground.subscribe(requestDrain),
      context.changes.subscribe((topics) => {
        if (topics.includes('logs') || topics.includes('sources')) requestDrain();
      }),
    ];
    requestDrain();
    return async () => {
      unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
      stopController.abort();
      mutex.cancel();
      await activeDrain;
      clearTimeout(pauseTimer);
    };
  });

  return {
    getSendingLogId: () => sendingLogId,
    assertNotSending(logIds) {
      if (logIds.some((logId) => logId === sendingLogId))
        throw new UserFacingError(t('logs.errors.beingSent'));
    },
    waitUntilIdle: async () => void (await activeDrain),
    runWhileSendingPaused: (callback) => mutex.runExclusive(callback),
  };
}
