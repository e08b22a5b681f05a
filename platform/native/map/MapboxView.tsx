import { Camera, Images, MapView } from '@rnmapbox/maps';
import type { Position } from 'geojson';
import { type ComponentRef, type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAP_ZOOM_RANGE } from '../../../config/map';
import type { Coordinates } from '../../../types/geo';
import type { MapCamera } from '../../../types/map';
import { normalizeLongitude } from '../../../utils/geodesy';
import type { MapViewProps } from '../../map';

const WORDMARK_LEFT = 12;
const ATTRIBUTION_LEFT = 104;

function toCoordinates([lon = 0, lat = 0]: Position): Coordinates {
  return { lat, lon: normalizeLongitude(lon) };
}

function toCameraStop({ center, zoom }: MapCamera): { centerCoordinate: Position; zoomLevel: number } {
  return { centerCoordinate: [center.lon, center.lat], zoomLevel: zoom };
}

export function MapboxView({
  ref,
  mapStyle,
  initialCamera,
  images,
  attributionBottom,
  ...props
}: MapViewProps): ReactElement {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [defaultStop, setDefaultStop] = useState(() => toCameraStop(initialCamera));

  const safeArea = useSafeAreaInsets();
  // iOS measures from the safe area. Android reads the value as an integer.
  const ornamentBottom = Math.round(attributionBottom - (Platform.OS === 'ios' ? safeArea.bottom : 0));

  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      // MapView mounts its children after its first layout.
      if (!cameraRef.current) return setDefaultStop(toCameraStop(camera));
      cameraRef.current.setCamera({
        ...toCameraStop(camera),
        animationDuration: durationMs,
        animationMode: durationMs > 0 ? 'easeTo' : 'none',
      });
    },
  }));

  return (
    <MapView
      style={styles.map}
      // On both systems this prop takes a style document as well as a URL.
      styleURL={'url' in mapStyle ? mapStyle.url : mapStyle.json}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: WORDMARK_LEFT }}
      attributionPosition={{ bottom: ornamentBottom, left: ATTRIBUTION_LEFT }}
      // onMapIdle waits for every tile, so with a slow network it would hold the pins back.
      onCameraChanged={({ properties, gestures }) =>
        props.onCameraChange(
          { center: toCoordinates(properties.center), zoom: properties.zoom },
          gestures.isGestureActive,
        )
      }
      onPress={({ geometry }) => props.onPress(toCoordinates(geometry.coordinates))}
      onLongPress={({ geometry }) => props.onLongPress(toCoordinates(geometry.coordinates))}
      onDidFinishLoadingStyle={props.onStyleLoad}
      onMapLoadingError={props.onLoadError}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={defaultStop}
        minZoomLevel={MAP_ZOOM_RANGE.min}
        maxZoomLevel={MAP_ZOOM_RANGE.max}
      />
      <Images images={images} />
      {props.children}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
