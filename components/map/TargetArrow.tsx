import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHeading } from '../../hooks/location/useHeading';
import { radius, useTheme } from '../../style/theme';
import { Icon } from '../ui/Icon';

const SIZE = 48;

interface TargetArrowProps {
  /** From true north. null when the user's or the target's position is unknown. */
  bearing: number | null;
  hasArrived: boolean;
}

/** Points at the target from the way the phone faces. With no compass it points as the line on the map does. */
export function TargetArrow({ bearing, hasArrived }: TargetArrowProps): ReactElement {
  const { colours, tones } = useTheme();
  const { degrees } = useHeading(useIsFocused());
  const tone = hasArrived ? tones.success : tones.primary;
  return (
    <View style={[styles.circle, { backgroundColor: tone.background }]}>
      {bearing === null ? (
        <Icon name="near-me-disabled" colour={colours.textMuted} />
      ) : (
        <View style={{ transform: [{ rotate: `${Math.round(bearing - (degrees ?? 0))}deg` }] }}>
          <Icon name="navigation" size={28} colour={tone.fill} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
