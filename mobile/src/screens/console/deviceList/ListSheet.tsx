import type { DeviceExportQuery } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ExportSheet } from './export/ExportSheet';
import type { Facet } from './filters/facets';
import { FacetSheet } from './filters/FacetSheet';
import { FilterSheet } from './filters/FilterSheet';
import type { DeviceFilters } from './filters/useDeviceFilters';

export type SheetContent = 'filters' | 'export' | Facet;

interface ListSheetProps {
  content: SheetContent;
  filters: DeviceFilters;
  query: DeviceExportQuery;
  matchCount: number | undefined;
  onClose: () => void;
}

/** Mounted beside the list, because a sheet in its header would close when the list remounts. */
export function ListSheet({
  content,
  filters,
  query,
  matchCount,
  onClose,
}: ListSheetProps): ReactNode {
  switch (content) {
    case 'filters':
      return (
        <FilterSheet
          filters={filters}
          matchCount={matchCount}
          onClose={onClose}
        />
      );
    case 'export':
      return (
        <ExportSheet query={query} matchCount={matchCount} onClose={onClose} />
      );
    default:
      return <FacetSheet facet={content} filters={filters} onClose={onClose} />;
  }
}
