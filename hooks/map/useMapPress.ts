import { useState } from 'react';
import { Keyboard } from 'react-native';

import { MAX_CLUSTER_SPLIT_ZOOM } from '../../config/map';
import { useFilterStore } from '../../contexts/filterStore';
import { selectWaypoint, setFollowing } from '../../contexts/mapStore';
import type { Waypoint } from '../../database/schema/waypoints';
import { findTappedMarkers } from '../../services/map/hitTest';
import type { Coordinates } from '../../types/geo';
import type { MapCluster, MapMarkers } from '../../types/map';
import { useServiceMutation } from '../useServiceMutation';
import type { CameraControls } from './useMapCamera';

export interface MapPress {
  handlePress(coordinates: Coordinates): void;
  /** Waypoints that share the tapped spot. They stay set while the sheet closes. */
  choice: { waypoints: Waypoint[]; isOpen: boolean };
  closeChoice(): void;
}

/** A tap selects a pin, offers a choice of overlapping pins, opens a cluster, or clears the selection. */
export function useMapPress(markers: MapMarkers, camera: CameraControls): MapPress {
  const [choice, setChoice] = useState<MapPress['choice']>({ waypoints: [], isOpen: false });

  const offerPins = useServiceMutation(async (services, waypointIds: string[]) =>
    setChoice({ waypoints: await services.map.listWaypoints(waypointIds), isOpen: true }),
  ).mutate;

  const openCluster = useServiceMutation(async (services, cluster: MapCluster) => {
    const { filter } = useFilterStore.getState();
    const { zoom } = camera.getCamera();
    if (Math.round(zoom) >= MAX_CLUSTER_SPLIT_ZOOM) {
      setChoice({ waypoints: await services.map.listClusterWaypoints(filter, cluster), isOpen: true });
      return;
    }
    const bounds = await services.map.getBounds(filter, cluster);
    if (!bounds) return;
    setFollowing(false);
    // One level closer at least, so that a tap on a wide cluster always makes progress.
    camera.fitBounds(bounds, {
      min: Math.min(zoom + 1, MAX_CLUSTER_SPLIT_ZOOM),
      max: MAX_CLUSTER_SPLIT_ZOOM,
    });
  }).mutate;

  return {
    choice,
    closeChoice: () => setChoice({ ...choice, isOpen: false }),

    handlePress(coordinates) {
      Keyboard.dismiss();
      const hit = findTappedMarkers(markers, coordinates, camera.getCamera().zoom);
      if (!hit) selectWaypoint(null);
      else if ('cluster' in hit) openCluster(hit.cluster);
      else if (hit.pins.length > 1) offerPins(hit.pins.map(({ id }) => id));
      else selectWaypoint(hit.pins[0]?.id ?? null);
    },
  };
}
