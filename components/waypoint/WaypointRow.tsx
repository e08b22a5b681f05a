import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Waypoint } from '../../database/schema/waypoints';
import { getDisplayName } from '../../services/waypoints/derivedColumns';
import { useIsLargeText } from '../../style/fontScale';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '../../style/theme';
import type { WaypointSort } from '../../types/filter';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { RecentLogs } from './RecentLogs';
import { RowDistance } from './RowDistance';
import { describeWaypoint, getRowBadges } from './rowText';
import { WaypointIcon } from './WaypointIcon';

interface WaypointRowProps {
  waypoint: Waypoint;
  /** The lists that the waypoint is in. */
  listIds?: readonly string[];
  /** The row shows the value of this sort. */
  sort?: WaypointSort;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress: (waypointId: string) => void;
  onLongPress?: (waypointId: string) => void;
}

export const WaypointRow = memo(function WaypointRow({
  waypoint,
  listIds = [],
  sort,
  isSelected,
  onPress,
  onLongPress,
}: WaypointRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colours } = useTheme();
  const lineCount = useIsLargeText() ? 3 : 1;
  const badges = getRowBadges(waypoint, listIds, sort);
  const hasThirdLine = waypoint.recentLogs !== '' || badges.length > 0;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress(waypoint.id)}
      onLongPress={onLongPress && (() => onLongPress(waypoint.id))}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {isSelected ? (
        <View style={styles.tick}>
          <Icon name="check" colour={colours.onAction} />
        </View>
      ) : (
        <View role="img" aria-label={t(`common.types.${waypoint.typeImage}`)}>
          <WaypointIcon waypoint={waypoint} />
        </View>
      )}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text
            weight="500"
            colour={waypoint.status === 'active' ? 'text' : 'textMuted'}
            numberOfLines={lineCount}
            style={styles.name}
          >
            {getDisplayName(waypoint)}
          </Text>
          {listIds.includes('highlighted') && (
            <View role="img" aria-label={t('common.systemLists.highlighted')}>
              <Icon name="star" size={16} colour={colours.warning} />
            </View>
          )}
        </View>
        <Text variant="subhead" colour="textMuted" numberOfLines={lineCount}>
          {describeWaypoint(waypoint)}
        </Text>
        {hasThirdLine && (
          <View style={styles.statusLine}>
            {waypoint.recentLogs !== '' && <RecentLogs recentLogs={waypoint.recentLogs} />}
            {badges.map((badge) => (
              <Badge key={badge.title} {...badge} />
            ))}
          </View>
        )}
      </View>
      <RowDistance waypoint={waypoint} />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colours }) => ({
  row: {
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  selectedRow: { backgroundColor: colours.tint },
  tick: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.action,
  },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  statusLine: {
    marginTop: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
