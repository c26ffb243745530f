import type { Asset } from '@tabard/contract';
import { useCallback, useState, type ReactNode } from 'react';
import type { IconAction } from '../../../components/buttons/Action';
import { FloatingActionButton } from '../../../components/buttons/FloatingActionButton';
import { ChoiceChips } from '../../../components/inputs/ChoiceChips';
import { SearchPill } from '../../../components/inputs/SearchPill';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { Screen } from '../../../components/screen/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { NoMatchState } from '../../../components/states/NoMatchState';
import { useSearch } from '../../../hooks/useSearch';
import { useAssetList, useAssetSummary } from '../../../queries/assets';
import type { ScreenProps } from '../../../routing/routes';
import { formatNumber } from '../../../utils/formatNumber';
import { buildSelectionHeader } from '../selection/buildSelectionHeader';
import { NewAssetSheet } from './AssetForm';
import { AssetRow } from './AssetRow';
import { AssetSheet } from './AssetSheet';
import { ASSET_VIEW_NAMES, ASSET_VIEWS } from './assetViews';
import { ChangeStateButton } from './ChangeStateButton';
import { SelectAllRow } from './SelectAllRow';
import { useAssetSelection } from './useAssetSelection';

export function AssetsScreen({
  route,
  navigation,
}: ScreenProps<'Assets'>): ReactNode {
  const search = useSearch();
  const [viewName, setViewName] = useState(
    route.params?.view ?? 'never_enrolled',
  );
  const [isAdding, setIsAdding] = useState(false);
  const [openedAsset, setOpenedAsset] = useState<Asset | null>(null);
  const view = ASSET_VIEWS[viewName];
  const isSearching = search.term !== undefined;
  // A search covers the whole register, so that a tag is found whatever its state.
  const filter = isSearching ? { search: search.term } : view.filter;
  const list = useAssetList(filter);
  const { data: summary, refetch: refetchSummary } = useAssetSummary();
  const selection = useAssetSelection();
  const viewCount =
    summary && !isSearching ? view.getCount(summary) : undefined;
  const count = list.isComplete ? list.items.length : viewCount;
  const isRegisterEmpty = summary?.total === 0 && list.items.length === 0;
  const hasRows = list.items.length > 0;

  const openAsset = useCallback(
    (asset: Asset) =>
      asset.device
        ? navigation.push('DeviceDetail', { deviceId: asset.device.id })
        : setOpenedAsset(asset),
    [navigation],
  );
  const importAction: IconAction = {
    icon: 'cloud-upload-outline',
    label: 'Import a spreadsheet',
    onPress: () => navigation.push('Import', { kind: 'assets' }),
  };
  const selectAction: IconAction = {
    icon: 'checkbox-outline',
    label: 'Select assets',
    isDisabled: !hasRows,
    onPress: selection.startSelection,
  };
  const headerProps = selection.isActive
    ? buildSelectionHeader(selection.assetsById.size, selection.endSelection)
    : { title: 'Assets', actions: [selectAction, importAction] };
  const viewOptions = ASSET_VIEW_NAMES.map(name => {
    const { label, getCount } = ASSET_VIEWS[name];
    return {
      value: name,
      label: summary ? `${label} · ${formatNumber(getCount(summary))}` : label,
    };
  });

  return (
    <Screen
      {...headerProps}
      floatingControls={
        <>
          <SearchPill label="Search assets" search={search} />
          {selection.isActive ? (
            <ChangeStateButton selection={selection} />
          ) : (
            <FloatingActionButton
              label="Add asset"
              onPress={() => setIsAdding(true)}
            />
          )}
        </>
      }
    >
      <PagedItemList
        // Remounting shows the results of a search from the top.
        key={search.term}
        list={list}
        getKey={asset => asset.id}
        header={
          <>
            {!isSearching && !isRegisterEmpty && (
              <ChoiceChips
                label="Show"
                options={viewOptions}
                value={viewName}
                onChange={setViewName}
              />
            )}
            {selection.isActive && hasRows && !list.isPlaceholder && (
              <SelectAllRow
                // Remounting drops a response for the previous filter.
                key={JSON.stringify(filter)}
                matches={{ filter, list, count }}
                selection={selection}
              />
            )}
          </>
        }
        renderItem={asset => (
          <AssetRow
            asset={asset}
            isChecked={
              selection.isActive
                ? selection.assetsById.has(asset.id)
                : undefined
            }
            onOpen={openAsset}
            onToggle={selection.toggleAsset}
          />
        )}
        emptyState={
          isSearching ? (
            <NoMatchState onClear={() => search.setText('')} />
          ) : (
            <EmptyState
              icon="pricetags-outline"
              title={(isRegisterEmpty ? ASSET_VIEWS.all : view).emptyTitle}
              description="The register holds every enrolled tablet, and those that you add or import."
              action={importAction}
            />
          )
        }
        onRefreshHeader={refetchSummary}
      />
      {isAdding && <NewAssetSheet onClose={() => setIsAdding(false)} />}
      {openedAsset && (
        <AssetSheet
          // An edit or a deletion can remove the asset from the list while its sheet is open.
          asset={
            list.items.find(({ id }) => id === openedAsset.id) ?? openedAsset
          }
          onClose={() => setOpenedAsset(null)}
        />
      )}
    </Screen>
  );
}
