import { useInfiniteQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import { LOG_PAGE_SIZE } from '../../config/detail';
import type { ListingLog } from '../../database/schema/listings';
import type { Log } from '../../database/schema/logs';
import { useServiceQuery } from '../useServiceQuery';
import { useServices } from '../useServices';

export function useOwnLogs(waypointId: string): UseQueryResult<Log[]> {
  return useServiceQuery({
    key: ['ownLogs', waypointId],
    topics: ['logs'],
    load: ({ logs }) => logs.listForWaypoint(waypointId),
  });
}

export function useListingLogs(waypointId: string): UseInfiniteQueryResult<ListingLog[]> {
  const { details } = useServices();
  return useInfiniteQuery({
    queryKey: ['listingLogs', waypointId],
    queryFn: ({ pageParam }) => details.listListingLogs(waypointId, pageParam, LOG_PAGE_SIZE),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === LOG_PAGE_SIZE ? offset + LOG_PAGE_SIZE : null,
    select: ({ pages }) => pages.flat(),
    meta: { topics: ['waypoints'] },
  });
}
