import { useEffect, useEffectEvent } from 'react';
import type { PagedList } from '../../queries/usePagedList';

/** Keeps the items whose name contains `term`. While it filters, it loads every remaining page. */
export function useLocalFilter<Item extends { name: string }>(
  list: PagedList<Item>,
  term: string | undefined,
): PagedList<Item> {
  const loadNextPage = useEffectEvent(() => list.loadMore());
  const loadedCount = list.items.length;

  useEffect(() => {
    if (term !== undefined) {
      void loadNextPage();
    }
  }, [term, loadedCount]);

  if (term === undefined) {
    return list;
  }
  return {
    ...list,
    items: list.items.filter(item =>
      item.name.toLowerCase().includes(term.toLowerCase()),
    ),
  };
}
