import type { UseQueryResult } from '@tanstack/react-query';

import type { StoredFile } from '../../services/files';
import { useServiceQuery } from '../useServiceQuery';

export const FILES_QUERY_KEY = ['files', 'list'];

export function useFiles(): UseQueryResult<StoredFile[]> {
  return useServiceQuery({
    key: FILES_QUERY_KEY,
    topics: ['files'],
    load: (services) => services.files.list(),
  });
}
