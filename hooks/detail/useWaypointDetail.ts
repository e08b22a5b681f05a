import type { UseQueryResult } from '@tanstack/react-query';

import type { WaypointDetail } from '../../services/detail/detailService';
import { useServiceQuery } from '../useServiceQuery';

/** The data is null when waypointId is absent or names no waypoint. */
export function useWaypointDetail(
  waypointId: string | null | undefined,
): UseQueryResult<WaypointDetail | null> {
  return useServiceQuery({
    key: ['waypointDetail', waypointId],
    topics: ['waypoints', 'lists', 'notes'],
    load: async (services) => (waypointId ? services.details.get(waypointId) : null),
  });
}
