import { useIsFocused } from '@react-navigation/native';
import type { Page } from '@tabard/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { isSessionError } from '../api/ApiError';
import { useToast } from '../context/ToastContext';
import { getErrorMessage } from '../utils/getErrorMessage';
import { getLiveIntervalMs, LIVE_INTERVAL_MS } from './useLiveQuery';

type Cursor = string | undefined;

interface PagedListOptions {
  /** While false, the list keeps its items and defers any refetch. */
  isEnabled?: boolean;
  /** Keeps the items of the previous key on screen while a new key loads. */
  shouldKeepPreviousItems?: boolean;
}

export interface PagedList<Item, PageExtras = unknown> {
  items: Item[];
  /** For what a response carries beside its items, such as a count. */
  firstPage: PageExtras | undefined;
  /** `items` are those of the previous key. */
  isPlaceholder: boolean;
  /** `items` hold every page of this key. */
  isComplete: boolean;
  /** True until the first page has loaded or failed. */
  isLoading: boolean;
  /** Set only when there is nothing to show. A later failure is a toast. */
  error: Error | null;
  isLoadingMore: boolean;
  /** By the tablet's clock. 0 before the first page. */
  updatedAtMs: number;
  refreshItems(): Promise<void>;
  loadMore(): Promise<void>;
}

/** A list that follows the freshness rule of `useLiveQuery`. */
export function usePagedList<Item, PageExtras = unknown>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor) => Promise<Page<Item> & PageExtras>,
  { isEnabled = true, shouldKeepPreviousItems }: PagedListOptions = {},
): PagedList<Item, PageExtras> {
  const isFocused = useIsFocused();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const query = useInfiniteQuery<
    Page<Item> & PageExtras,
    Error,
    InfiniteData<Page<Item> & PageExtras>,
    QueryKey,
    Cursor
  >({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: page => page.next_cursor,
    enabled: isEnabled && isFocused,
    // A refetch requests every loaded page in turn. Scaling by their count keeps the request rate constant.
    refetchInterval: ({ state }) =>
      getLiveIntervalMs({ state }) * (state.data?.pages.length ?? 1),
    staleTime: ({ state }) =>
      LIVE_INTERVAL_MS * ((state.data?.pages.length ?? 1) - 1),
    placeholderData: shouldKeepPreviousItems ? keepPreviousData : undefined,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );

  /** A list is pulled to refresh at its top, so later pages are dropped instead of refetched. */
  async function refreshItems(): Promise<void> {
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
    firstPage: query.data?.pages[0],
    isPlaceholder: query.isPlaceholderData,
    isComplete:
      query.data !== undefined &&
      !query.isPlaceholderData &&
      !query.hasNextPage,
    // The previous key's empty result says nothing about this key.
    isLoading:
      query.isPending || (query.isPlaceholderData && items.length === 0),
    error: query.data ? null : query.error,
    isLoadingMore: query.isFetchingNextPage,
    updatedAtMs: query.dataUpdatedAt,
    refreshItems,
    loadMore,
  };
}
