import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { sizes, spacing, useTheme } from '../../style/theme';
import { CIRCLE_RADIUS_RANGE_M, DEFAULT_CIRCLE_RADIUS_M } from '../../types/settings';
import { formatDistance } from '../../utils/formatting';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

const SAVE_DELAY_MS = 300;

export function CircleRadiusRow(): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { circleRadiusM, units } = useSettings();
  const updateSettings = useUpdateSettings();
  // The label follows the thumb until the setting has been written.
  const [draggedRadiusM, setDraggedRadiusM] = useState<number | null>(null);
  if (draggedRadiusM === circleRadiusM) setDraggedRadiusM(null);
  const radiusM = draggedRadiusM ?? circleRadiusM;

  // A screen reader changes the value with no onSlidingComplete event.
  const saveRadius = useDebouncedCallback(
    (newRadiusM: number) => updateSettings({ circleRadiusM: newRadiusM }),
    SAVE_DELAY_MS,
  );

  function changeRadius(newRadiusM: number): void {
    setDraggedRadiusM(Math.round(newRadiusM));
    saveRadius(Math.round(newRadiusM));
  }

  function commitRadius(newRadiusM: number): void {
    changeRadius(newRadiusM);
    saveRadius.flush();
  }

  return (
    <View>
      <Row icon="radar" title={t('settings.circles.radius')} value={formatDistance(radiusM, units)} />
      <View style={styles.controls}>
        <Slider
          accessibilityLabel={t('settings.circles.radius')}
          aria-valuenow={radiusM}
          minimumValue={CIRCLE_RADIUS_RANGE_M.min}
          maximumValue={CIRCLE_RADIUS_RANGE_M.max}
          step={1}
          value={circleRadiusM}
          onValueChange={changeRadius}
          onSlidingComplete={commitRadius}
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
          onPress={() => commitRadius(DEFAULT_CIRCLE_RADIUS_M)}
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
