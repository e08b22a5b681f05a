import { type Query, QueryClient } from '@tanstack/react-query';

import type { Changes, ChangeTopic } from '../services/changes';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly ChangeTopic[] };
  }
}

/** A query runs again when a write publishes one of the topics in its `meta`, and at no other time. */
export function createQueryClient(changes: Changes): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Queries read SQLite: they work offline, and a new screen reads again instead of showing old data.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  changes.subscribe((topics) => {
    const predicate = (query: Query): boolean => topics.some((topic) => query.meta?.topics.includes(topic));
    // Invalidation alone keeps a first fetch that is under way, which may have read before the write.
    void queryClient.cancelQueries({ predicate }).then(() => queryClient.invalidateQueries({ predicate }));
  });
  return queryClient;
}
