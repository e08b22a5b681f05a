import { useServiceQuery } from '../useServiceQuery';

/** undefined until it is known. */
export function useHasWaypoints(): boolean | undefined {
  return useServiceQuery({
    key: ['hasWaypoints'],
    topics: ['waypoints'],
    load: (services) => services.map.hasWaypoints(),
  }).data;
}
