export const MAX_KML_BYTES = 50_000_000;

/** The zoom levels from which the next, more detailed version of a shape is drawn. The last is unsimplified. */
export const DETAIL_MIN_ZOOMS = [0, 5, 8, 11, 14] as const;
/** Long lines are stored in parts, so that a viewport query reads only the parts in view. */
export const LINE_PART_POSITION_COUNT = 500;
/** The most lines and polygons, and separately the most points, that one viewport query returns. */
export const MAX_VIEWPORT_SHAPE_COUNT = 5000;
/** Of the points in one square of this size on the screen, only one is drawn. */
export const POINT_CELL_PIXELS = 8;

/** KML's own default is opaque white, which is invisible on most maps. In KML's aabbggrr notation. */
export const DEFAULT_KML_COLOUR = 'ffb0279c';
export const DEFAULT_FILL_OPACITY = 0.15;
/** Paths and contours must stay readable under a polygon. */
export const MAX_FILL_OPACITY = 0.5;
export const DEFAULT_STROKE_WIDTH = 3;
export const MAX_STROKE_WIDTH = 12;

export const AREA_DISTANCES_M = {
  metric: [100, 250, 500, 1000, 2000, 5000],
  imperial: [91.44, 228.6, 804.672, 1609.344, 3218.688, 8046.72],
} as const;
