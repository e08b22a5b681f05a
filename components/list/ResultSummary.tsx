import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SORT_ORIGIN_TOLERANCE_M } from '../../config/waypointLimits';
import { usePosition } from '../../hooks/location/usePosition';
import { sizes, spacing } from '../../style/theme';
import type { SortOrder } from '../../types/filter';
import type { Coordinates } from '../../types/geo';
import { getDistanceM } from '../../utils/geodesy';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface ResultSummaryProps {
  count: number | undefined;
  sortOrder: SortOrder;
  origin: Coordinates | null;
  onSortAgain: () => void;
}

/** Its height is the same with and without the button, so that a fix never moves the rows. */
export function ResultSummary({ count, sortOrder, origin, onSortAgain }: ResultSummaryProps): ReactElement {
  const { t } = useTranslation();
  const position = usePosition();
  const { sort, isReversed } = sortOrder;
  const hasMoved = position !== null && (!origin || getDistanceM(origin, position) > SORT_ORIGIN_TOLERANCE_M);
  const canSortAgain = sort === 'distance' && hasMoved;
  const appliedSort = sort === 'distance' && !origin ? 'name' : sort;
  const parts = [
    count !== undefined && t('waypoints.count', { count }),
    !canSortAgain && t(`waypoints.sort.${isReversed ? 'reversed' : 'default'}.${appliedSort}`),
  ];
  return (
    <View style={styles.summary}>
      <Text variant="subhead" colour="textMuted" aria-live="polite" numberOfLines={1} style={styles.text}>
        {parts.filter(Boolean).join(' · ')}
      </Text>
      {canSortAgain && (
        <Button
          title={t('waypoints.sort.again')}
          icon="near-me"
          variant="text"
          isCompact
          onPress={onSortAgain}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flex: 1 },
});
