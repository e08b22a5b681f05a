import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CameraControls } from '../../hooks/map/useMapCamera';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { sizes, spacing } from '../../style/theme';
import { LocationButton } from './LocationButton';
import { MapButton } from './MapButton';

interface MapButtonsProps {
  camera: CameraControls;
  onChooseProvider: () => void;
}

/** Fills the space between the top bar and the card. Where that is too low for a column, the buttons wrap to the left. */
export function MapButtons({ camera, onChooseProvider }: MapButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.column}>
      <LocationButton camera={camera} />
      <MapButton
        icon="format-list-bulleted"
        label={t('map.buttons.list')}
        onPress={() => navigation.open('Waypoints')}
      />
      <MapButton icon="layers" label={t('map.buttons.provider')} onPress={onChooseProvider} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    minHeight: sizes.mapButton + spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: 10,
    pointerEvents: 'box-none',
  },
});
