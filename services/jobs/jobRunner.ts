import { Mutex } from 'async-mutex';
import { and, desc, eq, inArray, notInArray, sql } from 'drizzle-orm';

import { type Job, jobs } from '../../database/schema/jobs';
import { t } from '../../locales/i18n';
import type { JobKind } from '../../types/job';
import { reportError } from '../errors';
import type { ServiceContext } from '../ServiceContext';

/** Finished jobs kept for each kind, so that remote API requests never displace imports. */
export const JOB_HISTORY_LIMIT = 50;
export const ACTIVE_JOB_STATES = ['queued', 'running'] as const;

export type JobProgress = Partial<
  Pick<Job, 'progress' | 'added' | 'updated' | 'failed' | 'childCount' | 'error' | 'summary' | 'bounds'>
>;

export interface RunningJob {
  id: string;
  /** Aborted when the user cancels. The task then returns or throws, and the job ends as cancelled. */
  signal: AbortSignal;
  /** Writes to the database, so call it outside a transaction. */
  reportProgress(progress: JobProgress): Promise<void>;
}

export interface JobRequest {
  kind: JobKind;
  title: string;
  /** An exception fails the job, with the text of getErrorMessage. */
  run(job: RunningJob): Promise<void>;
}

export interface EnqueuedJob {
  id: string;
  /** Resolves when the job has ended in any state. */
  finished: Promise<void>;
}

export interface JobRunner {
  /** Imports run one at a time, in order. Other jobs start at once. */
  enqueue(request: JobRequest): Promise<EnqueuedJob>;
  cancel(jobId: string): void;
  /** Cancels every job, and resolves when all have ended. */
  cancelAll(): Promise<void>;
  failInterruptedJobs(): Promise<void>;
}

export function createJobRunner({
  database,
  platform,
  changes,
}: Pick<ServiceContext, 'database' | 'platform' | 'changes'>): JobRunner {
  const importMutex = new Mutex();
  const activeJobs = new Map<string, { controller: AbortController; finished: Promise<void> }>();

  async function updateJob(id: string, values: Partial<Job>): Promise<void> {
    await database.update(jobs).set(values).where(eq(jobs.id, id));
    changes.publish('jobs');
  }

  async function trimHistory(kind: JobKind): Promise<void> {
    const isFinished = and(eq(jobs.kind, kind), notInArray(jobs.state, [...ACTIVE_JOB_STATES]));
    const newestIds = database
      .select({ id: jobs.id })
      .from(jobs)
      .where(isFinished)
      .orderBy(desc(sql`rowid`))
      .limit(JOB_HISTORY_LIMIT - 1);
    await database.delete(jobs).where(and(isFinished, notInArray(jobs.id, newestIds)));
  }

  async function runJob(id: string, request: JobRequest, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    try {
      await updateJob(id, { state: 'running' });
      await request.run({ id, signal, reportProgress: (progress) => updateJob(id, progress) });
      await updateJob(id, signal.aborted ? { state: 'cancelled' } : { state: 'done', progress: 1 });
    } catch (error) {
      await updateJob(
        id,
        signal.aborted ? { state: 'cancelled' } : { state: 'failed', error: reportError(error) },
      );
    }
  }

  function cancel(jobId: string): void {
    activeJobs.get(jobId)?.controller.abort();
    // A queued job has no task yet that could end it.
    database
      .update(jobs)
      .set({ state: 'cancelled' })
      .where(and(eq(jobs.id, jobId), eq(jobs.state, 'queued')))
      .then(() => changes.publish('jobs'), reportError);
  }

  return {
    async enqueue(request) {
      const id = platform.createUuid();
      await trimHistory(request.kind);
      await database
        .insert(jobs)
        .values({ id, kind: request.kind, title: request.title, state: 'queued', createdAt: new Date() });
      changes.publish('jobs');

      const controller = new AbortController();
      const startJob = (): Promise<void> => runJob(id, request, controller.signal);
      const finished = (request.kind === 'import' ? importMutex.runExclusive(startJob) : startJob())
        .catch((error: unknown) => void reportError(error))
        .finally(() => activeJobs.delete(id));
      activeJobs.set(id, { controller, finished });
      return { id, finished };
    },

    cancel,

    async cancelAll() {
      const endings = [...activeJobs.values()].map(({ finished }) => finished);
      [...activeJobs.keys()].forEach(cancel);
      await Promise.all(endings);
    },

    async failInterruptedJobs() {
      await database
        .update(jobs)
        .set({ state: 'failed', error: t('common.errors.jobInterrupted') })
        .where(inArray(jobs.state, [...ACTIVE_JOB_STATES]));
    },
  };
}
