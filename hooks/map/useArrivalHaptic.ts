import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';

import { ARRIVAL_RADIUS_M, DEPARTURE_RADIUS_M } from '../../config/map';
import { getDistanceM } from '../../utils/geodesy';
import { useServices } from '../useServices';
import { useTarget } from './useTarget';

/** Vibrates when the user comes within ARRIVAL_RADIUS_M of the target, on whichever screen is on top. */
export function useArrivalHaptic(): void {
  const { location } = useServices();
  const { target } = useTarget();
  const lat = target?.displayLat ?? null;
  const lon = target?.displayLon ?? null;

  useEffect(() => {
    if (lat === null || lon === null) return;
    let hasArrived = false;
    return location.store.subscribe(({ position }) => {
      if (!position) return;
      const distanceM = getDistanceM(position, { lat, lon });
      if (distanceM > DEPARTURE_RADIUS_M) hasArrived = false;
      if (distanceM > ARRIVAL_RADIUS_M || hasArrived) return;
      hasArrived = true;
      void notificationAsync(NotificationFeedbackType.Success);
    });
  }, [location, lat, lon]);
}
