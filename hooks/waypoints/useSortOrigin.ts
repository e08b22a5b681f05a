import { useEffect, useState } from 'react';

import type { Coordinates } from '../../types/geo';
import { useServices } from '../useServices';

interface SortOrigin {
  origin: Coordinates | null;
  /** Moves origin to the latest fix. */
  updateOrigin(): void;
  /** Call when the user touches the rows. After that, not even the first fix moves origin. */
  lockOrigin(): void;
}

/** The position that the list is sorted from. It does not follow the user, so that rows keep their order. */
export function useSortOrigin(): SortOrigin {
  const { location } = useServices();
  const [origin, setOrigin] = useState<Coordinates | null>(() => location.getPosition());
  const [isLocked, setIsLocked] = useState(false);
  const isWaitingForFix = !origin && !isLocked;

  useEffect(() => {
    if (!isWaitingForFix) return;
    return location.store.subscribe(({ position }) => setOrigin(position));
  }, [location, isWaitingForFix]);

  return {
    origin,
    updateOrigin: () => setOrigin(location.getPosition() ?? origin),
    lockOrigin: () => setIsLocked(true),
  };
}
