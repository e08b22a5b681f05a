import { useEffect } from 'react';

import { useServiceMutation } from '../useServiceMutation';
import { useServices } from '../useServices';

const ACCESS_POLL_INTERVAL_MS = 5000;

/** Android's quick settings switch location on and off with no event and without the app leaving the foreground. */
export function useLocationAccessPolling(): void {
  const { location } = useServices();
  useEffect(() => {
    const timer = setInterval(() => void location.refresh(), ACCESS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [location]);
}

export function useOpenLocationSettings(): () => void {
  return useServiceMutation((services) => services.location.openSettings()).mutate;
}
