import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, useTheme } from '../../style/theme';
import { PIN_COLOURS } from '../../style/waypointColours';
import type { Pin } from '../../types/waypoint';

interface PinSwatchProps {
  pin: Pin;
  size?: number;
}

export function PinSwatch({ pin, size = sizes.iconTile }: PinSwatchProps): ReactElement {
  const { colours } = useTheme();
  const backgroundColor = pin === 'default' ? colours.iconMuted : PIN_COLOURS[pin];
  return <View style={[styles.circle, { width: size, height: size, backgroundColor }]} />;
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round },
});
