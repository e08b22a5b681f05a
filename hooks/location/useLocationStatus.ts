import { useStore } from 'zustand';

import type { LocationStatus } from '../../types/location';
import { useServices } from '../useServices';

export function useLocationStatus(): LocationStatus {
  return useStore(useServices().location.store, (state) => state.status);
}
