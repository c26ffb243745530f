import type { ActionItem } from '@tabard/contract';
import { useState } from 'react';
import { listOpenItems, sortInSetupOrder } from '../../../payloads/setupOrder';
import { useAppNavigation } from '../../../routing/useAppNavigation';

/** One visit to the install steps. Items that were installed before it are not counted. */
export interface Setup {
  itemCount: number;
  installedCount: number;
  /** Of the current item, from 1. It is 0 for an item that is not counted. */
  itemNumber: number;
  /** The first open item after the current one, or else one that was skipped. */
  nextItem: ActionItem | undefined;
  openItem(itemId: string): void;
}

export function useSetup(allItems: ActionItem[], currentItemId: string): Setup {
  const navigation = useAppNavigation();
  const [itemIds, setItemIds] = useState<string[]>([]);
  const newIds = listOpenItems(allItems)
    .map(({ id }) => id)
    .filter(id => !itemIds.includes(id));
  if (newIds.length > 0) {
    setItemIds([...itemIds, ...newIds]);
  }

  const items = sortInSetupOrder(allItems).filter(({ id }) =>
    itemIds.includes(id),
  );
  const itemNumber = items.findIndex(({ id }) => id === currentItemId) + 1;
  return {
    itemCount: items.length,
    installedCount: items.filter(item => item.state === 'installed').length,
    itemNumber,
    nextItem: [...items.slice(itemNumber), ...items].find(
      ({ id, state }) => state !== 'installed' && id !== currentItemId,
    ),
    openItem: actionItemId => navigation.setParams({ actionItemId }),
  };
}
