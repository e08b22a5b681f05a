import type { ReactElement, ReactNode } from 'react';

import { getErrorMessage } from '../../services/errors';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryStateProps<T> {
  query: { data: T | undefined; error: unknown; refetch(): unknown };
  children: (data: T) => ReactNode;
}

/** Shows the loading or error state until query has data. */
export function QueryState<T>({ query, children }: QueryStateProps<T>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (query.error)
    return <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />;
  return <LoadingState />;
}
