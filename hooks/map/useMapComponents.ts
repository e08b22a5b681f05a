import type { UseQueryResult } from '@tanstack/react-query';

import type { MapComponents } from '../../platform/map';
import { useServiceQuery } from '../useServiceQuery';
import { usePlatform } from '../useServices';

/** The data is null in a build that has no map. */
export function useMapComponents(): UseQueryResult<MapComponents | null> {
  const { map } = usePlatform();
  return useServiceQuery({ key: ['mapComponents'], topics: [], load: () => map.loadComponents() });
}
