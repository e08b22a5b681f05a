import { MAX_IMPORT_RETRY_AFTER_MS, MAX_IMPORT_RETRY_COUNT } from '../../config/backend';
import type { Source } from '../../database/schema/sources';
import { t } from '../../locales/i18n';
import type { ApiSchemas } from '../../types/api';
import { waitUnlessAborted } from '../../utils/delay';
import type { BackendClient } from '../backend/backendClient';
import { isBackendError } from '../backend/BackendError';
import { UserFacingError } from '../errors';
import { buildJobRecordInserts } from '../import/changeReport';
import { mergeWaypoints } from '../import/mergeWaypoints';
import type { RunningJob } from '../jobs/jobRunner';
import type { ServiceContext } from '../ServiceContext';
import { callAuthorized } from './authorizedCall';
import { mapLiveCache } from './liveCacheMapping';
import { markSourceSynced } from './sourceStore';

type DownloadedPage = Pick<ApiSchemas['CacheBatch'], 'caches' | 'failedCodes'> & { missingCodes?: string[] };

export interface Download {
  /** Repeats a rate-limited request after its Retry-After. */
  fetchPage<T>(call: (client: BackendClient) => Promise<T>): Promise<T>;
  /** Commits the page, so that it stays when a later one fails. */
  storePage(page: DownloadedPage, progress: number): Promise<void>;
}

export function createDownload(context: ServiceContext, source: Source, job: RunningJob): Download {
  const counts = { added: 0, updated: 0, failed: 0, childCount: 0 };

  async function fetchPage<T>(call: (client: BackendClient) => Promise<T>, retryCount = 0): Promise<T> {
    try {
      return await callAuthorized(context, { sourceId: source.id, signal: job.signal }, call);
    } catch (error) {
      if (isBackendError(error, 'unreachable')) throw new UserFacingError(t('common.offline'));
      if (!isBackendError(error, 'rateLimited')) throw error;
      if (retryCount >= MAX_IMPORT_RETRY_COUNT || error.retryAfterMs > MAX_IMPORT_RETRY_AFTER_MS) throw error;
      await waitUnlessAborted(error.retryAfterMs, job.signal);
      return fetchPage(call, retryCount + 1);
    }
  }

  async function storePage({ caches, failedCodes, missingCodes = [] }: DownloadedPage, progress: number) {
    const failures = [
      ...failedCodes.map((label) => ({ label, reason: t('accounts.liveImport.unreadable') })),
      ...missingCodes.map((label) => ({ label, reason: t('accounts.liveImport.missing') })),
    ];
    const result = await mergeWaypoints(context, caches.flatMap(mapLiveCache), {
      listedAt: null,
      buildExtraStatements: ({ changes }) => buildJobRecordInserts(job.id, changes, failures),
    });
    counts.added += result.added;
    counts.updated += result.updated;
    counts.childCount += result.childCount;
    counts.failed += failures.length;
    if (caches.length > 0) context.changes.publish('waypoints', 'lists');
    await job.reportProgress({ ...counts, progress });
    if (progress === 1) await markSourceSynced(context, source.id);
  }

  return { fetchPage, storePage };
}
