import { SEARCH_RESULT_COUNT } from '../../config/map';
import { useFilterStore } from '../../contexts/filterStore';
import { useMapStore } from '../../contexts/mapStore';
import type { WaypointPage } from '../../services/waypoints/waypointPage';
import { useServiceQuery } from '../useServiceQuery';

/** The matches nearest to the user, or to the map's centre. undefined until a search has been run. */
export function useSearchResults(): WaypointPage | undefined {
  const filter = useFilterStore((state) => state.filter);
  return useServiceQuery({
    key: ['mapSearchResults', filter],
    topics: ['waypoints', 'lists'],
    load(services) {
      const origin = services.location.getPosition() ?? useMapStore.getState().viewport?.camera.center;
      return services.waypoints.getPage({ filter, sort: 'distance', origin, limit: SEARCH_RESULT_COUNT });
    },
    isEnabled: filter.search.trim() !== '',
    keepsPreviousData: true,
  }).data;
}
