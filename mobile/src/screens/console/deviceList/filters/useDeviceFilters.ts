import type { DeviceFilter } from '@tabard/contract';
import { useMemo, useState } from 'react';
import { useSearch, type Search } from '../../../../hooks/useSearch';
import { FACETS, type Facet, type FacetKey } from './facets';
import type { FilterOption } from './filterOptions';

type SelectedOptions = Partial<Record<FacetKey, FilterOption>>;

/** Each of these sets the filter's platform, so at most one of them applies. */
const PLATFORM_FACET_KEYS: FacetKey[] = [
  'platform',
  'os_version',
  'os_version_below',
];

export interface DeviceFilters {
  /** The scope, the selected options and the search term together. */
  filter: DeviceFilter;
  search: Search;
  /** The facets that the scope leaves open. */
  facets: Facet[];
  selectedOptions: SelectedOptions;
  /** The admin has selected an option or typed a search term. */
  isNarrowed: boolean;
  setOption(key: FacetKey, option: FilterOption | undefined): void;
  clearAll(): void;
}

/** `scope` is the fixed filter that a pushed list was opened with. */
export function useDeviceFilters(
  scope: DeviceFilter | undefined,
): DeviceFilters {
  const search = useSearch();
  const [selectedOptions, setSelectedOptions] = useState<SelectedOptions>({});
  const filter = useMemo(
    () =>
      FACETS.reduce<DeviceFilter>(
        (mergedFilter, { key }) => ({
          ...mergedFilter,
          ...selectedOptions[key]?.filter,
        }),
        { ...scope, search: search.term },
      ),
    [scope, search.term, selectedOptions],
  );

  function setOption(key: FacetKey, option: FilterOption | undefined): void {
    const replacedKeys = option?.filter.platform ? PLATFORM_FACET_KEYS : [];
    setSelectedOptions(options => ({
      ...options,
      ...Object.fromEntries(
        replacedKeys.map(replacedKey => [replacedKey, undefined]),
      ),
      [key]: option,
    }));
  }

  function clearAll(): void {
    setSelectedOptions({});
    search.setText('');
  }

  return {
    filter,
    search,
    facets: FACETS.filter(
      ({ key }) =>
        scope?.[PLATFORM_FACET_KEYS.includes(key) ? 'platform' : key] ===
        undefined,
    ),
    selectedOptions,
    isNarrowed:
      search.term !== undefined ||
      FACETS.some(({ key }) => selectedOptions[key]),
    setOption,
    clearAll,
  };
}
