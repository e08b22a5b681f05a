import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { sizes, spacing, useTheme } from '../../style/theme';
import { CIRCLE_RADIUS_RANGE_M, DEFAULT_CIRCLE_RADIUS_M } from '../../types/settings';
import { formatDistance } from '../../utils/formatting';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

export function CircleRadiusRow(): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { circleRadiusM, units } = useSettings();
  const updateSettings = useUpdateSettings();
  // The label follows the thumb, and the setting is written when the thumb is released.
  const [draggedRadiusM, setDraggedRadiusM] = useState<number | null>(null);
  const radiusM = draggedRadiusM ?? circleRadiusM;

  function saveRadius(newRadiusM: number): void {
    setDraggedRadiusM(newRadiusM);
    updateSettings({ circleRadiusM: Math.round(newRadiusM) });
  }

  return (
    <View>
      <Row icon="radar" title={t('settings.circles.radius')} value={formatDistance(radiusM, units)} />
      <View style={styles.controls}>
        <Slider
          aria-label={t('settings.circles.radius')}
          aria-valuenow={radiusM}
          minimumValue={CIRCLE_RADIUS_RANGE_M.min}
          maximumValue={CIRCLE_RADIUS_RANGE_M.max}
          step={1}
          value={circleRadiusM}
          onValueChange={setDraggedRadiusM}
          onSlidingComplete={saveRadius}
          minimumTrackTintColor={colours.primary}
          maximumTrackTintColor={colours.iconMuted}
          thumbTintColor={colours.primary}
          style={styles.slider}
        />
        <IconButton
          icon="restart-alt"
          colour={colours.primary}
          label={t('settings.circles.resetRadius', {
            radius: formatDistance(DEFAULT_CIRCLE_RADIUS_M, units),
          })}
          isDisabled={radiusM === DEFAULT_CIRCLE_RADIUS_M}
          onPress={() => saveRadius(DEFAULT_CIRCLE_RADIUS_M)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    marginTop: -spacing.md,
    paddingLeft: spacing.lg + sizes.iconTile + spacing.md,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  slider: { flex: 1, height: sizes.touchTarget },
});
