import type { ReactNode } from 'react';
import { ChoiceRow } from '../rows/ChoiceRow';
import { RowGroup } from '../rows/RowGroup';
import { PickerList, type PickerItem, type PickerSource } from './PickerList';
import { Sheet, type SheetProps } from './Sheet';

interface SingleSelectSheetProps<Item>
  extends PickerSource<Item>, Pick<SheetProps, 'title' | 'onClose'> {
  /** Null checks the `noneLabel` row, and undefined no row. */
  selectedId: string | null | undefined;
  /** Adds a first row, which selects null. */
  noneLabel?: string;
  onSelect: (item: Item | null) => void;
}

/** Closes before it calls `onSelect`, which can then open a dialog that confirms the choice. */
export function SingleSelectSheet<Item extends PickerItem>({
  title,
  selectedId,
  noneLabel,
  onSelect,
  onClose,
  ...source
}: SingleSelectSheetProps<Item>): ReactNode {
  function selectItem(item: Item | null): void {
    onClose();
    onSelect(item);
  }

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <PickerList
        {...source}
        role="radio"
        selectedIds={selectedId ? [selectedId] : []}
        onPress={selectItem}
        header={
          noneLabel !== undefined && (
            <RowGroup>
              <ChoiceRow
                role="radio"
                title={noneLabel}
                isChecked={selectedId === null}
                onPress={() => selectItem(null)}
              />
            </RowGroup>
          )
        }
      />
    </Sheet>
  );
}
