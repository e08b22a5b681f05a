import { createTestServices } from '../../tests/support/services';

const AREA = {
  name: 'Harz',
  styleUrl: 'mapbox://styles/mapbox/outdoors-v12',
  bounds: { south: 51.6, west: 10.3, north: 51.9, east: 11 },
};

async function downloadArea(services) {
  await (
    await services.offlineMaps.download(AREA)
  ).finished;
}

test('a downloaded area is listed with its size', async () => {
  const services = await createTestServices();

  await downloadArea(services);

  expect(await services.offlineMaps.list()).toMatchObject([
    { name: 'Harz', bytes: 12_000_000, isComplete: true },
  ]);
});

test('a download is a job in Info', async () => {
  const services = await createTestServices();

  await downloadArea(services);

  expect(await services.jobs.list()).toMatchObject([
    { title: 'Offline map: Harz', state: 'done', summary: '12.0 MB' },
  ]);
});

test('a cancelled download leaves no pack', async () => {
  const services = await createTestServices();
  const job = await services.offlineMaps.download(AREA);
  while ((await services.platform.offlinePacks.listPacks()).length === 0) await new Promise(setImmediate);

  services.context.jobRunner.cancel(job.id);
  await job.finished;

  expect(await services.platform.offlinePacks.listPacks()).toEqual([]);
});

test('a failed download says what to check', async () => {
  const services = await createTestServices();
  services.platform.offlinePacks.downloadPack = () => Promise.reject(new Error('connection lost'));

  await downloadArea(services);

  expect(await services.jobs.list()).toMatchObject([
    { state: 'failed', error: expect.stringContaining('Check your connection') },
  ]);
});

test('a deleted area is no longer listed', async () => {
  const services = await createTestServices();
  await downloadArea(services);

  await services.offlineMaps.delete((await services.offlineMaps.list())[0].id);

  expect(await services.offlineMaps.list()).toEqual([]);
});

test.each([
  ['a whole country', { south: 47, west: 6, north: 55, east: 15 }, 'This area is too large.'],
  [
    'an area across the antimeridian',
    { south: -17, west: 179.9, north: -16.8, east: -179.9 },
    '180th meridian',
  ],
])('%s is refused', async (_name, bounds, expectedMessage) => {
  const services = await createTestServices();

  await expect(services.offlineMaps.download({ ...AREA, bounds })).rejects.toThrow(expectedMessage);
});
