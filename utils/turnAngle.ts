import { normalizeBearing } from './geodesy';

/** The shorter turn between two bearings, in -180..180. Positive is clockwise. */
export function getTurnAngle(fromDegrees: number, toDegrees: number): number {
  return normalizeBearing(toDegrees - fromDegrees + 180) - 180;
}
