import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RestoreSheet } from '../components/backup/RestoreSheet';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { QueryState } from '../components/ui/QueryState';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Section } from '../components/ui/Section';
import { Stats } from '../components/ui/Stats';
import { useBackup, useDataSummary } from '../hooks/backup/useBackup';
import { useRestore } from '../hooks/backup/useRestore';
import { getErrorMessage } from '../services/errors';
import { spacing } from '../style/theme';
import { formatCount } from '../utils/formatting';

const STAT_NAMES = ['waypoints', 'finds', 'logs', 'lists'] as const;

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const summaryQuery = useDataSummary();
  const backup = useBackup();
  const restore = useRestore();

  return (
    <Screen title={t('backup.title')} isGrouped>
      <QueryState query={summaryQuery}>
        {({ counts, backedUpAt }) => (
          <ScrollContent>
            {backup.error && (
              <Banner
                icon="error-outline"
                tone="danger"
                message={t('backup.create.failed', { reason: getErrorMessage(backup.error) })}
              />
            )}
            <Section title={t('backup.create.title')} footnote={t('backup.create.footnote')}>
              <Row
                icon={backedUpAt ? 'task-alt' : 'backup'}
                tone={backedUpAt ? 'success' : 'primary'}
                title={t(backedUpAt ? 'backup.create.last' : 'backup.create.never')}
                subtitle={
                  backedUpAt ? format(backedUpAt, t('backup.dateFormat')) : t('backup.create.neverHint')
                }
              />
              <View style={styles.content}>
                <Stats
                  items={STAT_NAMES.map((name) => ({
                    label: t(`backup.counts.${name}`),
                    value: formatCount(counts[name]),
                  }))}
                />
                <Button title={t('backup.create.action')} icon="ios-share" onPress={backup.mutate} />
              </View>
            </Section>
            {restore.errorMessage && (
              <Banner icon="error-outline" tone="danger" message={restore.errorMessage} />
            )}
            <Section title={t('backup.restore.title')} footnote={t('backup.restore.footnote')}>
              <Row
                icon="settings-backup-restore"
                title={t('backup.restore.action')}
                subtitle={t('backup.restore.subtitle')}
                hasChevron
                onPress={restore.chooseBackup}
              />
            </Section>
          </ScrollContent>
        )}
      </QueryState>
      {restore.preview && (
        <RestoreSheet
          preview={restore.preview}
          isOpen={restore.isConfirming}
          onConfirm={restore.confirm}
          onCancel={restore.cancel}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.lg },
});
