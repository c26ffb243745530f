import type { Page } from '@tabard/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type QueryStatus,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { isSessionError } from '../api/ApiError';
import { useToast } from '../context/ToastContext';
import { getErrorMessage } from '../utils/getErrorMessage';

type Cursor = string | undefined;

// A refetch requests every loaded page in turn, so a long list is not refetched each time it is shown.
const MULTI_PAGE_STALE_TIME_MS = 5 * 60_000;

/** Returns the milliseconds until the next refetch, or false for none. */
export type RefetchInterval = (query: {
  state: { status: QueryStatus };
}) => number | false;

interface PagedListOptions {
  refetchInterval?: RefetchInterval;
  /** While false, the list keeps its items and defers any refetch. */
  isEnabled?: boolean;
  /** Keeps the items of the previous key on screen while a new key loads. */
  shouldKeepPreviousItems?: boolean;
}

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
  {
    refetchInterval,
    isEnabled,
    shouldKeepPreviousItems,
  }: PagedListOptions = {},
): PagedList<Item> {
  const queryClient = useQueryClient();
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
    // Scaling by the page count keeps the request rate constant.
    refetchInterval({ state }) {
      const intervalMs = refetchInterval?.({ state });
      return intervalMs && intervalMs * (state.data?.pages.length ?? 1);
    },
    enabled: isEnabled,
    placeholderData: shouldKeepPreviousItems ? keepPreviousData : undefined,
    staleTime: ({ state }) =>
      state.data && state.data.pages.length > 1 ? MULTI_PAGE_STALE_TIME_MS : 0,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );

  /** A list is pulled to refresh at its top, so later pages are dropped instead of refetched. */
  async function refresh(): Promise<void> {
    queryClient.setQueryData<InfiniteData<Page<Item>>>(
      queryKey,
      data =>
        data && {
          pages: data.pages.slice(0, 1),
          pageParams: data.pageParams.slice(0, 1),
        },
      { updatedAt: query.dataUpdatedAt },
    );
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
    // The previous key's empty result says nothing about this key.
    isLoading:
      query.isPending || (query.isPlaceholderData && items.length === 0),
    error: query.data ? null : query.error,
    isLoadingMore: query.isFetchingNextPage,
    updatedAtMs: query.dataUpdatedAt,
    refresh,
    loadMore,
  };
}
