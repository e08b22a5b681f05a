import { createTestServices } from '../../tests/support/services';
import { UserFacingError } from '../errors';
import { JOB_HISTORY_LIMIT } from './jobRunner';

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

function enqueueJob(services, request = {}) {
  return services.context.jobRunner.enqueue({
    kind: 'import',
    title: 'a.gpx',
    run: async () => {},
    ...request,
  });
}

async function runJob(services, request) {
  const job = await enqueueJob(services, request);
  await job.finished;
  return (await services.jobs.getReport(job.id)).job;
}

/** Starts a job that runs until it is cancelled or until finish is called. */
async function startBlockingJob(services, request = {}) {
  const start = createDeferred();
  const end = createDeferred();
  const job = await enqueueJob(services, {
    run: ({ signal }) => {
      signal.addEventListener('abort', end.resolve);
      start.resolve();
      return end.promise;
    },
    ...request,
  });
  await start.promise;
  return { ...job, finish: end.resolve };
}

async function getState(services, job) {
  return (await services.jobs.getReport(job.id)).job.state;
}

test('a finished job is done and keeps its counts', async () => {
  const services = await createTestServices();

  const job = await runJob(services, {
    run: ({ reportProgress }) => reportProgress({ added: 3, progress: 0.5 }),
  });

  expect(job).toMatchObject({ state: 'done', progress: 1, added: 3, error: null });
});

test('progress is published while the job runs', async () => {
  const services = await createTestServices();
  const listener = jest.fn();

  await runJob(services, {
    async run({ reportProgress }) {
      const unsubscribe = services.context.changes.subscribe(listener);
      await reportProgress({ progress: 0.5 });
      unsubscribe();
    },
  });

  expect(listener.mock.calls).toEqual([[['jobs']]]);
});

test('a user-facing error becomes the message of the failed job', async () => {
  const services = await createTestServices();

  const job = await runJob(services, { run: () => Promise.reject(new UserFacingError('Not a GPX file.')) });

  expect(job).toMatchObject({ state: 'failed', error: 'Not a GPX file.' });
});

test('an unexpected error is not shown to the user', async () => {
  const services = await createTestServices();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  const job = await runJob(services, { run: () => Promise.reject(new TypeError('row is undefined')) });

  consoleError.mockRestore();
  expect(job).toMatchObject({ state: 'failed', error: 'Something went wrong. Please try again.' });
});

test('an import stays queued while another import runs', async () => {
  const services = await createTestServices();
  await startBlockingJob(services);

  const secondJob = await enqueueJob(services);

  expect(await getState(services, secondJob)).toBe('queued');
});

test('an import runs after the one before it has failed', async () => {
  const services = await createTestServices();
  await enqueueJob(services, { run: () => Promise.reject(new UserFacingError('Not a GPX file.')) });

  expect(await runJob(services)).toMatchObject({ state: 'done' });
});

test('a download does not wait for a running import', async () => {
  const services = await createTestServices();
  await startBlockingJob(services);

  expect(await runJob(services, { kind: 'download' })).toMatchObject({ state: 'done' });
});

test('cancelling a running job ends it as cancelled', async () => {
  const services = await createTestServices();
  const job = await startBlockingJob(services);

  services.jobs.cancel(job.id);
  await job.finished;

  expect(await getState(services, job)).toBe('cancelled');
});

test('a task that throws after its cancellation has no error', async () => {
  const services = await createTestServices();

  const job = await runJob(services, {
    async run({ id }) {
      services.jobs.cancel(id);
      throw new Error('request aborted');
    },
  });

  expect(job).toMatchObject({ state: 'cancelled', error: null });
});

test('a job that is cancelled in the queue never runs', async () => {
  const services = await createTestServices();
  const firstJob = await startBlockingJob(services);
  const run = jest.fn();
  const queuedJob = await enqueueJob(services, { run });

  services.jobs.cancel(queuedJob.id);
  firstJob.finish();
  await queuedJob.finished;

  expect([await getState(services, queuedJob), run.mock.calls.length]).toEqual(['cancelled', 0]);
});

test('cancelAll resolves after every job has ended', async () => {
  const services = await createTestServices();
  await startBlockingJob(services);
  await enqueueJob(services);

  await services.context.jobRunner.cancelAll();

  expect((await services.jobs.list()).map((job) => job.state)).toEqual(['cancelled', 'cancelled']);
});

test('start-up fails a job that was running when the app was killed', async () => {
  const killedServices = await createTestServices();
  await startBlockingJob(killedServices);

  const services = await createTestServices(killedServices.platform);

  expect(await services.jobs.list()).toMatchObject([
    { state: 'failed', error: 'Findline was closed before this finished. Start it again to complete it.' },
  ]);
});

test('the history keeps the newest jobs of a kind', async () => {
  const services = await createTestServices();

  for (let index = 1; index <= JOB_HISTORY_LIMIT + 2; index += 1)
    await runJob(services, { title: `${index}.gpx` });

  const titles = (await services.jobs.list()).map((job) => job.title);
  expect([titles.length, titles[0], titles.at(-1)]).toEqual([50, '52.gpx', '3.gpx']);
});

test('remote API requests never displace an import from the history', async () => {
  const services = await createTestServices();
  await runJob(services);

  for (let index = 0; index <= JOB_HISTORY_LIMIT; index += 1) await runJob(services, { kind: 'request' });

  expect((await services.jobs.list()).at(-1)).toMatchObject({ kind: 'import', title: 'a.gpx' });
});

test('clearing finished jobs keeps a running one', async () => {
  const services = await createTestServices();
  await runJob(services);
  await startBlockingJob(services, { title: 'b.gpx' });

  await services.jobs.clearFinished();

  expect(await services.jobs.list()).toMatchObject([{ title: 'b.gpx', state: 'running' }]);
});
