import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { PagedList } from '../../queries/usePagedList';
import { usePalette } from '../../theme';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { ErrorState } from '../states/ErrorState';
import { OfflineNotice } from '../states/OfflineNotice';
import { Skeleton } from '../states/Skeleton';
import { ItemList, type ItemListProps } from './ItemList';

interface PagedItemListProps<Item> extends Pick<
  ItemListProps<Item>,
  'getKey' | 'renderItem' | 'layout' | 'header' | 'emptyState'
> {
  list: PagedList<Item>;
  /** Refreshes what `header` shows, together with the list. */
  onRefreshHeader?: () => Promise<unknown>;
}

/** A list from the server, with its loading, error, offline and next-page states. */
export function PagedItemList<Item>({
  list,
  header,
  emptyState,
  onRefreshHeader,
  ...listProps
}: PagedItemListProps<Item>): ReactNode {
  const palette = usePalette();
  const hasLoaded = !list.isLoading && !list.error;
  const placeholder = list.error ? (
    <ErrorState message={getErrorMessage(list.error)} onRetry={refreshAll} />
  ) : (
    <Skeleton />
  );

  function refreshAll(): Promise<unknown> {
    return Promise.all([list.refreshItems(), onRefreshHeader?.()]);
  }

  return (
    <ItemList
      {...listProps}
      items={list.items}
      header={
        <>
          {hasLoaded && <OfflineNotice lastSyncedAt={list.updatedAtMs} />}
          {header}
        </>
      }
      footer={
        list.isLoadingMore && (
          <ActivityIndicator
            aria-label="Loading more"
            color={palette.text.muted}
          />
        )
      }
      emptyState={hasLoaded ? emptyState : placeholder}
      onRefresh={refreshAll}
      onEndReached={list.loadMore}
    />
  );
}
