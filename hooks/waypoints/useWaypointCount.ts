import type { WaypointFilter } from '../../types/filter';
import { useServiceQuery } from '../useServiceQuery';

/** Returns undefined until the first count arrives. */
export function useWaypointCount(filter: WaypointFilter, isEnabled = true): number | undefined {
  return useServiceQuery({
    key: ['waypointCount', filter],
    topics: ['waypoints'],
    load: (services) => services.waypoints.count(filter),
    keepsPreviousData: true,
    isEnabled,
  }).data;
}
