import type { ReactNode } from 'react';
import { Chip } from '../../../../components/inputs/Chip';
import { ChipRow } from '../../../../components/inputs/ChipRow';
import type { Facet } from './facets';
import type { DeviceFilters } from './useDeviceFilters';

interface FilterChipsProps {
  filters: DeviceFilters;
  /** The summary card then filters by compliance. */
  isBelowSummary: boolean;
  onOpenSheet: (content: 'filters' | Facet) => void;
  /** After the Filters chip. */
  children: ReactNode;
}

export function FilterChips({
  filters: { facets, selectedOptions, setOption },
  isBelowSummary,
  onOpenSheet,
  children,
}: FilterChipsProps): ReactNode {
  const unsetFacets = facets.filter(({ key }) => !selectedOptions[key]);
  const chipFacets = unsetFacets.filter(
    ({ key, hasChip }) => hasChip && !(key === 'compliance' && isBelowSummary),
  );
  return (
    // Remounting scrolls back to the start, where a newly selected option appears.
    <ChipRow key={unsetFacets.length}>
      <Chip
        icon="options-outline"
        label="Filters"
        onPress={() => onOpenSheet('filters')}
      />
      {children}
      {facets.map(({ key }) => {
        const option = selectedOptions[key];
        return (
          option && (
            <Chip
              key={key}
              role="checkbox"
              label={option.label}
              isSelected
              trailingIcon="close"
              onPress={() => setOption(key, undefined)}
            />
          )
        );
      })}
      {chipFacets.map(facet => (
        <Chip
          key={facet.key}
          label={facet.label}
          trailingIcon="chevron-down"
          onPress={() => onOpenSheet(facet)}
        />
      ))}
    </ChipRow>
  );
}
