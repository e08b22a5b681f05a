import type { UseQueryResult } from '@tanstack/react-query';

import type { LogTemplate } from '../../database/schema/logs';
import { useServiceQuery } from '../useServiceQuery';

export function useLogTemplates(): UseQueryResult<LogTemplate[]> {
  return useServiceQuery({
    key: ['logTemplates'],
    topics: ['logTemplates'],
    load: ({ logTemplates }) => logTemplates.list(),
  });
}
