import type { Coordinates } from '../../../types/geo';

/** About 0.1 m. Producers round a position to different numbers of decimals. */
export const POSITION_TOLERANCE_DEGREES = 1.1e-6;

export function isSamePosition(left: Coordinates | null, right: Coordinates | null): boolean {
  if (!left || !right) return left === right;
  return (
    Math.abs(left.lat - right.lat) < POSITION_TOLERANCE_DEGREES &&
    Math.abs(left.lon - right.lon) < POSITION_TOLERANCE_DEGREES
  );
}
