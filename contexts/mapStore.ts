import { create } from 'zustand';

import type { Coordinates } from '../types/geo';
import type { MapViewport } from '../types/map';

interface MapState {
  /** Trails the camera by a moment. null until the map has read its stored camera. */
  viewport: MapViewport | null;
  isFollowing: boolean;
  /** The waypoint whose detail sheet is open. */
  selectedWaypointId: string | null;
  /** Coordinates that the user typed into the search bar. */
  searchMarker: Coordinates | null;
}

export const useMapStore = create<MapState>(() => ({
  viewport: null,
  isFollowing: false,
  selectedWaypointId: null,
  searchMarker: null,
}));

export function setFollowing(isFollowing: boolean): void {
  useMapStore.setState({ isFollowing });
}

export function selectWaypoint(selectedWaypointId: string | null): void {
  useMapStore.setState({ selectedWaypointId });
}

export function resetMapStore(): void {
  useMapStore.setState(useMapStore.getInitialState());
}
