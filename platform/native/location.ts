import type { LocationProvider } from '../location';

export function createNativeLocation(): LocationProvider {
  return {};
}
