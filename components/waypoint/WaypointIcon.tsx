import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Waypoint } from '../../database/schema/waypoints';
import { radius, sizes } from '../../style/theme';
import { getWaypointSymbol } from '../../style/waypointColours';
import { Icon } from '../ui/Icon';

interface WaypointIconProps {
  waypoint: Pick<Waypoint, 'typeImage'> & Partial<Pick<Waypoint, 'pin' | 'found' | 'status'>>;
  size?: number;
}

export function WaypointIcon({ waypoint, size = sizes.iconTile }: WaypointIconProps): ReactElement {
  const { typeImage, pin = 'default', found = false, status = 'active' } = waypoint;
  const symbol = getWaypointSymbol({ typeImage, pin, found, isActive: status === 'active' });
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: symbol.colour }]}>
      <Icon name={symbol.icon} size={Math.round(size * 0.55)} colour={symbol.iconColour} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
