import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGuidance } from '../../hooks/location/useGuidance';
import { useSettings } from '../../hooks/useSettings';
import type { Coordinates } from '../../types/geo';
import { formatDistance, getDistanceParts, UNKNOWN_VALUE } from '../../utils/formatting';
import { Text } from '../ui/Text';
import { CompassDial } from './CompassDial';

interface CompassGuidanceProps {
  destination: Coordinates | null;
}

/** The part of the compass that changes with each fix. */
export function CompassGuidance({ destination }: CompassGuidanceProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const guidance = useGuidance(destination);
  const distance = guidance && getDistanceParts(guidance.distanceM, units);
  const facts = guidance && [
    guidance.hasArrived ? t('compass.arrived') : t('compass.bearing', { degrees: guidance.bearing }),
    t('compass.accuracy', { distance: formatDistance(guidance.accuracyM, units) }),
  ];
  return (
    <>
      <View accessible>
        <Text
          variant="display"
          colour={guidance?.hasArrived ? 'successText' : 'text'}
          isCentred
          maxFontSizeMultiplier={1.2}
        >
          {distance?.value ?? UNKNOWN_VALUE}
          {distance && (
            <Text
              variant="displayUnit"
              colour="textMuted"
              maxFontSizeMultiplier={1.2}
            >{` ${distance.unit}`}</Text>
          )}
        </Text>
        {facts && (
          <Text variant="subhead" colour="textMuted" isCentred>
            {facts.join(' · ')}
          </Text>
        )}
      </View>
      <CompassDial bearing={guidance?.bearing ?? null} hasArrived={guidance?.hasArrived ?? false} />
    </>
  );
}
