import { and, eq, inArray } from 'drizzle-orm';

import { CODE_BATCH_SIZE } from '../../config/backend';
import { SOURCE_NAMES } from '../../config/sourceNames';
import { jobs } from '../../database/schema/jobs';
import type { Source } from '../../database/schema/sources';
import { waypoints } from '../../database/schema/waypoints';
import { t } from '../../locales/i18n';
import type { ApiSchemas } from '../../types/api';
import type { WaypointSelection } from '../../types/filter';
import type { BoundingBox } from '../../types/geo';
import { UserFacingError } from '../errors';
import type { EnqueuedJob, RunningJob } from '../jobs/jobRunner';
import type { ServiceContext } from '../ServiceContext';
import { buildSelectionCondition } from '../waypoints/selection';
import { createDownload } from './downloadJob';
import { allowsLiveImport, listSources } from './sourceStore';

/** The server refuses a whole batch for one code that does not match. */
const CACHE_CODE_PATTERN = /^[A-Z0-9]{3,12}$/;

export interface DownloadOutcome {
  added: number;
  updated: number;
  /** The first job's error, as text for the user. */
  problem: string | null;
}

/** Each call starts one job for each connected source, and the jobs run at the same time. */
export interface LiveImportService {
  loadArea(bounds: BoundingBox): Promise<EnqueuedJob[]>;
  /** Reloads the stored caches of selection. */
  refresh(selection: WaypointSelection): Promise<EnqueuedJob[]>;
  waitForOutcome(enqueuedJobs: EnqueuedJob[]): Promise<DownloadOutcome>;
}

async function downloadArea(context: ServiceContext, source: Source, bounds: BoundingBox, job: RunningJob) {
  const download = createDownload(context, source, job);
  let cursor: string | null = null;
  do {
    const page: ApiSchemas['CachePage'] = await download.fetchPage((client) =>
      client.searchCaches(source, bounds, cursor),
    );
    cursor = page.nextCursor;
    await download.storePage(page, cursor === null ? 1 : page.progress);
    if (page.truncated) {
      await job.reportProgress({
        error: t('accounts.liveImport.truncated', { source: SOURCE_NAMES[source.id] }),
      });
    }
  } while (cursor !== null);
}

async function downloadCodes(context: ServiceContext, source: Source, codes: string[], job: RunningJob) {
  const download = createDownload(context, source, job);
  for (let startIndex = 0; startIndex < codes.length; startIndex += CODE_BATCH_SIZE) {
    const batchCodes = codes.slice(startIndex, startIndex + CODE_BATCH_SIZE);
    const batch = await download.fetchPage((client) => client.getCachesByCode(source, batchCodes));
    await download.storePage(batch, (startIndex + batchCodes.length) / codes.length);
  }
}

export function createLiveImportService(context: ServiceContext): LiveImportService {
  const { database, jobRunner, platform } = context;

  async function getImportSources(): Promise<Source[]> {
    if (!(await platform.connectivity.isOnline())) throw new UserFacingError(t('common.offline'));
    const sources = (await listSources(database)).filter(allowsLiveImport);
    if (sources.length === 0) throw new UserFacingError(t('accounts.liveImport.noSource'));
    return sources;
  }

  async function enqueueRefresh(source: Source, selection: WaypointSelection): Promise<EnqueuedJob[]> {
    const isSelected = await buildSelectionCondition(context, selection);
    const rows = await database
      .select({ code: waypoints.code })
      .from(waypoints)
      .where(and(isSelected, eq(waypoints.kind, 'cache'), eq(waypoints.sourceId, source.id)));
    const codes = rows.map(({ code }) => code.toUpperCase()).filter((code) => CACHE_CODE_PATTERN.test(code));
    if (codes.length === 0) return [];
    const title = t('accounts.liveImport.refreshTitle', {
      source: SOURCE_NAMES[source.id],
      count: codes.length,
      code: codes[0],
    });
    return [
      await jobRunner.enqueue({
        kind: 'download',
        title,
        run: (job) => downloadCodes(context, source, codes, job),
      }),
    ];
  }

  return {
    async loadArea(bounds) {
      return Promise.all(
        (await getImportSources()).map((source) =>
          jobRunner.enqueue({
            kind: 'download',
            title: t('accounts.liveImport.areaTitle', { source: SOURCE_NAMES[source.id] }),
            run: (job) => downloadArea(context, source, bounds, job),
          }),
        ),
      );
    },

    async refresh(selection) {
      const sources = await getImportSources();
      const enqueuedJobs = (
        await Promise.all(sources.map((source) => enqueueRefresh(source, selection)))
      ).flat();
      if (enqueuedJobs.length === 0) throw new UserFacingError(t('accounts.liveImport.nothingToRefresh'));
      return enqueuedJobs;
    },

    async waitForOutcome(enqueuedJobs) {
      await Promise.all(enqueuedJobs.map((job) => job.finished));
      const rows = await database
        .select()
        .from(jobs)
        .where(
          inArray(
            jobs.id,
            enqueuedJobs.map((job) => job.id),
          ),
        );
      const { title, error = null } = rows.find((row) => row.error !== null) ?? {};
      const isSharedError = rows.every((row) => row.error === error);
      return {
        added: rows.reduce((total, row) => total + row.added, 0),
        updated: rows.reduce((total, row) => total + row.updated, 0),
        problem: isSharedError ? error : t('accounts.liveImport.failed', { title, error }),
      };
    },
  };
}
