import type { UseQueryResult } from '@tanstack/react-query';

import type { UserList } from '../../database/schema/lists';
import type { ListSummary } from '../../types/list';
import { useServiceQuery } from '../useServiceQuery';

export function useLists(): UseQueryResult<UserList[]> {
  return useServiceQuery({ key: ['lists'], topics: ['lists'], load: (services) => services.lists.list() });
}

export function useListSummaries(): UseQueryResult<ListSummary[]> {
  return useServiceQuery({
    key: ['listSummaries'],
    topics: ['lists', 'waypoints'],
    load: (services) => services.lists.listWithCounts(),
  });
}

export function useWaypointListIds(waypointId: string): UseQueryResult<string[]> {
  return useServiceQuery({
    key: ['waypointListIds', waypointId],
    topics: ['lists', 'waypoints'],
    load: async (services) => (await services.lists.getListIdsByWaypoint([waypointId]))[waypointId] ?? [],
  });
}
