import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { eq } from 'drizzle-orm';

import { type Job, jobs } from '../../database/schema/jobs';
import type { ServiceAdapters } from '../../platform/PlatformAdapters';
import { type Services, startServices } from '../../services/startServices';
import { createThreadedAdapters } from '../node/createNodeAdapters';
import { toExternalFile } from '../node/nodeFileStorage';

export type JobSummary = Pick<Job, 'state' | 'added' | 'updated' | 'failed' | 'error'>;

/** Calls callback with services on a new storage directory, and deletes it afterwards. */
export async function withTemporaryServices<T>(
  callback: (services: Services, storageDirectory: string) => Promise<T>,
  createAdapters: (storageDirectory: string) => ServiceAdapters = createThreadedAdapters,
): Promise<T> {
  const storageDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'findline-'));
  try {
    const services = await startServices(createAdapters(storageDirectory));
    return await callback(services, storageDirectory).finally(services.stop);
  } finally {
    fs.rmSync(storageDirectory, { recursive: true, force: true });
  }
}

/** Imports one file at a time, because the job history is bounded. */
export async function importFiles(services: Services, filePaths: string[]): Promise<JobSummary[]> {
  const { state, added, updated, failed, error } = jobs;
  const summaries: JobSummary[] = [];
  for (const filePath of filePaths) {
    for (const { id, finished } of await services.imports.importExternalFiles([toExternalFile(filePath)])) {
      await finished;
      summaries.push(
        ...(await services.context.database
          .select({ state, added, updated, failed, error })
          .from(jobs)
          .where(eq(jobs.id, id))),
      );
    }
  }
  return summaries;
}

export function getExitCode(summaries: JobSummary[]): number {
  return summaries.some(({ state }) => state === 'failed') ? 1 : 0;
}
