import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobReport } from '../../services/jobs';
import { Row } from '../ui/Row';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { JobCard } from './JobCard';
import { ReportGroup } from './ReportGroup';

/** What needs the user's attention comes first. */
const GROUP_ORDER = ['failed', 'moved', 'disabled', 'archived', 'missing', 'new'] as const;

interface ReportContentProps {
  report: JobReport;
}

export function ReportContent({ report: { job, recordCounts } }: ReportContentProps): ReactElement {
  const { t } = useTranslation();
  const kinds = GROUP_ORDER.filter((kind) => recordCounts[kind]);
  return (
    <ScrollContent>
      <JobCard job={job}>
        {job.childCount > 0 && (
          <Text variant="subhead" colour="textMuted" isCentred>
            {t('jobs.childCount', { count: job.childCount })}
          </Text>
        )}
      </JobCard>
      {kinds.map((kind) => (
        <ReportGroup
          key={kind}
          job={job}
          kind={kind}
          recordCount={recordCounts[kind] ?? 0}
          isInitiallyExpanded={kinds.length === 1}
        />
      ))}
      {kinds.length === 0 && (
        <Section>
          <Row
            title={t('jobs.report.noChanges')}
            subtitle={job.kind === 'import' ? t('jobs.report.noChangesDetail') : null}
            icon="done-all"
            tone="neutral"
          />
        </Section>
      )}
    </ScrollContent>
  );
}
