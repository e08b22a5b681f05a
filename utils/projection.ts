import { Geodesic } from 'geographiclib-geodesic';

import type { Coordinates } from '../types/geo';

/**
 * The point that is distanceM from origin along the WGS 84 geodesic with the initial bearing.
 * The sphere of getDestination is off by 0.56% of the distance northwards at the equator.
 */
export function projectCoordinates(origin: Coordinates, bearing: number, distanceM: number): Coordinates {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(origin.lat, origin.lon, bearing, distanceM);
  if (lat2 === undefined || lon2 === undefined) {
    throw new Error(`Direct returned no position for bearing ${bearing} and distanceM ${distanceM}`);
  }
  return { lat: lat2, lon: lon2 };
}
