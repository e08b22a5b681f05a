import { MAX_PROJECTION_DISTANCE_M } from '../../config/puzzles';
import { METRES_PER_FOOT, METRES_PER_MILE } from '../../utils/formatting';

export const METRES_PER_UNIT = { metres: 1, kilometres: 1000, feet: METRES_PER_FOOT, miles: METRES_PER_MILE };
export type ProjectionUnit = keyof typeof METRES_PER_UNIT;

/** Accepts a decimal comma, which is what the keypad offers in much of the world. */
function parseDecimal(text: string): number | null {
  return /^(?:\d+[.,]?\d*|[.,]\d+)$/.test(text.trim()) ? Number(text.replace(',', '.')) : null;
}

/** Returns null unless text is a number in 0..360. */
export function parseBearing(text: string): number | null {
  const bearing = parseDecimal(text.replace('°', ''));
  return bearing !== null && bearing <= 360 ? bearing : null;
}

/** Returns null unless the distance is above 0 and at most MAX_PROJECTION_DISTANCE_M. */
export function parseDistanceM(text: string, unit: ProjectionUnit): number | null {
  const distanceM = (parseDecimal(text) ?? 0) * METRES_PER_UNIT[unit];
  return distanceM > 0 && distanceM <= MAX_PROJECTION_DISTANCE_M ? distanceM : null;
}
