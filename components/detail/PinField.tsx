import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../style/theme';
import { type Pin, PINS, type TypeImage } from '../../types/waypoint';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { WaypointIcon } from '../waypoint/WaypointIcon';

interface PinFieldProps {
  typeImage: TypeImage;
  value: Pin;
  onChange: (value: Pin) => void;
}

/** Shows the waypoint's own icon in each pin colour. */
export function PinField({ typeImage, value, onChange }: PinFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <SectionTitle title={t('detail.edit.pin')} />
      <View role="radiogroup" aria-label={t('detail.edit.pin')} style={styles.options}>
        {PINS.map((pin) => (
          <Touchable key={pin} role="radio" aria-checked={pin === value} onPress={() => onChange(pin)}>
            <View style={[styles.ring, pin === value && styles.selectedRing]}>
              <WaypointIcon waypoint={{ typeImage, pin }} />
            </View>
            <Text variant="caption" colour={pin === value ? 'text' : 'textMuted'} isCentred>
              {t(`common.pins.${pin}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  container: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  ring: {
    alignSelf: 'center',
    padding: 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colours.surface,
  },
  selectedRing: { borderColor: colours.text },
}));
