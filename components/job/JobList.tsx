import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Job } from '../../database/schema/jobs';
import { isJobActive } from '../../services/jobs';
import { spacing } from '../../style/theme';
import { SectionTitle } from '../ui/SectionTitle';
import { JobListItem } from './JobListItem';
import { RequestSection } from './RequestSection';

interface JobListProps {
  /** Newest first. */
  jobs: Job[];
}

export function JobList({ jobs }: JobListProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const requests = jobs.filter((job) => job.kind === 'request');
  const transfers = jobs.filter((job) => job.kind !== 'request');
  // Queued jobs are listed in the order in which they will run.
  const activeJobs = transfers.filter(isJobActive).reverse();
  const finishedJobs = transfers.filter((job) => !isJobActive(job));

  return (
    <FlatList
      data={[...activeJobs, ...finishedJobs]}
      keyExtractor={(job) => job.id}
      windowSize={5}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + bottom }]}
      renderItem={({ item: job }) => (
        <View style={styles.item}>
          {(job === activeJobs[0] || job === finishedJobs[0]) && (
            <View style={styles.section}>
              <SectionTitle title={t(isJobActive(job) ? 'jobs.running' : 'jobs.recent')} />
            </View>
          )}
          <JobListItem job={job} />
        </View>
      )}
      ListFooterComponent={requests.length > 0 ? <RequestSection requests={requests} /> : null}
      ListFooterComponentStyle={styles.section}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  item: { gap: spacing.sm, paddingBottom: spacing.md },
  section: { paddingTop: spacing.sm },
});
