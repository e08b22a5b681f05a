import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../style/theme';
import { PINS, TYPE_IMAGES } from '../../types/waypoint';
import { PinSwatch } from '../waypoint/PinSwatch';
import { WaypointIcon } from '../waypoint/WaypointIcon';
import { type FilterEditorProps, toggleValue } from './filterFields';
import { FilterSection } from './FilterSection';
import { SymbolToggle } from './SymbolToggle';

const SYMBOL_SIZE = 36;

/** The sections for the pin and the type image. */
export function SymbolSections({ filter, onChange }: FilterEditorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FilterSection title={t('filter.sections.pin')}>
        <View style={styles.grid}>
          {PINS.map((pin) => (
            <SymbolToggle
              key={pin}
              caption={t(`common.pins.${pin}`)}
              label={t('filter.pinLabel', { pin: t(`common.pins.${pin}`) })}
              isSelected={filter.pins.includes(pin)}
              onPress={() => onChange({ ...filter, pins: toggleValue(filter.pins, pin) })}
            >
              <PinSwatch pin={pin} size={SYMBOL_SIZE} />
            </SymbolToggle>
          ))}
        </View>
      </FilterSection>
      <FilterSection title={t('filter.sections.typeImage')}>
        <View style={styles.grid}>
          {TYPE_IMAGES.map((typeImage) => (
            <SymbolToggle
              key={typeImage}
              caption={t(`common.types.${typeImage}`)}
              label={t('filter.typeImageLabel', { typeImage: t(`common.types.${typeImage}`) })}
              isSelected={filter.typeImages.includes(typeImage)}
              onPress={() => onChange({ ...filter, typeImages: toggleValue(filter.typeImages, typeImage) })}
            >
              <WaypointIcon waypoint={{ typeImage }} size={SYMBOL_SIZE} />
            </SymbolToggle>
          ))}
        </View>
      </FilterSection>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the first symbol with the section's title.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md },
});
