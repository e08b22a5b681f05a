import type { Services } from '../services/startServices';
import { EMPTY_FILTER } from '../types/filter';
import { useServiceQuery } from './useServiceQuery';

export interface MenuCounts {
  waypointCount: number;
  foundCount: number;
  pendingLogCount: number;
  fileCount: number;
  connectedSourceCount: number;
}

async function loadMenuCounts(services: Services): Promise<MenuCounts> {
  return {
    waypointCount: await services.waypoints.count(EMPTY_FILTER),
    foundCount: await services.waypoints.count({ ...EMPTY_FILTER, found: true }),
    pendingLogCount: await services.logs.countPending(),
    fileCount: (await services.files.list()).length,
    connectedSourceCount: (await services.sources.list()).filter(({ status }) => status === 'connected')
      .length,
  };
}

export function useMenuCounts(): MenuCounts | undefined {
  return useServiceQuery({
    key: ['menuCounts'],
    topics: ['waypoints', 'lists', 'logs', 'files', 'sources'],
    load: loadMenuCounts,
  }).data;
}

export function useRunningJobCount(): number {
  const { data } = useServiceQuery({
    key: ['runningJobCount'],
    topics: ['jobs'],
    load: async (services) => (await services.jobs.list()).filter(({ state }) => state === 'running').length,
  });
  return data ?? 0;
}
