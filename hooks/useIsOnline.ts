import { useEffect, useState } from 'react';

import { usePlatform } from './useServices';

export function useIsOnline(): boolean {
  const { connectivity } = usePlatform();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    void connectivity.isOnline().then(setIsOnline);
    return connectivity.subscribe(setIsOnline);
  }, [connectivity]);

  return isOnline;
}
