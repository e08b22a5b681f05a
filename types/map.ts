import type { BoundingBox, Coordinates } from './geo';
import type { CacheStatus, Pin, TypeImage } from './waypoint';

/** The map is always north-up and flat, so a centre and a zoom level define the view. */
export interface MapCamera {
  center: Coordinates;
  /** At zoom 0 the world is 512 points wide. */
  zoom: number;
}

export interface ZoomRange {
  min: number;
  max: number;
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

/** A rectangle of cells in the quadkey grid of `level`. Nearby cameras share one. */
export interface MapRegion {
  /** The camera's zoom level, rounded. */
  zoom: number;
  level: number;
  firstColumn: number;
  columnCount: number;
  firstRow: number;
  rowCount: number;
}

export interface MapPin extends Coordinates {
  id: string;
  typeImage: TypeImage;
  pin: Pin;
  status: CacheStatus;
  found: boolean;
  didNotFind: boolean;
  isChild: boolean;
  isSolved: boolean;
  isHighlighted: boolean;
}

export interface MapCluster extends Coordinates {
  count: number;
  /** The grid level of cellKeys. */
  level: number;
  /** The first quadkey of each cell that holds the cluster's waypoints. */
  cellKeys: number[];
}

export interface MapMarkers {
  pins: MapPin[];
  clusters: MapCluster[];
}

export interface MapViewport {
  camera: MapCamera;
  size: MapSize;
  bounds: BoundingBox;
}
