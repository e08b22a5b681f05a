import { eq } from 'drizzle-orm';

import { jobs } from '../../database/schema/jobs';
import { toExternalFile } from '../../dev/node/nodeFileStorage';
import { getFixturePath, writeTemporaryFile } from './services';

/** Waits until enqueuedJob has ended, and returns its row. */
export async function waitForJob(services, enqueuedJob) {
  await enqueuedJob.finished;
  return services.context.database.select().from(jobs).where(eq(jobs.id, enqueuedJob.id)).get();
}

async function importPath(services, filePath, options) {
  const [enqueuedJob] = await services.imports.importExternalFiles([toExternalFile(filePath)], options);
  return waitForJob(services, enqueuedJob);
}

/** Imports a file of tests/fixtures, and returns the finished job. */
export function importFixture(services, fileName, options = {}) {
  return importPath(services, getFixturePath(fileName), options);
}

/** Imports content, a string or bytes, as a file named fileName, and returns the finished job. */
export function importText(services, fileName, content, options = {}) {
  return importPath(services, writeTemporaryFile(fileName, content), options);
}
