import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ChangeTopic } from '../services/changes';
import type { Services } from '../services/startServices';
import { useServices } from './useServices';

interface ServiceQueryOptions<T> {
  /** Names the query and holds every input of load. */
  key: QueryKey;
  /** The changes after which load runs again. */
  topics: readonly ChangeTopic[];
  /** Returns null, never undefined, for a missing value. */
  load: (services: Services) => Promise<T>;
  isEnabled?: boolean;
  /** Keeps the previous key's data on screen until the new data arrives. */
  keepsPreviousData?: boolean;
}

export function useServiceQuery<T>({
  key,
  topics,
  load,
  isEnabled,
  keepsPreviousData,
}: ServiceQueryOptions<T>): UseQueryResult<T> {
  const services = useServices();
  return useQuery({
    queryKey: key,
    queryFn: () => load(services),
    meta: { topics },
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
