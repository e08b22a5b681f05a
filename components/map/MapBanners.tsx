import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { LoadedMarkers } from '../../hooks/map/useMapMarkers';
import type { StyleFallback } from '../../hooks/map/useStyleFallback';
import { spacing } from '../../style/theme';
import { OfflineBanner } from '../log/OfflineBanner';
import { Banner } from '../ui/Banner';
import { LocationBanner } from './LocationBanner';

interface MapBannersProps {
  styleFallback: StyleFallback;
  loadedMarkers: LoadedMarkers;
}

export function MapBanners({ styleFallback, loadedMarkers }: MapBannersProps): ReactElement {
  const { t } = useTranslation();
  const { failedStyle } = styleFallback;
  const retryTitle = t('common.actions.retry');
  return (
    // With large text, several banners scroll instead of pushing the card off the screen.
    <ScrollView alwaysBounceVertical={false} style={styles.scroller} contentContainerStyle={styles.banners}>
      {loadedMarkers.hasFailed && (
        <Banner
          icon="error-outline"
          tone="danger"
          message={t('map.pinsFailed')}
          action={{ title: retryTitle, onPress: loadedMarkers.retry }}
        />
      )}
      <OfflineBanner />
      <LocationBanner />
      {failedStyle && (
        <Banner
          icon="layers-clear"
          tone="neutral"
          message={t('map.styles.failed', { name: failedStyle.name })}
          action={{ title: retryTitle, onPress: styleFallback.retry }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: spacing.lg },
  banners: { gap: spacing.sm },
});
