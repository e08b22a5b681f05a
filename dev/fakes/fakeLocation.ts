import type { LocationProvider } from '../../platform/location';

export function createFakeLocation(): LocationProvider {
  return {};
}
