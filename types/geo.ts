/** WGS 84, in decimal degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** Degrees. west is greater than east when the box crosses the antimeridian. */
export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}
