import { useStore } from 'zustand';

import type { LocationStatus } from '../../types/location';
import { useServices } from '../useServices';

export function useLocationStatus(): LocationStatus {
  return useStore(useServices().location.store, (state) => state.status);
}

/** True while the permission is denied or location services are off. */
export function useIsLocationBlocked(): boolean {
  const status = useLocationStatus();
  return status === 'denied' || status === 'servicesOff';
}
