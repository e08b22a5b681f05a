import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Waypoint } from '../../database/schema/waypoints';
import { useGuidance } from '../../hooks/location/useGuidance';
import { useSettings } from '../../hooks/useSettings';
import { getDisplayCoordinates, getDisplayName } from '../../services/waypoints/derivedColumns';
import { MAX_BAR_FONT_SCALE } from '../../style/fontScale';
import { spacing } from '../../style/theme';
import { formatDistance } from '../../utils/formatting';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TargetArrow } from './TargetArrow';

interface TargetSummaryProps {
  target: Waypoint;
  onPress: () => void;
}

/** The part of the guidance card that changes with each fix. */
export function TargetSummary({ target, onPress }: TargetSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const coordinates = getDisplayCoordinates(target);
  const guidance = useGuidance(coordinates);
  const hasArrived = guidance?.hasArrived ?? false;
  const { difficulty, terrain, size } = target;

  const rating =
    difficulty !== null && terrain !== null
      ? t('map.target.rating', { difficulty, terrain })
      : t(`common.types.${target.typeImage}`);
  const facts = [
    !coordinates && t('map.target.noCoordinates'),
    hasArrived ? t('map.target.arrived') : rating,
    size && size !== 'unknown' && t(`common.sizes.${size}`),
    guidance && t('map.target.accuracy', { distance: formatDistance(guidance.accuracyM, units) }),
  ];

  return (
    <Touchable accessibilityHint={t('map.target.openHint')} onPress={onPress} style={styles.summary}>
      <TargetArrow bearing={guidance?.bearing ?? null} hasArrived={hasArrived} />
      <View style={styles.text}>
        <Text weight="500" numberOfLines={2}>
          {getDisplayName(target)}
        </Text>
        <Text variant="subhead" colour="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Text
        variant="title"
        colour={hasArrived ? 'successText' : 'link'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.distance}
      >
        {formatDistance(guidance?.distanceM ?? null, units)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  distance: { fontVariant: ['tabular-nums'] },
});
