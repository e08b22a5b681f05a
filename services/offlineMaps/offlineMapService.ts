import { t } from '../../locales/i18n';
import type { OfflinePack, OfflinePackRequest } from '../../platform/offlinePacks';
import type { BoundingBox } from '../../types/geo';
import { formatBytes } from '../../utils/formatting';
import { reportError, UserFacingError } from '../errors';
import type { EnqueuedJob, RunningJob } from '../jobs/jobRunner';
import type { ServiceContext } from '../ServiceContext';
import { countTilePacks, MAX_TILE_PACK_COUNT, OFFLINE_ZOOM_RANGE } from './tilePacks';

export interface OfflineMapService {
  /** Leaves out the packs that are still downloading, which Info shows. */
  list(): Promise<OfflinePack[]>;
  /** Throws UserFacingError when bounds cannot be downloaded. */
  checkArea(bounds: BoundingBox): void;
  download(area: Pick<OfflinePackRequest, 'name' | 'styleUrl' | 'bounds'>): Promise<EnqueuedJob>;
  delete(id: string): Promise<void>;
}

function checkArea(bounds: BoundingBox): void {
  if (countTilePacks(bounds) > MAX_TILE_PACK_COUNT)
    throw new UserFacingError(t('settings.offlineMaps.tooLarge'));
  if (bounds.west > bounds.east) throw new UserFacingError(t('settings.offlineMaps.crossesDateLine'));
}

export function createOfflineMapService({ platform, changes, jobRunner }: ServiceContext): OfflineMapService {
  const { offlinePacks } = platform;
  const downloadingIds = new Set<string>();

  async function downloadPack(request: OfflinePackRequest, job: RunningJob): Promise<void> {
    let reportedPercent = 0;
    function reportProgress(progress: number): void {
      const percent = Math.floor(progress * 100);
      if (percent === reportedPercent) return;
      reportedPercent = percent;
      job.reportProgress({ progress }).catch(reportError);
    }

    try {
      await offlinePacks.downloadPack(request, reportProgress, job.signal);
    } catch (error) {
      await offlinePacks.deletePack(request.id);
      throw new UserFacingError(t('settings.offlineMaps.failed'), { cause: error });
    }
    if (job.signal.aborted) return offlinePacks.deletePack(request.id);
    const pack = (await offlinePacks.listPacks()).find(({ id }) => id === request.id);
    await job.reportProgress({ summary: pack && formatBytes(pack.bytes), bounds: request.bounds });
  }

  return {
    list: async () => (await offlinePacks.listPacks()).filter(({ id }) => !downloadingIds.has(id)),

    checkArea,

    async download(area) {
      checkArea(area.bounds);
      const request = { ...area, ...OFFLINE_ZOOM_RANGE, id: platform.createUuid() };
      downloadingIds.add(request.id);
      return jobRunner.enqueue({
        kind: 'download',
        title: t('settings.offlineMaps.jobTitle', { name: area.name }),
        run: (job) =>
          downloadPack(request, job).finally(() => {
            downloadingIds.delete(request.id);
            changes.publish('offlineMaps');
          }),
      });
    },

    async delete(id) {
      await offlinePacks.deletePack(id);
      changes.publish('offlineMaps');
    },
  };
}
