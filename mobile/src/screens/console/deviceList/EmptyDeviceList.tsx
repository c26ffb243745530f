import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/states/EmptyState';
import { NoMatchState } from '../../../components/states/NoMatchState';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { EmptyFleetState } from './EmptyFleetState';
import type { DeviceFilters } from './filters/useDeviceFilters';

interface EmptyDeviceListProps {
  filters: DeviceFilters;
  isScoped: boolean;
}

export function EmptyDeviceList({
  filters,
  isScoped,
}: EmptyDeviceListProps): ReactNode {
  const navigation = useAppNavigation();
  if (filters.isNarrowed) {
    return <NoMatchState onClear={filters.clearAll} />;
  }
  if (isScoped) {
    return (
      <EmptyState
        icon="tablet-portrait-outline"
        title="No devices here"
        description="No tablet belongs in this list right now."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }
  return <EmptyFleetState />;
}
