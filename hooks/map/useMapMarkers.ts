import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useFilterStore } from '../../contexts/filterStore';
import { useMapStore } from '../../contexts/mapStore';
import { addFamilyPins } from '../../services/map/mapFeatures';
import { getMapRegion } from '../../services/map/mapRegion';
import type { MapMarkers } from '../../types/map';
import { useServiceQuery } from '../useServiceQuery';
import { useSettings } from '../useSettings';
import { useTarget } from './useTarget';

const NO_MARKERS: MapMarkers = { pins: [], clusters: [] };

export interface LoadedMarkers {
  markers: MapMarkers;
  /** The selected waypoint and the target. */
  emphasisedIds: string[];
  zoom: number;
  hasFailed: boolean;
  retry(): void;
}

/** Loads the viewport's markers. It pauses while another screen is on top, so that an import does not wait for it. */
export function useMapMarkers(): LoadedMarkers {
  const isFocused = useIsFocused();
  const filter = useFilterStore((state) => state.filter);
  const { circleMode, circleRadiusM } = useSettings();
  const region = useMapStore(
    useShallow(
      ({ viewport }) =>
        viewport && getMapRegion(viewport.camera, viewport.size, circleMode === 'off' ? 0 : circleRadiusM),
    ),
  );
  const selectedId = useMapStore((state) => state.selectedWaypointId);
  const targetId = useTarget().target?.id;
  const emphasisedIds = useMemo(
    () => [selectedId, targetId].flatMap((id) => id ?? []),
    [selectedId, targetId],
  );

  const regionQuery = useServiceQuery({
    key: ['mapMarkers', filter, region],
    topics: ['waypoints', 'lists', 'overlays'],
    load: async (services) => (region ? services.map.getMarkers(filter, region) : NO_MARKERS),
    isEnabled: isFocused,
    keepsPreviousData: true,
  });
  const { data: familyPins } = useServiceQuery({
    key: ['mapFamilyPins', emphasisedIds],
    topics: ['waypoints', 'lists'],
    load: (services) => services.map.getFamilyPins(emphasisedIds),
    isEnabled: isFocused,
    keepsPreviousData: true,
  });

  const regionMarkers = regionQuery.data ?? NO_MARKERS;
  const markers = useMemo(() => addFamilyPins(regionMarkers, familyPins ?? []), [regionMarkers, familyPins]);
  return {
    markers,
    emphasisedIds,
    zoom: region?.zoom ?? 0,
    hasFailed: regionQuery.isError,
    retry: () => void regionQuery.refetch(),
  };
}
