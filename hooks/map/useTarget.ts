import type { UseQueryResult } from '@tanstack/react-query';

import type { Waypoint } from '../../database/schema/waypoints';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';

export interface TargetControls {
  target: Waypoint | null;
  /** True until the stored target has been read. */
  isLoading: boolean;
  setTarget(waypointId: string): void;
  removeTarget(): void;
}

export function useTargetQuery(): UseQueryResult<Waypoint | null> {
  return useServiceQuery({
    key: ['target'],
    topics: ['target', 'waypoints'],
    load: (services) => services.target.get(),
  });
}

export function useTarget(): TargetControls {
  const query = useTargetQuery();
  const setTarget = useServiceMutation((services, waypointId: string) =>
    services.target.set(waypointId),
  ).mutate;
  const removeTarget = useServiceMutation((services) => services.target.remove()).mutate;
  return { target: query.data ?? null, isLoading: query.isPending, setTarget, removeTarget };
}
