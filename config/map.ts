export const MAP_ZOOM_RANGE = { min: 1, max: 20 } as const;
/** The zoom level for one waypoint, when the map was further out. */
export const STREET_ZOOM = 15;
/** The zoom level for the position of the user, when the map was further out. */
export const NEIGHBOURHOOD_ZOOM = 14;
/** Fitting a few close waypoints stops here, so that their surroundings stay in view. */
export const FIT_ZOOM_RANGE = { min: MAP_ZOOM_RANGE.min, max: 16 } as const;
export const CAMERA_ANIMATION_MS = 500;

/** A grid cell with this many waypoints becomes a cluster. */
export const MIN_CLUSTER_SIZE = 5;
export const CLUSTER_CELL_POINTS = 64;
/** The grid has its finest cells at this zoom level. From here on, a tap on a cluster lists its waypoints. */
export const MAX_CLUSTER_SPLIT_ZOOM = 18;

/** A Mapbox style that has not loaded by then is replaced by Blank, because no pin draws before it. */
export const STYLE_TIMEOUT_MS = 6000;

export const ARRIVAL_RADIUS_M = 10;
/** The arrival haptic repeats only after the user has been this far away, so GPS drift does not repeat it. */
export const DEPARTURE_RADIUS_M = 30;

/** Geometry of the images in assets/pins, in points. The pin's tip is at the bottom centre. */
export const PIN_IMAGE = { width: 48, height: 48, headRadius: 15, headHeight: 26 } as const;
export const CLUSTER_IMAGE = { radius: 21, digitWidth: 8 } as const;

/** The view until the map has a position, an import or a stored camera to show. */
export const WORLD_CAMERA = { center: { lat: 35, lon: 0 }, zoom: 1.5 } as const;
export const SEARCH_RESULT_COUNT = 4;
/** A new target is shown together with the user's position up to this distance, and alone beyond it. */
export const MAX_TARGET_FIT_DISTANCE_M = 20_000;
