import { formatCache } from '../../dev/demo/pocketQueryXml';
import { createThreadedAdapters } from '../../dev/node/createNodeAdapters';
import { importRecords, listWaypoints } from '../../tests/support/imports';
import { createTemporaryDirectory, createTestServices } from '../../tests/support/services';
import { createBatchWriter } from './batchWriter';
import { createChangeReport } from './changeReport';
import { createWaypointParser } from './gpx/waypointParser';

/** One more than a batch holds. */
const RECORDS = Array.from({ length: 251 }, (_, index) =>
  formatCache({ code: `GC${index}`, name: 'Name', lat: 52, lon: 4 }),
);

function createPart(records) {
  const waypoints = records.map(createWaypointParser());
  return { waypoints, failures: [], listedAt: null, hasTracks: false, byteCount: 0 };
}

function isSettled(promise) {
  return Promise.race([promise.then(() => true), new Promise((resolve) => setImmediate(resolve, false))]);
}

describe('while SQLite writes the first batch', () => {
  let services, writer, resumeWrite, failWrite;

  beforeEach(async () => {
    services = await createTestServices();
    const { context } = services;
    const driver = await context.runExclusive(async (sqlDriver) => sqlDriver);
    const { executeStatements } = driver;
    const resumed = new Promise((resolve, reject) => ([resumeWrite, failWrite] = [resolve, reject]));
    jest
      .spyOn(driver, 'executeStatements')
      .mockImplementationOnce((statements) => resumed.then(() => executeStatements(statements)));
    writer = createBatchWriter(context, {
      job: { id: 'job', reportProgress: async () => undefined },
      report: await createChangeReport(context.database, 'job', 'query.gpx'),
      totalByteCount: 0,
      listId: undefined,
    });
    await writer.add(createPart(RECORDS), 0);
  });

  afterEach(() => resumeWrite());

  test('more records are accepted', async () => {
    expect(await isSettled(writer.add(createPart([]), 0))).toBe(true);
  });

  test("a screen's waiting query pauses the import", async () => {
    void services.context.runExclusive((driver) => driver.execute('SELECT 1'));

    expect(await isSettled(writer.add(createPart([]), 0))).toBe(false);
  });

  test('finish counts the batch once it is stored', async () => {
    const finished = writer.finish();
    resumeWrite();
    await finished;

    expect(writer.counts.added).toBe(250);
  });

  test('a failure of that write keeps the next batch from being stored', async () => {
    failWrite(new Error('disk I/O error'));

    await expect(writer.flush()).rejects.toThrow('disk I/O error');
    expect(await listWaypoints(services)).toEqual([]);
  });
});

test('with SQLite on its own thread, a cache that recurs in a later batch is stored once', async () => {
  const services = await createTestServices(createThreadedAdapters(createTemporaryDirectory()));

  const job = await importRecords(services, [...RECORDS, ...RECORDS]);

  expect(job).toMatchObject({ state: 'done', added: 251, updated: 251 });
});
