import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DataCounts } from '../../services/backup/dataSummary';
import { createThemedStyles, radius, spacing } from '../../style/theme';
import { formatCount } from '../../utils/formatting';
import { DividedList } from '../ui/DividedList';
import { Text } from '../ui/Text';

const COUNT_NAMES = ['waypoints', 'finds', 'logs', 'lists', 'overlays'] as const;

interface CountComparisonProps {
  current: DataCounts;
  backup: DataCounts;
}

export function CountComparison({ current, backup }: CountComparisonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={styles.table}>
      <DividedList>
        <View style={styles.row}>
          <View style={styles.label} />
          <Text variant="caption" weight="600" colour="textMuted" style={styles.count}>
            {t('backup.confirm.current')}
          </Text>
          <Text variant="caption" weight="600" colour="textMuted" style={styles.count}>
            {t('backup.confirm.backup')}
          </Text>
        </View>
        {COUNT_NAMES.map((name) => (
          <View key={name} accessible style={styles.row}>
            <Text style={styles.label}>{t(`backup.counts.${name}`)}</Text>
            <Text colour="textMuted" style={styles.count}>
              {formatCount(current[name])}
            </Text>
            <Text weight="700" style={styles.count}>
              {formatCount(backup[name])}
            </Text>
          </View>
        ))}
      </DividedList>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  table: { borderRadius: radius.card, borderWidth: 1, borderColor: colours.border },
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { flex: 1 },
  count: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
