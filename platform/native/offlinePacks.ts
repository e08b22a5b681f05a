import { offlineManager } from '@rnmapbox/maps';

import type { BoundingBox } from '../../types/geo';
import type { OfflinePack, OfflinePackRequest, OfflinePacks } from '../offlinePacks';
import { configureMapbox } from './map/accessToken';

type MapboxPack = Awaited<ReturnType<typeof offlineManager.getPacks>>[number];

/** The library stores the pack's id as `name`, beside these fields. */
interface PackMetadata {
  title: string;
  bounds: BoundingBox;
}

/** Both native modules report the state as a string, although the library's type says number. */
function isComplete(status: { state: unknown }): boolean {
  return status.state === 'complete';
}

async function describePack(pack: MapboxPack): Promise<OfflinePack> {
  const { title, bounds } = pack.metadata as PackMetadata;
  const status = await pack.status();
  return {
    id: pack.name as string,
    name: title,
    bounds,
    bytes: status.completedResourceSize,
    isComplete:
      status.requiredResourceCount > 0 && status.completedResourceCount >= status.requiredResourceCount,
  };
}

function createPack(
  { id, name, styleUrl, bounds, minZoom, maxZoom }: OfflinePackRequest,
  onProgress: (progress: number) => void,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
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
        (_pack, status) => (isComplete(status) ? resolve() : onProgress((status.percentage || 0) / 100)),
        (_pack, { message }) => reject(new Error(`offline pack ${id} failed: ${message}`)),
      )
      // The pack can be deleted only once it exists, so an abort takes effect after that.
      .then(() => (signal.aborted ? resolve() : signal.addEventListener('abort', () => resolve())), reject);
  });
}

export function createMapboxOfflinePacks(accessToken: string): OfflinePacks {
  return {
    isAvailable: accessToken !== '',
    async downloadPack(request, onProgress, signal) {
      await configureMapbox(accessToken);
      await createPack(request, onProgress, signal).finally(() => offlineManager.unsubscribe(request.id));
    },
    async listPacks() {
      await configureMapbox(accessToken);
      return Promise.all((await offlineManager.getPacks()).map(describePack));
    },
    deletePack: (id) => offlineManager.deletePack(id),
  };
}
