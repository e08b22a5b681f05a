import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../database/schema/jobs';
import { useTheme } from '../../style/theme';
import type { JobRecordKind } from '../../types/job';
import { formatCount } from '../../utils/formatting';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { RECORD_APPEARANCES } from './jobAppearance';
import { ReportRecordList } from './ReportRecordList';

interface ReportGroupProps {
  job: Job;
  kind: JobRecordKind;
  recordCount: number;
  isInitiallyExpanded: boolean;
}

export function ReportGroup({ job, kind, recordCount, isInitiallyExpanded }: ReportGroupProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const totalCount = kind === 'failed' ? Math.max(job.failed, recordCount) : recordCount;
  const hasUnlistedRecords = isExpanded && totalCount > recordCount;

  return (
    <Section
      footnote={hasUnlistedRecords ? t('jobs.report.unlistedFailures', { count: recordCount }) : undefined}
    >
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row
          title={t(`jobs.report.groups.${kind}`)}
          subtitle={kind === 'missing' ? t('jobs.report.missingDetail') : null}
          {...RECORD_APPEARANCES[kind]}
          value={formatCount(totalCount)}
          accessory={
            <Icon name={isExpanded ? 'expand-less' : 'expand-more'} size={22} colour={colours.textMuted} />
          }
        />
      </Touchable>
      {isExpanded && <ReportRecordList jobId={job.id} kind={kind} recordCount={recordCount} />}
    </Section>
  );
}
