import { useState, type ReactNode } from 'react';
import { SearchPill } from '../../../components/inputs/SearchPill';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { Screen } from '../../../components/screen/Screen';
import type { ScreenProps } from '../../../navigation/routes';
import { useDeviceCount } from '../../../queries/useDeviceCount';
import { useDeviceList } from '../../../queries/useDeviceList';
import { useFleetSummary } from '../../../queries/useFleetSummary';
import { EmptyDeviceList } from './EmptyDeviceList';
import { FilterChips } from './filters/FilterChips';
import { useDeviceFilters } from './filters/useDeviceFilters';
import { ListSheet, type SheetContent } from './ListSheet';
import { ListToolbar, type DeviceSort } from './ListToolbar';
import { DeviceRow } from './rows/DeviceRow';
import { BulkActions } from './selection/BulkActions';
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
  const list = useDeviceList(query);
  const { data: matchCount, refetch: refetchCount } = useDeviceCount(filter);
  const summaryQuery = useFleetSummary();
  const selection = useDeviceSelection(
    filter,
    list.items.length > 0,
    matchCount,
  );
  const headerProps = useHeaderProps(route.params?.title, selection);

  const isScoped = route.params !== undefined;
  const isNewOrganisation =
    summaryQuery.data?.total === 0 &&
    summaryQuery.data.by_status.retired === 0 &&
    list.items.length === 0;
  // Search results need the room above the keyboard.
  const isSummaryVisible =
    !isScoped && !list.error && search.term === undefined;
  const listHeader = (
    <>
      {isSummaryVisible && (
        <SummaryCard query={summaryQuery} filters={filters} />
      )}
      <FilterChips filters={filters} onOpenSheet={setSheetContent} />
      <ListToolbar
        sort={sort}
        matchCount={matchCount}
        selection={selection}
        onSortChange={setSort}
        onExport={() => setSheetContent('export')}
      />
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
          </>
        )
      }
    >
      <PagedItemList
        // Remounting shows the results of a search from the top, however far the list was scrolled.
        key={search.term}
        list={list}
        getKey={device => device.id}
        header={!isNewOrganisation && listHeader}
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
        emptyState={<EmptyDeviceList filters={filters} isScoped={isScoped} />}
        onRefreshHeader={() =>
          Promise.all([refetchCount(), summaryQuery.refetch()])
        }
      />
      {sheetContent && (
        <ListSheet
          content={sheetContent}
          filters={filters}
          query={query}
          matchCount={matchCount}
          onClose={() => setSheetContent(null)}
        />
      )}
    </Screen>
  );
}
