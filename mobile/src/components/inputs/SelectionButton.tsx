import type { ReactNode } from 'react';
import { formatSelection } from '../../utils/formatSelection';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';

interface SelectionButtonProps {
  selectedIds: string[];
  items: { id: string; name: string }[];
  placeholder: string;
  onPress: () => void;
}

/** Names the selected items, and opens the sheet that changes them. */
export function SelectionButton({
  selectedIds,
  items,
  placeholder,
  onPress,
}: SelectionButtonProps): ReactNode {
  const title =
    selectedIds.length > 0 ? formatSelection(selectedIds, items) : placeholder;
  return (
    <RowGroup>
      <ListRow title={title} onPress={onPress} />
    </RowGroup>
  );
}
