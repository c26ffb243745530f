import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** The loading or error state of a query that has no data to show. */
export function QueryPlaceholder({
  query,
}: {
  query: UseQueryResult;
}): ReactNode {
  return query.isError ? (
    <ErrorState
      message={getErrorMessage(query.error)}
      onRetry={query.refetch}
    />
  ) : (
    <Skeleton />
  );
}
