import type { LineString, Point, Polygon } from 'geojson';

export type ShapeGeometry = Point | LineString | Polygon;

/** The properties of each overlay feature. Colours are rgba() strings. */
export interface ShapeStyle {
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
}

export interface ShapeCounts {
  pointCount: number;
  lineCount: number;
  polygonCount: number;
  holeCount: number;
}
