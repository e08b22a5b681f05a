import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useSmoothRotation } from '../../hooks/compass/useSmoothRotation';
import { useHeading } from '../../hooks/location/useHeading';
import { spacing, useTheme } from '../../style/theme';
import { Banner } from '../ui/Banner';
import { CompassRose } from './CompassRose';

const MAX_SIZE = 320;
const MAX_HEIGHT_SHARE = 0.38;

interface CompassDialProps {
  /** Whole degrees from true north to the target, or null with no position. */
  bearing: number | null;
  hasArrived: boolean;
}

export function CompassDial({ bearing, hasArrived }: CompassDialProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { width, height } = useWindowDimensions();
  const { degrees, hasCompass } = useHeading(useIsFocused());
  const roseRotation = useSmoothRotation(-(degrees ?? 0));
  const arrowRotation = useSmoothRotation((bearing ?? 0) - (degrees ?? 0));
  const size = Math.min(MAX_SIZE, width - 2 * spacing.xl, height * MAX_HEIGHT_SHARE);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={bearing === null ? t('compass.noArrow') : t('compass.arrow', { degrees: bearing })}
        style={[styles.dial, { width: size, height: size }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, roseRotation]}>
          <CompassRose />
        </Animated.View>
        {bearing !== null && (
          <Animated.View testID="compass-arrow" style={[StyleSheet.absoluteFill, arrowRotation]}>
            <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
              <Path d="M0 -60 L33 42 L0 23 L-33 42Z" fill={hasArrived ? colours.success : colours.primary} />
            </Svg>
          </Animated.View>
        )}
      </View>
      {!hasCompass && <Banner icon="explore-off" message={t('compass.noCompass')} />}
    </>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center' },
});
