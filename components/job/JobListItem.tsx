import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../database/schema/jobs';
import { useJobRecordCounts } from '../../hooks/jobs/useJobReport';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isJobActive } from '../../services/jobs';
import { spacing } from '../../style/theme';
import { Badge } from '../ui/Badge';
import { hasVisibleCounts, RECORD_APPEARANCES } from './jobAppearance';
import { JobCard } from './JobCard';

const BADGE_KINDS = ['moved', 'disabled', 'archived', 'missing', 'failed'] as const;

interface JobListItemProps {
  job: Job;
}

/** A job's card with a badge for each kind of change. It opens the report. */
export function JobListItem({ job }: JobListItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const recordCounts = useJobRecordCounts(job);
  const hasReport =
    !isJobActive(job) && (job.added + job.updated > 0 || Object.keys(recordCounts).length > 0);
  const badgeKinds = BADGE_KINDS.filter(
    (kind) => recordCounts[kind] && !(kind === 'failed' && hasVisibleCounts(job)),
  );

  return (
    <JobCard
      job={job}
      onPress={hasReport ? () => navigation.push('JobReport', { jobId: job.id }) : undefined}
    >
      {badgeKinds.length > 0 && (
        <View style={styles.badges}>
          {badgeKinds.map((kind) => (
            <Badge
              key={kind}
              title={t(`jobs.badges.${kind}`, {
                count: kind === 'failed' ? job.failed : (recordCounts[kind] ?? 0),
              })}
              tone={RECORD_APPEARANCES[kind].tone}
            />
          ))}
        </View>
      )}
    </JobCard>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
