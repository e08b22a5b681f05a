import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobList } from '../components/job/JobList';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryState } from '../components/ui/QueryState';
import { Screen } from '../components/ui/Screen';
import { useFileImport } from '../hooks/files/useFileImport';
import { useClearFinishedJobs, useJobs } from '../hooks/jobs/useJobs';
import { isJobActive } from '../services/jobs';

export function InfoScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useJobs();
  const importFiles = useFileImport();
  const clearFinishedJobs = useClearFinishedJobs();
  const importAction = { title: t('files.import'), icon: 'file-open', onPress: () => importFiles() } as const;
  const hasFinishedJobs = query.data?.some((job) => !isJobActive(job));

  return (
    <Screen
      title={t('jobs.title')}
      isGrouped
      menuItems={[
        importAction,
        hasFinishedJobs && { title: t('jobs.clearFinished'), icon: 'clear-all', onPress: clearFinishedJobs },
      ]}
    >
      <QueryState query={query}>
        {(jobs) =>
          jobs.length === 0 ? (
            <EmptyState
              icon="swap-vert"
              title={t('jobs.empty.title')}
              message={t('jobs.empty.message')}
              actions={[importAction]}
            />
          ) : (
            <JobList jobs={jobs} />
          )
        }
      </QueryState>
    </Screen>
  );
}
