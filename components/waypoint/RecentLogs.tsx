import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radius } from '../../style/theme';
import { LOG_TYPES, RECENT_LOG_CHARACTERS } from '../../types/log';

const MARK_SIZE = 8;

interface RecentLogsProps {
  /** The waypoints.recentLogs column. */
  recentLogs: string;
}

/** Newest first. A find is a dot, a Did not find a diamond and a note a ring, so colour is not the only signal. */
export function RecentLogs({ recentLogs }: RecentLogsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const types = [...recentLogs].map(
    (character) => LOG_TYPES.find((type) => RECENT_LOG_CHARACTERS[type] === character) ?? 'note',
  );
  const logs = types.map((type) => t(`common.logTypes.${type}`)).join(', ');
  return (
    <View role="img" aria-label={t('waypoints.row.recentLogs', { logs })} style={styles.marks}>
      {types.map((type, index) => (
        <View key={index} style={[styles.mark, styles[type]]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  marks: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 3, marginRight: 2 },
  mark: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: radius.round },
  found: { backgroundColor: colours.success },
  didNotFind: {
    backgroundColor: colours.danger,
    borderRadius: 1,
    transform: [{ rotate: '45deg' }, { scale: 0.9 }],
  },
  note: { borderWidth: 1.5, borderColor: colours.iconMuted },
}));
