import type { ActionItem } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ActionItemRow } from '../../../components/device/ActionItemRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { needsDownload } from '../../../payloads/useInstallation';

/** Of the list beside the steps, in a landscape window. */
export const LIST_PANE_WIDTH = 300;

interface ActionGroupProps {
  title?: string;
  items: ActionItem[];
  selectedId?: string;
  onOpen(itemId: string): void;
}

export function ActionGroup({
  title,
  items,
  selectedId,
  onOpen,
}: ActionGroupProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    items.length > 0 && (
      <RowGroup title={title}>
        {items.map(item => (
          <ActionItemRow
            key={item.id}
            item={item}
            isSelected={item.id === selectedId}
            isDisabled={!isOnline && needsDownload(item)}
            onPress={() => onOpen(item.id)}
          />
        ))}
      </RowGroup>
    )
  );
}
