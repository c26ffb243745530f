import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSearch, type Search } from '../../hooks/useSearch';
import type { PagedList } from '../../queries/usePagedList';
import { spacing } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { toggleId } from '../../utils/toggleId';
import { Button } from '../buttons/Button';
import { SearchPill } from '../inputs/SearchPill';
import { ChoiceRow } from '../rows/ChoiceRow';
import { PagedItemList } from '../screen/PagedItemList';
import { NoMatchState } from '../states/NoMatchState';
import { Banner } from '../status/Banner';
import { AppText } from '../text/AppText';
import { Sheet, type SheetProps } from './Sheet';
import { useConfirmation } from './useConfirmation';
import { useLocalFilter } from './useLocalFilter';

interface MultiSelectSheetProps<Item> extends Pick<
  SheetProps,
  'title' | 'onClose'
> {
  list: PagedList<Item>;
  searchLabel: string;
  /** The search that `list` sends to the server. Without it the sheet filters by name itself. */
  serverSearch?: Search;
  getSubtitle: (item: Item) => string;
  emptyState: ReactNode;
  initialIds: string[];
  confirmLabel?: string;
  /** Awaited, then the sheet closes. If it rejects, the sheet shows the error. */
  onConfirm: (selectedIds: string[]) => unknown;
}

export function MultiSelectSheet<Item extends { id: string; name: string }>({
  title,
  list,
  searchLabel,
  serverSearch,
  getSubtitle,
  emptyState,
  initialIds,
  confirmLabel = 'Done',
  onConfirm,
  onClose,
}: MultiSelectSheetProps<Item>): ReactNode {
  const localSearch = useSearch();
  const search = serverSearch ?? localSearch;
  const filteredList = useLocalFilter(list, localSearch.term);
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const { confirm, isPending, errorMessage } = useConfirmation(
    () => onConfirm(selectedIds),
    onClose,
  );
  const isChanged =
    selectedIds.length !== initialIds.length ||
    selectedIds.some(id => !initialIds.includes(id));

  function toggleItem(itemId: string): void {
    setSelectedIds(ids => toggleId(ids, itemId));
  }

  return (
    <Sheet
      title={title}
      isFullHeight
      hasUnsavedChanges={isChanged}
      onClose={onClose}
      footer={
        <>
          {errorMessage !== undefined && (
            <Banner tone="danger" message={errorMessage} />
          )}
          <View style={styles.summary}>
            <AppText color="muted" style={styles.half}>
              {formatNumber(selectedIds.length)} selected
            </AppText>
            <View style={styles.half}>
              <Button
                label={confirmLabel}
                isLoading={isPending}
                onPress={isChanged ? confirm : onClose}
              />
            </View>
          </View>
        </>
      }
    >
      <View style={styles.search}>
        <SearchPill label={searchLabel} search={search} />
      </View>
      <PagedItemList
        list={filteredList}
        getKey={item => item.id}
        emptyState={
          search.term ? (
            <NoMatchState onClear={() => search.setText('')} />
          ) : (
            emptyState
          )
        }
        renderItem={item => (
          <ChoiceRow
            role="checkbox"
            title={item.name}
            subtitle={getSubtitle(item)}
            numberOfLines={1}
            isChecked={selectedIds.includes(item.id)}
            onPress={() => toggleItem(item.id)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
  },
  half: { flex: 1 },
});
