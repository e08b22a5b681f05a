import { offlineManager } from '@rnmapbox/maps';

import { createMapboxOfflinePacks, STATUS_POLL_INTERVAL_MS } from './offlinePacks';

jest.mock('./map/accessToken');

const BOUNDS = { south: 51.6, west: 10.3, north: 51.9, east: 11 };
const COMPLETE_STATUS = { state: 'complete', completedResourceCount: 5, requiredResourceCount: 5 };
const REQUEST = {
  id: 'pack-1',
  name: 'Harz',
  styleUrl: 'mapbox://styles/mapbox/outdoors-v12',
  bounds: BOUNDS,
  minZoom: 0,
  maxZoom: 16,
};

function startDownload(
  simulateEvents,
  { onProgress = jest.fn(), signal = new AbortController().signal } = {},
) {
  jest
    .spyOn(offlineManager, 'createPack')
    .mockImplementation(async (_options, emitProgress, emitError) => simulateEvents(emitProgress, emitError));
  return createMapboxOfflinePacks('pk.test').downloadPack(REQUEST, onProgress, signal);
}

test('the bounds are passed as north-east, then south-west, longitude first', async () => {
  await startDownload((emitProgress) => emitProgress(null, COMPLETE_STATUS));

  expect(offlineManager.createPack.mock.lastCall[0].bounds).toEqual([
    [11, 51.9],
    [10.3, 51.6],
  ]);
});

test('a percentage is reported as a fraction', async () => {
  const onProgress = jest.fn();

  await startDownload(
    (emitProgress) => {
      emitProgress(null, { percentage: 40, completedResourceCount: 2, requiredResourceCount: 5 });
      emitProgress(null, COMPLETE_STATUS);
    },
    { onProgress },
  );

  expect(onProgress.mock.calls).toEqual([[0.4]]);
});

test('a download that sends no event completes', async () => {
  jest.useFakeTimers();
  jest.spyOn(offlineManager, 'getPack').mockResolvedValue({ status: async () => COMPLETE_STATUS });
  const download = startDownload(() => undefined);

  await jest.advanceTimersByTimeAsync(STATUS_POLL_INTERVAL_MS);
  jest.useRealTimers();

  await expect(download).resolves.toBeUndefined();
});

test('a "complete" event for 0 of 0 resources does not end the download', async () => {
  jest
    .spyOn(offlineManager, 'subscribe')
    .mockImplementation(async (_id, _emitProgress, emitError) => emitError(null, { message: 'timeout' }));

  await expect(
    startDownload((emitProgress) =>
      emitProgress(null, { state: 'complete', completedResourceCount: 0, requiredResourceCount: 0 }),
    ),
  ).rejects.toThrow('timeout');
});

test('an error event rejects the download', async () => {
  await expect(
    startDownload((_emitProgress, emitError) => emitError(null, { message: 'disk full' })),
  ).rejects.toThrow('disk full');
});

test('an abort ends the download', async () => {
  const controller = new AbortController();

  await expect(
    startDownload(() => controller.abort(), { signal: controller.signal }),
  ).resolves.toBeUndefined();
});

test('a pack with missing resources is listed as incomplete', async () => {
  const status = async () => ({
    completedResourceSize: 900,
    completedResourceCount: 3,
    requiredResourceCount: 4,
  });
  jest
    .spyOn(offlineManager, 'getPacks')
    .mockResolvedValue([{ name: 'pack-1', metadata: { title: 'Harz', bounds: BOUNDS }, status }]);

  expect(await createMapboxOfflinePacks('pk.test').listPacks()).toEqual([
    { id: 'pack-1', name: 'Harz', bounds: BOUNDS, bytes: 900, isComplete: false },
  ]);
});
