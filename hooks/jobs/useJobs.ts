import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { askForConfirmation } from '../../contexts/dialogStore';
import type { Job } from '../../database/schema/jobs';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';
import { useServices } from '../useServices';

export function useJobs(): UseQueryResult<Job[]> {
  return useServiceQuery({
    key: ['jobs', 'list'],
    topics: ['jobs'],
    load: (services) => services.jobs.list(),
  });
}

export function useCancelJob(): (jobId: string) => void {
  return useServices().jobs.cancel;
}

/** The returned function asks first. */
export function useClearFinishedJobs(): () => void {
  const { t } = useTranslation();
  return useServiceMutation(async (services) => {
    const isConfirmed = await askForConfirmation({
      title: t('jobs.clearTitle'),
      message: t('jobs.clearMessage'),
      confirmTitle: t('common.actions.clear'),
      isDestructive: true,
    });
    if (isConfirmed) await services.jobs.clearFinished();
  }).mutate;
}
