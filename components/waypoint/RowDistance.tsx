import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Waypoint } from '../../database/schema/waypoints';
import { usePosition } from '../../hooks/location/usePosition';
import { useSettings } from '../../hooks/useSettings';
import { getDisplayCoordinates } from '../../services/waypoints/derivedColumns';
import { useTheme } from '../../style/theme';
import { formatDistance, UNKNOWN_VALUE } from '../../utils/formatting';
import { getBearing, getDistanceM } from '../../utils/geodesy';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const DIRECTIONS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

interface RowDistanceProps {
  waypoint: Pick<Waypoint, 'displayLat' | 'displayLon'>;
}

/** The only part of a row that a fix renders again. The arrow has north at the top, as the map has. */
export function RowDistance({ waypoint }: RowDistanceProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { units } = useSettings();
  const position = usePosition();
  const coordinates = getDisplayCoordinates(waypoint);
  if (!position || !coordinates) {
    return (
      <View style={styles.column}>
        <Text colour="textMuted">{UNKNOWN_VALUE}</Text>
      </View>
    );
  }

  const bearing = getBearing(position, coordinates);
  const direction = DIRECTIONS[Math.round((bearing / 360) * DIRECTIONS.length)] ?? 'n';
  return (
    <View style={styles.column}>
      <Text variant="subhead" weight="600">
        {formatDistance(getDistanceM(position, coordinates), units)}
      </Text>
      <View style={styles.bearing}>
        <View style={{ transform: [{ rotate: `${Math.round(bearing)}deg` }] }}>
          <Icon name="navigation" size={18} colour={colours.primary} />
        </View>
        <Text variant="caption" colour="textMuted" style={styles.direction}>
          {t(`waypoints.row.directions.${direction}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 44, alignItems: 'flex-end', gap: 2 },
  bearing: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  direction: { minWidth: 21, textAlign: 'center' },
});
