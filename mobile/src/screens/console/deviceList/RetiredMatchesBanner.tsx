import type { DeviceFilter } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/status/Banner';
import { useDeviceList } from '../../../queries/devices';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { formatCount } from '../../../utils/formatNumber';

interface RetiredMatchesBannerProps {
  filter: DeviceFilter;
  /** Shown when no retired device matches. */
  fallback?: ReactNode;
}

/** Leads to the retired devices that `filter` would match, which its list leaves out. */
export function RetiredMatchesBanner({
  filter,
  fallback,
}: RetiredMatchesBannerProps): ReactNode {
  const navigation = useAppNavigation();
  const retiredFilter: DeviceFilter = { ...filter, status: 'retired' };
  const { items, isLoading, isComplete } = useDeviceList(retiredFilter);
  const [firstDevice] = items;
  if (!firstDevice) {
    return !isLoading && fallback;
  }
  const countText = formatCount(
    items.length,
    'retired device matches',
    'retired devices match',
  );
  return (
    <Banner
      tone="info"
      icon="archive-outline"
      message={isComplete ? countText : `More than ${countText}`}
      onPress={() =>
        items.length === 1
          ? navigation.push('DeviceDetail', { deviceId: firstDevice.id })
          : navigation.push('DeviceList', {
              filter: retiredFilter,
              title: 'Retired matches',
            })
      }
    />
  );
}
