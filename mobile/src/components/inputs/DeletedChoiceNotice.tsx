import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type { PagedList } from '../../queries/usePagedList';
import { Banner } from '../status/Banner';

interface DeletedChoiceNoticeProps {
  /** Every record that can be chosen, without a search or filter. */
  list: PagedList<{ id: string; name: string }>;
  selectedIds: string[];
  onChange: (remainingIds: string[]) => void;
}

/** Deselects each chosen record that disappears from `list`, and names it. */
export function DeletedChoiceNotice({
  list,
  selectedIds,
  onChange,
}: DeletedChoiceNoticeProps): ReactNode {
  // A record that was never listed is one just created, which the next refetch brings.
  const listedNamesRef = useRef(new Map<string, string>());
  const [deletedNames, setDeletedNames] = useState<string[]>([]);

  const deselectDeletedRecords = useEffectEvent(() => {
    const listedNames = listedNamesRef.current;
    list.items.forEach(({ id, name }) => listedNames.set(id, name));
    const missingIds = selectedIds.filter(
      id => listedNames.has(id) && !list.items.some(item => item.id === id),
    );
    if (missingIds.length === 0) {
      return;
    }
    if (list.isComplete) {
      setDeletedNames(names => [
        ...names,
        ...missingIds.map(id => `'${listedNames.get(id)}'`),
      ]);
      onChange(selectedIds.filter(id => !missingIds.includes(id)));
    } else {
      // The record may have moved to the next page.
      void list.loadMore();
    }
  });

  useEffect(() => deselectDeletedRecords(), [list.items]);

  return (
    deletedNames.length > 0 && (
      <Banner
        tone="warning"
        message={`${deletedNames.join(', ')} ${deletedNames.length === 1 ? 'was deleted, so it is' : 'were deleted, so they are'} no longer selected.`}
      />
    )
  );
}
