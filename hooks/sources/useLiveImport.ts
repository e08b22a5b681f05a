import { useTranslation } from 'react-i18next';

import { showError, showMessage } from '../../contexts/snackbarStore';
import type { EnqueuedJob } from '../../services/jobs/jobRunner';
import { allowsLiveImport } from '../../services/sources/sourceStore';
import { EMPTY_FILTER, type WaypointSelection } from '../../types/filter';
import type { BoundingBox } from '../../types/geo';
import type { SourceId } from '../../types/source';
import { useAppNavigation } from '../useAppNavigation';
import { useServices } from '../useServices';
import { useSources } from './useSources';

export interface LiveImport {
  canLoadLiveCaches: boolean;
  loadLiveCaches(bounds: BoundingBox): void;
  canRefresh(sourceId: SourceId | null): boolean;
  refreshWaypoint(waypointId: string): void;
  refreshList(listId: string): void;
}

export function useLiveImport(): LiveImport {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const importSources = (useSources().data ?? []).filter(allowsLiveImport);

  async function reportJobs(enqueueing: Promise<EnqueuedJob[]>, startMessage: string): Promise<void> {
    const enqueuedJobs = await enqueueing;
    const action = { title: t('accounts.liveImport.details'), onPress: () => navigation.open('Info') };
    showMessage(startMessage, action);
    const { added, updated, problem } = await services.liveImport.waitForOutcome(enqueuedJobs);
    const counts =
      added + updated > 0 || !problem ? t('accounts.liveImport.loaded', { added, updated }) : null;
    showMessage([counts, problem].filter(Boolean).join(' '), action);
  }

  function refresh(selection: WaypointSelection): void {
    reportJobs(services.liveImport.refresh(selection), t('accounts.liveImport.refreshing')).catch(showError);
  }

  return {
    canLoadLiveCaches: importSources.length > 0,
    loadLiveCaches(bounds) {
      reportJobs(services.liveImport.loadArea(bounds), t('accounts.liveImport.started')).catch(showError);
    },
    canRefresh: (sourceId) => importSources.some((source) => source.id === sourceId),
    refreshWaypoint: (waypointId) => refresh({ waypointIds: [waypointId] }),
    refreshList: (listId) => refresh({ filter: { ...EMPTY_FILTER, listIds: [listId] } }),
  };
}
