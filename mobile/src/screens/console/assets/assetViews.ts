import {
  ASSET_STATE_LABELS,
  WARRANTY_WARNING_DAYS,
  type AssetFilter,
  type AssetState,
  type AssetSummary,
} from '@tabard/contract';
import type { TabStackParamList } from '../../../routing/routes';

export type AssetViewName = NonNullable<TabStackParamList['Assets']>['view'];

/** One of the lists that the Assets screen offers. */
interface AssetView {
  label: string;
  filter: AssetFilter;
  emptyTitle: string;
  getCount(summary: AssetSummary): number;
}

function buildStateView(state: AssetState): AssetView {
  const label = ASSET_STATE_LABELS[state];
  return {
    label,
    filter: { asset_state: state },
    emptyTitle: `No tablet is ${label.toLowerCase()}`,
    getCount: summary => summary.by_state[state],
  };
}

export const ASSET_VIEWS: Record<AssetViewName, AssetView> = {
  never_enrolled: {
    label: 'Never enrolled',
    filter: { is_enrolled: false },
    emptyTitle: 'No tablet is waiting to enroll',
    getCount: summary => summary.never_enrolled,
  },
  lost: buildStateView('lost'),
  in_repair: buildStateView('in_repair'),
  in_stock: buildStateView('in_stock'),
  warranty_expiring: {
    label: 'Warranty ending',
    filter: { is_warranty_expiring: true },
    emptyTitle: `No warranty ends within ${WARRANTY_WARNING_DAYS} days`,
    getCount: summary => summary.warranty_expiring,
  },
  all: {
    label: 'All',
    filter: {},
    emptyTitle: 'No assets yet',
    getCount: summary => summary.total,
  },
};

export const ASSET_VIEW_NAMES = Object.keys(ASSET_VIEWS) as AssetViewName[];
