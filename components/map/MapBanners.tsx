import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
    <View style={styles.banners}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { paddingHorizontal: spacing.lg, gap: spacing.sm, pointerEvents: 'box-none' },
});
