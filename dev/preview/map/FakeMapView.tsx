import 'maplibre-gl/dist/maplibre-gl.css';

import { type LngLat, Map as MapLibreMap, type StyleSpecification } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { MAP_ZOOM_RANGE } from '../../../config/map';
import type { MapViewProps } from '../../../platform/map';
import { spacing, useTheme } from '../../../style/theme';
import type { Coordinates } from '../../../types/geo';
import { normalizeLongitude } from '../../../utils/geodesy';
import { BITMAP_SCALE, loadBitmaps } from './bitmaps';
import { LoadedMapContext } from './FakeMapSource';
import { createFakeStyle } from './fakeStyle';

declare global {
  interface Window {
    /** For the browser's console and the end-to-end tests. */
    previewMap?: MapLibreMap;
  }
}

/** `/?mapStyle=failing` makes Mapbox's styles fail to load. */
const IS_STYLE_FAILING = new URLSearchParams(window.location.search).get('mapStyle') === 'failing';

function toCoordinates({ lat, lng }: LngLat): Coordinates {
  return { lat, lon: normalizeLongitude(lng) };
}

/** Draws with maplibre-gl what the phone draws with Mapbox. A right click is the long press. */
export function FakeMapView({
  ref,
  mapStyle,
  images,
  attributionBottom,
  children,
  ...props
}: MapViewProps): ReactElement {
  const { isDark } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const styleSource = 'url' in mapStyle ? mapStyle.url : mapStyle.json;
  const styleKey = `${isDark} ${styleSource}`;
  const [loaded, setLoaded] = useState<{ map: MapLibreMap; styleKey: string } | null>(null);
  if (loaded && loaded.styleKey !== styleKey) setLoaded(null);
  const getProps = useEffectEvent(() => ({ ...props, mapStyle, images, isDark }));

  useImperativeHandle(ref, () => ({
    // The container has no size while another screen is on top, and an animation keeps the size that it starts with.
    moveCamera: ({ center, zoom }, duration) =>
      void mapRef.current?.resize().easeTo({ center, zoom, duration }),
  }));

  useEffect(() => {
    if (!containerRef.current) return;
    const map = new MapLibreMap({
      ...getProps().initialCamera,
      container: containerRef.current,
      minZoom: MAP_ZOOM_RANGE.min,
      maxZoom: MAP_ZOOM_RANGE.max,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      fadeDuration: 0,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.on('move', ({ originalEvent }) =>
      getProps().onCameraChange(
        { center: toCoordinates(map.getCenter()), zoom: map.getZoom() },
        !!originalEvent,
      ),
    );
    map.on('click', ({ lngLat }) => getProps().onPress(toCoordinates(lngLat)));
    map.on('contextmenu', ({ lngLat }) => getProps().onLongPress(toCoordinates(lngLat)));
    mapRef.current = window.previewMap = map;
    return () => map.remove();
  }, []);

  useEffect(() => {
    const map = mapRef.current;
    const { mapStyle, images, isDark, onLoadError } = getProps();
    if (!map) return;
    if ('url' in mapStyle && IS_STYLE_FAILING) return onLoadError();

    let isCurrent = true;
    const styleLoad = map.once('style.load');
    const style =
      'url' in mapStyle
        ? createFakeStyle(mapStyle.url, isDark)
        : (JSON.parse(mapStyle.json) as StyleSpecification);
    map.setStyle(style, { diff: false });
    void Promise.resolve(styleLoad).then(async () => {
      if (isCurrent) getProps().onStyleLoad();
      const bitmaps = await loadBitmaps(images);
      if (!isCurrent) return;
      for (const [name, bitmap] of bitmaps) {
        if (!map.hasImage(name)) map.addImage(name, bitmap, { pixelRatio: BITMAP_SCALE });
      }
      setLoaded({ map, styleKey });
    });
    return () => {
      isCurrent = false;
    };
  }, [styleKey]);

  return (
    <>
      <div ref={containerRef} style={{ flex: 1 }} />
      <Text
        variant="caption"
        weight="700"
        colour="textMuted"
        style={[styles.wordmark, { bottom: attributionBottom }]}
      >
        Preview map
      </Text>
      {loaded && <LoadedMapContext value={loaded.map}>{children}</LoadedMapContext>}
    </>
  );
}

const styles = StyleSheet.create({ wordmark: { position: 'absolute', left: spacing.md } });
