import { ARRIVAL_RADIUS_M } from '../../config/map';
import type { Coordinates } from '../../types/geo';
import type { Position } from '../../types/location';
import { getBearing, getDistanceM } from '../../utils/geodesy';
import { usePosition } from './usePosition';

export interface Guidance extends Pick<Position, 'accuracyM'> {
  distanceM: number;
  /** Whole degrees from true north, in 0..359. */
  bearing: number;
  hasArrived: boolean;
}

/** Returns null while the position or destination is unknown. Renders the caller again on every fix. */
export function useGuidance(destination: Coordinates | null): Guidance | null {
  const position = usePosition();
  if (!position || !destination) return null;
  const distanceM = getDistanceM(position, destination);
  return {
    distanceM,
    bearing: Math.round(getBearing(position, destination)) % 360,
    accuracyM: position.accuracyM,
    hasArrived: distanceM <= ARRIVAL_RADIUS_M,
  };
}
