import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/ApiError';
import { OfflineNotice } from './OfflineNotice';
import { QueryPlaceholder } from './QueryPlaceholder';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A query's loading, error and offline states. Cached data takes precedence over any error but `not_found`. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined && !hasErrorCode(query.error, 'not_found')) {
    return (
      <>
        <OfflineNotice lastSyncedAt={query.dataUpdatedAt} />
        {children(query.data)}
      </>
    );
  }
  return <QueryPlaceholder query={query} />;
}
