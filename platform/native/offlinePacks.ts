import { offlineManager } from '@rnmapbox/maps';

import type { BoundingBox } from '../../types/geo';
import type { OfflinePack, OfflinePackRequest, OfflinePacks } from '../offlinePacks';
import { configureMapbox } from './map/accessToken';

type MapboxPack = Awaited<ReturnType<typeof offlineManager.getPacks>>[number];
type PackStatus = Awaited<ReturnType<MapboxPack['status']>>;

export const STATUS_POLL_INTERVAL_MS = 2000;

/** The library stores the pack's id as `name`, beside these fields. */
interface PackMetadata {
  title: string;
  bounds: BoundingBox;
}

/** The state is not used: both native modules report "complete" for 0 of 0 resources. */
function isComplete({ completedResourceCount, requiredResourceCount }: PackStatus): boolean {
  return requiredResourceCount > 0 && completedResourceCount >= requiredResourceCount;
}

async function describePack(pack: MapboxPack): Promise<OfflinePack> {
  const { title, bounds } = pack.metadata as PackMetadata;
  const status = await pack.status();
  return {
    id: pack.name as string,
    name: title,
    bounds,
    bytes: status.completedResourceSize,
    isComplete: isComplete(status),
  };
}

/** Returns undefined until the tile store has the pack's region, for which the native modules reject. */
function readStatus(id: string): Promise<PackStatus | undefined> {
  return offlineManager
    .getPack(id)
    .then((pack) => pack?.status())
    .catch(() => undefined);
}

function createPack(
  { id, name, styleUrl, bounds, minZoom, maxZoom }: OfflinePackRequest,
  onProgress: (progress: number) => void,
  signal: AbortSignal,
): Promise<void> {
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  return new Promise<void>((resolve, reject) => {
    function handleStatus(status: PackStatus): void {
      if (isComplete(status)) resolve();
      else onProgress((status.percentage || 0) / 100);
    }

    function handleProgress(_pack: MapboxPack, status: PackStatus): void {
      if (status.requiredResourceCount > 0) clearInterval(pollTimer);
      // After a "complete" event for 0 of 0 resources, the library removes both listeners.
      else queueMicrotask(() => void offlineManager.subscribe(id, handleProgress, handleError));
      handleStatus(status);
    }

    function handleError(_pack: MapboxPack, { message }: { message: string }): void {
      reject(new Error(`offline pack ${id} failed: ${message}`));
    }

    // An area whose tiles are all stored already completes with no event.
    pollTimer = setInterval(() => {
      void readStatus(id).then((status) => status && handleStatus(status));
    }, STATUS_POLL_INTERVAL_MS);

    offlineManager
      .createPack(
        {
          name: id,
          styleURL: styleUrl,
          bounds: [
            [bounds.east, bounds.north],
            [bounds.west, bounds.south],
          ],
          minZoom,
          maxZoom,
          metadata: { title: name, bounds } satisfies PackMetadata,
        },
        handleProgress,
        handleError,
      )
      // The pack can be deleted only once it exists, so an abort takes effect after that.
      .then(() => (signal.aborted ? resolve() : signal.addEventListener('abort', () => resolve())), reject);
  }).finally(() => {
    clearInterval(pollTimer);
    offlineManager.unsubscribe(id);
  });
}

export function createMapboxOfflinePacks(accessToken: string): OfflinePacks {
  return {
    isAvailable: accessToken !== '',
    async downloadPack(request, onProgress, signal) {
      await configureMapbox(accessToken);
      await createPack(request, onProgress, signal);
    },
    async listPacks() {
      await configureMapbox(accessToken);
      return Promise.all((await offlineManager.getPacks()).map(describePack));
    },
    deletePack: (id) => offlineManager.deletePack(id),
  };
}
