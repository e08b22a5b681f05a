import { type InfiniteData, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import type { Waypoint } from '../../database/schema/waypoints';
import type { Services } from '../../services/startServices';
import type { PageRequest } from '../../services/waypoints/waypointPage';
import { useServices } from '../useServices';

export interface WaypointItem {
  waypoint: Waypoint;
  listIds: string[];
}

interface ItemPage {
  items: WaypointItem[];
  nextCursor: string | null;
}

export interface WaypointPages {
  data: WaypointItem[] | undefined;
  error: Error | null;
  /** True while data still holds the rows of the previous request. */
  isOutdated: boolean;
  hasNextPage: boolean;
  refetch(): void;
  loadNextPage(): void;
}

async function loadPage(services: Services, request: PageRequest): Promise<ItemPage> {
  const { waypoints, nextCursor } = await services.waypoints.getPage(request);
  const listIdsByWaypoint = await services.lists.getListIdsByWaypoint(waypoints.map(({ id }) => id));
  return {
    items: waypoints.map((waypoint) => ({ waypoint, listIds: listIdsByWaypoint[waypoint.id] ?? [] })),
    nextCursor,
  };
}

function joinPages(data: InfiniteData<ItemPage>): WaypointItem[] {
  return data.pages.flatMap((page) => page.items);
}

export function useWaypointPages(request: Omit<PageRequest, 'cursor'>): WaypointPages {
  const services = useServices();
  const query = useInfiniteQuery({
    queryKey: ['waypointPages', request],
    queryFn: ({ pageParam }) => loadPage(services, { ...request, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    placeholderData: keepPreviousData,
    meta: { topics: ['waypoints'] },
  });

  async function loadNextPage(): Promise<void> {
    // With cancelRefetch false, the call waits for a refetch that is under way, and then loads nothing itself.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    data: query.data,
    error: query.error,
    isOutdated: query.isPlaceholderData,
    hasNextPage: query.hasNextPage,
    refetch: () => void query.refetch(),
    loadNextPage: () => void (query.hasNextPage && loadNextPage()),
  };
}
