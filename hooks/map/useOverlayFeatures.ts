import { useIsFocused } from '@react-navigation/native';
import type { FeatureCollection } from 'geojson';
import { useShallow } from 'zustand/react/shallow';

import { useMapStore } from '../../contexts/mapStore';
import { NO_FEATURES } from '../../services/map/mapFeatures';
import { getMapRegion, getRegionBounds } from '../../services/map/mapRegion';
import { useServiceQuery } from '../useServiceQuery';

export function useOverlayFeatures(): FeatureCollection {
  const region = useMapStore(
    useShallow(({ viewport }) => viewport && getMapRegion(viewport.camera, viewport.size, 0)),
  );
  const { data } = useServiceQuery({
    key: ['mapOverlays', region],
    topics: ['overlays'],
    load: async (services) => region && services.overlays.getFeatures(getRegionBounds(region), region.zoom),
    isEnabled: useIsFocused(),
    keepsPreviousData: true,
  });
  return data ?? NO_FEATURES;
}
