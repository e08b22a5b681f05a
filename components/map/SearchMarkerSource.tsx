import { type ReactElement, useMemo } from 'react';

import { useMapStore } from '../../contexts/mapStore';
import type { MapComponents } from '../../platform/map';
import { buildPointFeatures } from '../../services/map/mapFeatures';
import { SEARCH_MARKER_LAYERS } from '../../services/map/mapLayers';

export function SearchMarkerSource({ MapSource }: Pick<MapComponents, 'MapSource'>): ReactElement {
  const searchMarker = useMapStore((state) => state.searchMarker);
  const features = useMemo(() => buildPointFeatures(searchMarker), [searchMarker]);
  return <MapSource id="searchMarker" features={features} layers={SEARCH_MARKER_LAYERS} />;
}
