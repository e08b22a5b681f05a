import type { LocationProvider } from '../../platform/location';

export function createSimulatedLocation(): LocationProvider {
  return {};
}
