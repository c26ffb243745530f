import type { ActionItem } from '@tabard/contract';
import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionItemRow } from '../../../components/device/ActionItemRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { ScrollToViewContext } from '../../../components/screen/ScrollContent';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { needsDownload } from '../../../payloads/useInstallation';

interface ActionGroupProps {
  title?: string;
  items: ActionItem[];
  /** Its row is highlighted and scrolled into view. */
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
  const scrollToView = useContext(ScrollToViewContext);
  const selectedRowRef = useRef<View>(null);
  const pressedIdRef = useRef<string>(null);

  useEffect(() => {
    // A pressed row is already in view, and must not move between the taps of a double tap.
    if (selectedRowRef.current && selectedId !== pressedIdRef.current) {
      scrollToView?.(selectedRowRef.current);
    }
    pressedIdRef.current = null;
  }, [scrollToView, selectedId]);

  function handleRowPress(itemId: string): void {
    pressedIdRef.current = itemId;
    onOpen(itemId);
  }

  return (
    items.length > 0 && (
      <RowGroup title={title}>
        {items.map(item => {
          const isSelected = item.id === selectedId;
          return (
            <View key={item.id} ref={isSelected ? selectedRowRef : null}>
              <ActionItemRow
                item={item}
                isSelected={isSelected}
                isDisabled={!isSelected && !isOnline && needsDownload(item)}
                onPress={() => handleRowPress(item.id)}
              />
            </View>
          );
        })}
      </RowGroup>
    )
  );
}
