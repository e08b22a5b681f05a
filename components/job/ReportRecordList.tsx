import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useJobRecords } from '../../hooks/jobs/useJobReport';
import type { JobRecordKind } from '../../types/job';
import { Button } from '../ui/Button';
import { DividedList } from '../ui/DividedList';
import { QueryState } from '../ui/QueryState';
import { ReportRecordRow } from './ReportRecordRow';

interface ReportRecordListProps {
  jobId: string;
  kind: JobRecordKind;
  recordCount: number;
}

export function ReportRecordList({ jobId, kind, recordCount }: ReportRecordListProps): ReactElement {
  const { t } = useTranslation();
  const query = useJobRecords(jobId, kind);
  return (
    <QueryState query={query}>
      {(records) => (
        <DividedList>
          {records.map((record) => (
            <ReportRecordRow key={record.id} record={record} />
          ))}
          {records.length < recordCount && (
            <Button
              title={t('jobs.report.showMore')}
              variant="text"
              isCompact
              isLoading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </DividedList>
      )}
    </QueryState>
  );
}
