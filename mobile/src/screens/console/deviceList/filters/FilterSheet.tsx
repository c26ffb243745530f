import { useState, type ReactNode } from 'react';
import { Button } from '../../../../components/buttons/Button';
import { ButtonRow } from '../../../../components/buttons/ButtonRow';
import { Sheet } from '../../../../components/overlays/Sheet';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { ScrollContent } from '../../../../components/screen/ScrollContent';
import { QueryContent } from '../../../../components/states/QueryContent';
import { useFleetSummary } from '../../../../queries/devices';
import { formatCount } from '../../../../utils/formatNumber';
import type { Facet } from './facets';
import { FacetSheet } from './FacetSheet';
import { InlineFacet } from './InlineFacet';
import type { DeviceFilters } from './useDeviceFilters';

interface FilterSheetProps {
  filters: DeviceFilters;
  matchCount: number | undefined;
  onClose: () => void;
}

/** Every facet at once. A change applies immediately, so that the button can show its result. */
export function FilterSheet({
  filters,
  matchCount,
  onClose,
}: FilterSheetProps): ReactNode {
  const summaryQuery = useFleetSummary();
  const [openFacet, setOpenFacet] = useState<Facet | null>(null);
  const { facets, selectedOptions, setOption } = filters;
  const inlineFacets = facets.filter(facet => facet.isInline);
  const listFacets = facets.filter(facet => !facet.isInline);
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label="Clear all"
            variant="secondary"
            isDisabled={!filters.isNarrowed}
            onPress={filters.clearAll}
          />
          <Button
            label={
              matchCount === undefined
                ? 'Show devices'
                : `Show ${formatCount(matchCount, 'device')}`
            }
            onPress={onClose}
          />
        </ButtonRow>
      }
    >
      <ScrollContent>
        <QueryContent query={summaryQuery}>
          {summary =>
            inlineFacets.map(({ key, label, listOptions }) => (
              <InlineFacet
                key={key}
                label={label}
                options={listOptions?.(summary) ?? []}
                selectedOption={selectedOptions[key]}
                onChange={option => setOption(key, option)}
              />
            ))
          }
        </QueryContent>
        <RowGroup title="More">
          {listFacets.map(facet => (
            <ListRow
              key={facet.key}
              title={facet.label}
              subtitle={selectedOptions[facet.key]?.label}
              numberOfLines={1}
              onPress={() => setOpenFacet(facet)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
      {openFacet && (
        <FacetSheet
          facet={openFacet}
          filters={filters}
          onClose={() => setOpenFacet(null)}
        />
      )}
    </Sheet>
  );
}
