import type { DeviceFilter, FleetSummary } from '@tabard/contract';
import {
  listAssetStateOptions,
  listComplianceOptions,
  listLastSeenOptions,
  listModelOptions,
  listOsThresholdOptions,
  listOsVersionOptions,
  listPlatformOptions,
  listReasonOptions,
  listStatusOptions,
  listWarningOptions,
  type FilterOption,
} from './filterOptions';

export type FacetKey = Exclude<keyof DeviceFilter, 'search'>;

/** One dimension of the filter. At most one of its options is selected. */
export interface Facet {
  key: FacetKey;
  label: string;
  /** Absent when the options are a paged list of their own. */
  listOptions?: (summary: FleetSummary) => FilterOption[];
  /** The options are few enough for the filter sheet to show them all. */
  isInline?: boolean;
  /** It is used often enough to have a chip above the list. */
  hasChip?: boolean;
}

export const FACETS: Facet[] = [
  {
    key: 'compliance',
    label: 'Compliance',
    listOptions: listComplianceOptions,
    isInline: true,
    hasChip: true,
  },
  { key: 'group_id', label: 'Group', hasChip: true },
  {
    key: 'last_seen',
    label: 'Last seen',
    listOptions: listLastSeenOptions,
    isInline: true,
    hasChip: true,
  },
  {
    key: 'reason_code',
    label: 'Reason',
    listOptions: listReasonOptions,
    isInline: true,
  },
  {
    key: 'warning_code',
    label: 'Warning',
    listOptions: listWarningOptions,
    isInline: true,
  },
  { key: 'os_version', label: 'OS version', listOptions: listOsVersionOptions },
  {
    key: 'os_version_below',
    label: 'OS older than',
    listOptions: listOsThresholdOptions,
  },
  { key: 'model', label: 'Model', listOptions: listModelOptions },
  { key: 'policy_id', label: 'Policy' },
  { key: 'user_id', label: 'User' },
  {
    key: 'asset_state',
    label: 'Asset state',
    listOptions: listAssetStateOptions,
  },
  { key: 'status', label: 'Status', listOptions: listStatusOptions },
  { key: 'platform', label: 'Platform', listOptions: listPlatformOptions },
];
