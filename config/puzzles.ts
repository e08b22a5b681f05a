/** A scan result or a formula result beyond this distance from its cache is probably not part of it. */
export const FAR_FROM_CACHE_M = 5000;

export const MAX_FORMULA_LENGTH = 240;

/** The scan lists at most this many positions, and as many formulas. */
export const MAX_SCAN_RESULT_COUNT = 500;

export const MAX_PROJECTION_DISTANCE_M = 20_000_000;
