import { useStore } from 'zustand';

import type { Position } from '../../types/location';
import { useServices } from '../useServices';

/** Renders the caller again on every fix, so use it only in components that show a position or a distance. */
export function usePosition(): Position | null {
  return useStore(useServices().location.store, (state) => state.position);
}

/** Returns a function that reads the latest fix. A fix does not render the caller again. */
export function usePositionGetter(): () => Position | null {
  return useServices().location.getPosition;
}
