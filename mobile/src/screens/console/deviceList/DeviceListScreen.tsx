import { useState, type ReactNode } from 'react';
import { SearchPill } from '../../../components/inputs/SearchPill';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { Screen } from '../../../components/screen/Screen';
import {
  useDeviceCount,
  useDeviceList,
  useFleetSummary,
} from '../../../queries/devices';
import type { ScreenProps } from '../../../routing/routes';
import { EmptyDeviceList } from './EmptyDeviceList';
import { FilterChips } from './filters/FilterChips';
import { UnenrollRequestChip } from './filters/UnenrollRequestChip';
import { useDeviceFilters } from './filters/useDeviceFilters';
import { ListSheet, type SheetContent } from './ListSheet';
import { ListToolbar, type DeviceSort } from './ListToolbar';
import { RetiredMatchesBanner } from './RetiredMatchesBanner';
import { DeviceRow } from './rows/DeviceRow';
import { BulkActions } from './selection/BulkActions';
import { MessageAllButton } from './selection/MessageAllButton';
import { useDeviceSelection } from './selection/useDeviceSelection';
import { SummaryCard } from './SummaryCard';
import { useHeaderProps } from './useHeaderProps';

export function DeviceListScreen({
  route,
}: ScreenProps<'DeviceList'>): ReactNode {
  const filters = useDeviceFilters(route.params?.filter);
  const { filter, search } = filters;
  const [sort, setSort] = useState<DeviceSort>('name');
  const [sheetContent, setSheetContent] = useState<SheetContent | null>(null);
  const query = { ...filter, sort };
  const selection = useDeviceSelection(filter);
  // Rows of the previous search term must not be offered for selection.
  const list = useDeviceList(query, {
    shouldKeepPreviousItems: search.term !== undefined && !selection.isActive,
  });
  const { data: matchCount, refetch: refetchCount } = useDeviceCount(filter);
  const summaryQuery = useFleetSummary();
  const summary = summaryQuery.data;
  // No action applies to a retired device.
  const hasSelectableRows =
    list.items.length > 0 && filter.status !== 'retired';
  const headerProps = useHeaderProps(
    route.params?.title,
    selection,
    hasSelectableRows,
  );

  const count = list.isComplete ? list.items.length : matchCount;
  const selectableMatches =
    hasSelectableRows && !list.isPlaceholder && count !== undefined
      ? { filter, list, count }
      : undefined;
  const isScoped = route.params !== undefined;
  const isNewOrganisation =
    summary?.total === 0 &&
    summary.by_status.retired === 0 &&
    list.items.length === 0;
  // Search results need the height above the keyboard.
  const isSummaryVisible =
    !isScoped && !list.error && search.term === undefined;
  const canMatchRetiredDevices =
    filter.status === undefined &&
    (filter.search !== undefined || filter.asset_state !== undefined);
  const emptyState = <EmptyDeviceList filters={filters} isScoped={isScoped} />;
  const listHeader = (
    <>
      {isSummaryVisible && (
        <SummaryCard query={summaryQuery} filters={filters} />
      )}
      {!isNewOrganisation && (
        <ListToolbar
          filterChips={
            <FilterChips
              filters={filters}
              isBelowSummary={isSummaryVisible}
              onOpenSheet={setSheetContent}
            >
              {summary && !isScoped && !filters.isNarrowed && (
                <UnenrollRequestChip summary={summary} filters={filters} />
              )}
            </FilterChips>
          }
          sort={sort}
          matchCount={count}
          selectableMatches={selectableMatches}
          selection={selection}
          onSortChange={setSort}
          onExport={() => setSheetContent('export')}
        />
      )}
      {canMatchRetiredDevices && list.isComplete && list.items.length > 0 && (
        <RetiredMatchesBanner filter={filter} />
      )}
    </>
  );

  return (
    <Screen
      {...headerProps}
      floatingControls={
        !isNewOrganisation && (
          <>
            <SearchPill label="Search devices" search={search} />
            {selection.isActive && <BulkActions selection={selection} />}
            {!selection.isActive && isScoped && selectableMatches && (
              <MessageAllButton
                // Remounting drops a response for the previous filter.
                key={JSON.stringify(filter)}
                matches={selectableMatches}
              />
            )}
          </>
        )
      }
    >
      <PagedItemList
        // Remounting shows the results of a search from the top, however far the list was scrolled.
        key={search.term}
        list={list}
        getKey={device => device.id}
        header={listHeader}
        renderItem={(device, index) => (
          <DeviceRow
            device={device}
            filter={filter}
            isFirst={index === 0}
            isChecked={
              selection.isActive ? selection.isSelected(device.id) : undefined
            }
            onToggle={selection.toggleDevice}
          />
        )}
        emptyState={
          canMatchRetiredDevices ? (
            <RetiredMatchesBanner filter={filter} fallback={emptyState} />
          ) : (
            emptyState
          )
        }
        onRefreshHeader={() =>
          Promise.all([refetchCount(), summaryQuery.refetch()])
        }
      />
      {sheetContent && (
        <ListSheet
          content={sheetContent}
          filters={filters}
          query={query}
          matchCount={count}
          onClose={() => setSheetContent(null)}
        />
      )}
    </Screen>
  );
}
