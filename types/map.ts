import type { Waypoint } from '../database/schema/waypoints';
import type { BoundingBox, Coordinates } from './geo';

/** The map is always north-up and flat, so a centre and a zoom level define the view. */
export interface MapCamera {
  center: Coordinates;
  /** At zoom 0 the world is 512 points wide. */
  zoom: number;
}

/** In points. */
export interface MapSize {
  width: number;
  height: number;
}

/** The parts of the map that controls cover, in points. */
export interface MapInsets {
  top: number;
  bottom: number;
}

/** A box whose edges lie on the cluster grid of a whole zoom level. Nearby cameras share one. */
export interface MapRegion {
  bounds: BoundingBox;
  zoom: number;
  cellWidthDegrees: number;
  cellHeightDegrees: number;
}

export interface MapPin
  extends
    Coordinates,
    Pick<Waypoint, 'id' | 'kind' | 'type' | 'typeImage' | 'pin' | 'status' | 'found' | 'didNotFind'> {
  isSolved: boolean;
  isHighlighted: boolean;
}

export interface MapCluster extends Coordinates {
  count: number;
  /** The grid cells that hold the cluster's waypoints. */
  cells: BoundingBox[];
}

export interface MapMarkers {
  pins: MapPin[];
  clusters: MapCluster[];
}
