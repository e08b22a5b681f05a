import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Heading } from '../../types/location';
import { useServices } from '../useServices';

const PAUSED_HEADING: Heading = { degrees: null, hasCompass: true };

/** Runs the compass while isEnabled. The readings are not smoothed, and each renders the caller again. */
export function useHeading(isEnabled = true): Heading {
  const { location } = useServices();
  useEffect(() => (isEnabled ? location.retainHeading() : undefined), [location, isEnabled]);
  return useStore(location.store, (state) => (isEnabled ? state.heading : PAUSED_HEADING));
}
