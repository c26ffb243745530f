import type { Page } from '@tabard/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryStatus,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { isSessionError } from '../api/ApiError';
import { useToast } from '../context/ToastContext';
import { getErrorMessage } from '../utils/getErrorMessage';

type Cursor = string | undefined;

/** Returns the milliseconds until the next refetch, or false for none. */
export type RefetchInterval = (query: {
  state: { status: QueryStatus };
}) => number | false;

export interface PagedList<Item> {
  items: Item[];
  /** True until the first page has loaded or failed. */
  isLoading: boolean;
  /** Set only when there is nothing to show. A later failure is a toast. */
  error: Error | null;
  isLoadingMore: boolean;
  /** By the tablet's clock. 0 before the first page. */
  updatedAtMs: number;
  refresh(): Promise<void>;
  loadMore(): Promise<void>;
}

export function usePagedList<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>,
  refetchInterval?: RefetchInterval,
): PagedList<Item> {
  const { showToast } = useToast();
  const query = useInfiniteQuery<
    Page<Item>,
    Error,
    InfiniteData<Page<Item>>,
    QueryKey,
    Cursor
  >({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: page => page.next_cursor,
    refetchInterval,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );

  async function refresh(): Promise<void> {
    await query.refetch();
  }

  async function loadMore(): Promise<void> {
    if (!query.hasNextPage) {
      return;
    }
    const pageCount = query.data?.pages.length;
    let result = await query.fetchNextPage({ cancelRefetch: false });
    // During a refetch that call only joins it, and a list reports its end only once.
    if (result.isSuccess && result.data.pages.length === pageCount) {
      result = await query.fetchNextPage({ cancelRefetch: false });
    }
    if (result.isFetchNextPageError && !isSessionError(result.error)) {
      // Replaces the query client's toast, whose retry reloads only the pages already shown.
      showToast({
        message: getErrorMessage(result.error),
        tone: 'error',
        onRetry: loadMore,
      });
    }
  }

  return {
    items,
    isLoading: query.isPending,
    error: query.data ? null : query.error,
    isLoadingMore: query.isFetchingNextPage,
    updatedAtMs: query.dataUpdatedAt,
    refresh,
    loadMore,
  };
}
