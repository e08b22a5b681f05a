import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../database/schema/jobs';
import { useCancelJob } from '../../hooks/jobs/useJobs';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isJobActive } from '../../services/jobs';
import { spacing, useTheme } from '../../style/theme';
import { formatCount } from '../../utils/formatting';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Stats } from '../ui/Stats';
import { Text } from '../ui/Text';
import { formatJobState, getJobAppearance, getKnownProgress, hasVisibleCounts } from './jobAppearance';

const COUNT_KEYS = ['added', 'updated', 'failed'] as const;

interface JobCardProps {
  job: Job;
  onPress?: () => void;
  /** Goes under the counts. */
  children?: ReactNode;
}

export function JobCard({ job, onPress, children }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const navigation = useAppNavigation();
  const cancelJob = useCancelJob();
  const isActive = isJobActive(job);
  const { bounds } = job;

  return (
    <Card>
      <Row
        title={job.title}
        subtitle={formatJobState(job)}
        {...getJobAppearance(job)}
        hasChevron={!!onPress}
        onPress={onPress}
        trailing={
          isActive && (
            <IconButton
              icon="close"
              label={t('jobs.cancel', { title: job.title })}
              colour={colours.textMuted}
              onPress={() => cancelJob(job.id)}
            />
          )
        }
      >
        {job.summary ? <Text variant="subhead">{job.summary}</Text> : null}
        {job.error ? (
          <Text variant="subhead" colour={job.state === 'failed' ? 'dangerText' : 'warningText'}>
            {job.error}
          </Text>
        ) : null}
      </Row>
      {job.state === 'running' && (
        <View style={styles.block}>
          <ProgressBar label={job.title} progress={getKnownProgress(job)} />
        </View>
      )}
      {hasVisibleCounts(job) && (
        <View style={styles.block}>
          <Stats
            items={COUNT_KEYS.map((key) => ({
              label: t(`jobs.counts.${key}`),
              value: formatCount(job[key]),
            }))}
          />
        </View>
      )}
      {children ? <View style={styles.block}>{children}</View> : null}
      {bounds && !isActive && (
        <View style={styles.block}>
          <Button
            title={t('jobs.showOnMap')}
            icon="map"
            variant="secondary"
            isCompact
            onPress={() => navigation.showMap({ bounds })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
