import { useState, type ReactNode } from 'react';
import { Chip } from '../../../../components/inputs/Chip';
import { ChipRow } from '../../../../components/inputs/ChipRow';
import type { Facet } from './facets';
import { FacetSheet } from './FacetSheet';
import { FilterSheet } from './FilterSheet';
import type { DeviceFilters } from './useDeviceFilters';

interface FilterChipsProps {
  filters: DeviceFilters;
  matchCount: number | undefined;
}

export function FilterChips({
  filters,
  matchCount,
}: FilterChipsProps): ReactNode {
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [openFacet, setOpenFacet] = useState<Facet | null>(null);
  const { facets, selectedOptions, setOption } = filters;
  const unsetFacets = facets.filter(({ key }) => !selectedOptions[key]);
  return (
    <>
      {/* Remounting scrolls back to the start, where a newly selected option appears. */}
      <ChipRow key={unsetFacets.length}>
        <Chip
          icon="options-outline"
          label="Filters"
          onPress={() => setIsFilterSheetOpen(true)}
        />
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
        {unsetFacets.map(facet => (
          <Chip
            key={facet.key}
            label={facet.label}
            trailingIcon="chevron-down"
            onPress={() => setOpenFacet(facet)}
          />
        ))}
      </ChipRow>
      {isFilterSheetOpen && (
        <FilterSheet
          filters={filters}
          matchCount={matchCount}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
      {openFacet && (
        <FacetSheet
          facet={openFacet}
          filters={filters}
          onClose={() => setOpenFacet(null)}
        />
      )}
    </>
  );
}
