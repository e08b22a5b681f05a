import { eq } from 'drizzle-orm';

import { jobRecords, jobs } from '../../database/schema/jobs';
import { readWaypointSummaries } from '../../dev/cli/waypointSummaries';
import { formatGpx } from '../../dev/demo/pocketQueryXml';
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

/** Imports <wpt> elements as one GPX file, which is undated unless time is given. */
export function importRecords(
  services,
  records,
  { time = undefined, fileName = 'query.gpx', ...options } = {},
) {
  return importText(services, fileName, formatGpx(records, time), options);
}

/** Returns every stored waypoint as `cli import` prints it. */
export function listWaypoints(services) {
  return readWaypointSummaries(services.context.database);
}

/** Returns the failed records and the change report of job. */
export function listJobRecords(services, job) {
  return services.context.database
    .select()
    .from(jobRecords)
    .where(eq(jobRecords.jobId, job.id))
    .orderBy(jobRecords.id);
}
