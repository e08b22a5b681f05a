import type { UseQueryResult } from '@tanstack/react-query';

import type { Source } from '../../database/schema/sources';
import { useServiceQuery } from '../useServiceQuery';

export function useSources(): UseQueryResult<Source[]> {
  return useServiceQuery({ key: ['sources'], topics: ['sources'], load: ({ sources }) => sources.list() });
}
