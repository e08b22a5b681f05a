import { eq } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { storedValues } from '../../database/schema/settings';
import { readStoredValue, writeStoredValue } from '../settings/storedValues';

const PAUSE_KEY = 'logQueuePause';

export interface QueuePause {
  reason: 'failure' | 'rateLimit';
  /** Milliseconds since the epoch. */
  startedAt: number;
  durationMs: number;
}

export function startPause(
  database: Database,
  reason: QueuePause['reason'],
  durationMs: number,
): Promise<void> {
  return writeStoredValue(database, PAUSE_KEY, { reason, startedAt: Date.now(), durationMs });
}

export async function endPause(database: Database): Promise<void> {
  await database.delete(storedValues).where(eq(storedValues.key, PAUSE_KEY));
}

async function readPause(database: Database): Promise<QueuePause | undefined> {
  return (await readStoredValue(database, PAUSE_KEY)) as QueuePause | undefined;
}

/** A Retry-After wait is the server's demand, and stays. */
export async function endFailurePause(database: Database): Promise<void> {
  if ((await readPause(database))?.reason === 'failure') await endPause(database);
}

/** Returns 0 when the queue is not paused. A clock that was set back restarts the pause, and never extends it. */
export async function getRemainingPauseMs(database: Database): Promise<number> {
  const pause = await readPause(database);
  if (!pause) return 0;
  const elapsedMs = Date.now() - pause.startedAt;
  if (elapsedMs >= 0) return Math.max(pause.durationMs - elapsedMs, 0);
  await startPause(database, pause.reason, pause.durationMs);
  return pause.durationMs;
}
