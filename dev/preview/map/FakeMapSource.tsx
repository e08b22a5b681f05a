import type { AddLayerObject, GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { createContext, useContext, useEffect } from 'react';

import type { MapLayer, MapSourceProps } from '../../../platform/map';

/** Holds the map while its style is loaded. */
export const LoadedMapContext = createContext<MapLibreMap | null>(null);

function toKebabCaseKeys(properties: MapLayer['paint'] = {}): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [
      name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
      value,
    ]),
  );
}

function applyLayer(map: MapLibreMap, source: string, layer: MapLayer): void {
  const paint = toKebabCaseKeys(layer.paint);
  if (map.getLayer(layer.id)) {
    Object.entries(paint).forEach(([name, value]) => map.setPaintProperty(layer.id, name, value));
  } else {
    map.addLayer({ ...layer, source, paint, layout: toKebabCaseKeys(layer.layout) } as AddLayerObject);
  }
}

/** It needs no clean-up: FakeMapView unmounts its sources only when it replaces the whole style. */
export function FakeMapSource({ id, features, layers }: MapSourceProps): null {
  const map = useContext(LoadedMapContext);

  useEffect(() => {
    const source = map?.getSource<GeoJSONSource>(id);
    if (source) void source.setData(features);
    else map?.addSource(id, { type: 'geojson', data: features });
  }, [map, id, features]);

  useEffect(() => {
    if (map) layers.forEach((layer) => applyLayer(map, id, layer));
  }, [map, id, layers]);

  return null;
}
