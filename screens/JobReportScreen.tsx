import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportContent } from '../components/job/ReportContent';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryState } from '../components/ui/QueryState';
import { Screen } from '../components/ui/Screen';
import { useJobReport } from '../hooks/jobs/useJobReport';
import { useAppNavigation } from '../hooks/useAppNavigation';
import type { ScreenProps } from '../types/navigation';

export function JobReportScreen({ route }: ScreenProps<'JobReport'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useJobReport(route.params.jobId);
  return (
    <Screen title={t('jobs.report.title')} isGrouped>
      <QueryState query={query}>
        {(report) =>
          report ? (
            <ReportContent report={report} />
          ) : (
            <EmptyState
              icon="history"
              message={t('jobs.report.gone')}
              actions={[{ title: t('common.actions.back'), onPress: navigation.goBack }]}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
