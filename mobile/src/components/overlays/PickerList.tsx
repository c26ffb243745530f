import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSearch, type Search } from '../../hooks/useSearch';
import type { PagedList } from '../../queries/usePagedList';
import { spacing } from '../../theme';
import type { Action } from '../buttons/Action';
import { SearchPill } from '../inputs/SearchPill';
import { ChoiceRow } from '../rows/ChoiceRow';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';
import { PagedItemList } from '../screen/PagedItemList';
import { NoMatchState } from '../states/NoMatchState';
import { useLocalFilter } from './useLocalFilter';

export interface PickerItem {
  id: string;
  name: string;
}

/** What a picker offers. */
export interface PickerSource<Item> {
  list: PagedList<Item>;
  searchLabel: string;
  /** The search that `list` sends to the server. Without it the picker filters by name itself. */
  serverSearch?: Search;
  getSubtitle: (item: Item) => string;
  emptyState: ReactNode;
  /** A row above the items, which creates another. `emptyState` has its own action. */
  addAction?: Action;
}

interface PickerListProps<Item> extends PickerSource<Item> {
  role: 'checkbox' | 'radio';
  selectedIds: string[];
  onPress: (item: Item) => void;
  header?: ReactNode;
}

/** The search field and rows of a picker sheet. */
export function PickerList<Item extends PickerItem>({
  list,
  searchLabel,
  serverSearch,
  getSubtitle,
  emptyState,
  addAction,
  role,
  selectedIds,
  onPress,
  header,
}: PickerListProps<Item>): ReactNode {
  const localSearch = useSearch();
  const search = serverSearch ?? localSearch;
  const filteredList = useLocalFilter(list, localSearch.term);
  return (
    <>
      <View style={styles.search}>
        <SearchPill label={searchLabel} search={search} />
      </View>
      <PagedItemList
        list={filteredList}
        getKey={item => item.id}
        header={
          <>
            {header}
            {addAction && list.items.length > 0 && (
              <RowGroup>
                <ListRow
                  icon="add"
                  title={addAction.label}
                  onPress={addAction.onPress}
                />
              </RowGroup>
            )}
          </>
        }
        emptyState={
          search.term ? (
            <NoMatchState onClear={() => search.setText('')} />
          ) : (
            emptyState
          )
        }
        renderItem={item => (
          <ChoiceRow
            role={role}
            title={item.name}
            subtitle={getSubtitle(item)}
            isChecked={selectedIds.includes(item.id)}
            onPress={() => onPress(item)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
