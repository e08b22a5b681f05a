import { useIsFocused } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { PIN_IMAGES } from '../../assets/pins';
import type { CameraControls } from '../../hooks/map/useMapCamera';
import type { LoadedMarkers } from '../../hooks/map/useMapMarkers';
import type { StyleFallback } from '../../hooks/map/useStyleFallback';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { MapComponents, MapViewHandle } from '../../platform/map';
import { buildStyleJson } from '../../services/map/mapStyles';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '../../style/theme';
import type { Coordinates } from '../../types/geo';
import { Text } from '../ui/Text';
import { OverlaySource } from './OverlaySource';
import { PositionAreaSource } from './PositionAreaSource';
import { PositionSource } from './PositionSource';
import { SearchMarkerSource } from './SearchMarkerSource';
import { TargetLineSource } from './TargetLineSource';
import { WaypointSources } from './WaypointSources';

const WORDMARK_HEIGHT = 28;

interface MapCanvasProps {
  mapRef: Ref<MapViewHandle>;
  components: MapComponents;
  camera: CameraControls;
  styleFallback: StyleFallback;
  loadedMarkers: LoadedMarkers;
  /** The height of the card or sheet that covers the bottom of the map. */
  bottomInset: number;
  onPress: (coordinates: Coordinates) => void;
}

export function MapCanvas({
  mapRef,
  components,
  camera,
  styleFallback,
  loadedMarkers,
  bottomInset,
  onPress,
}: MapCanvasProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { MapView, MapSource } = components;
  const { styleUrl, tileServer, isDark } = styleFallback.shownStyle;
  const attributionBottom = bottomInset + spacing.sm;

  function addWaypoint(coordinates: Coordinates): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    navigation.push('WaypointEdit', { coordinates });
  }

  return (
    <View style={styles.canvas}>
      {isFocused && <StatusBar style={(isDark ?? theme.isDark) ? 'light' : 'dark'} />}
      <MapView
        ref={mapRef}
        mapStyle={
          styleUrl ? { url: styleUrl } : { json: buildStyleJson(tileServer, theme.colours.background) }
        }
        initialCamera={camera.getCamera()}
        images={PIN_IMAGES}
        attributionBottom={attributionBottom}
        onCameraChange={camera.handleCameraChange}
        onPress={onPress}
        onLongPress={addWaypoint}
        onStyleLoad={styleFallback.handleStyleLoad}
        onLoadError={styleFallback.handleLoadError}
      >
        <OverlaySource MapSource={MapSource} />
        <WaypointSources MapSource={MapSource} {...loadedMarkers}>
          <PositionAreaSource MapSource={MapSource} />
          <TargetLineSource MapSource={MapSource} />
        </WaypointSources>
        <SearchMarkerSource MapSource={MapSource} />
        <PositionSource MapSource={MapSource} />
      </MapView>
      {tileServer?.attribution ? (
        <View style={[styles.attributionRow, { bottom: attributionBottom + WORDMARK_HEIGHT }]}>
          <Text variant="caption" numberOfLines={3} style={styles.attribution}>
            {tileServer.attribution}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  canvas: { flex: 1 },
  attributionRow: {
    position: 'absolute',
    left: spacing.md,
    right: sizes.mapButton + spacing.xl,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  attribution: {
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control / 2,
    backgroundColor: colours.surface,
    overflow: 'hidden',
  },
}));
