import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { getDevice } from '../../../api/devices';
import type { IconAction } from '../../../components/buttons/Action';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { QueryPlaceholder } from '../../../components/states/QueryPlaceholder';
import { useApi } from '../../../context/SessionContext';
import type { ScreenProps } from '../../../navigation/routes';
import { queryKeys } from '../../../queries/queryKeys';
import { useLiveInterval } from '../../../queries/useLiveInterval';
import { DeviceOverlay } from './DeviceOverlay';
import type { OverlayName } from './DeviceSectionProps';
import { DeviceSegments } from './DeviceSegments';

export function DeviceDetailScreen({
  route,
}: ScreenProps<'DeviceDetail'>): ReactNode {
  const { deviceId } = route.params;
  const api = useApi();
  const [overlayName, setOverlayName] = useState<OverlayName>();
  const query = useQuery({
    queryKey: queryKeys.device(deviceId),
    queryFn: () => getDevice(api, deviceId),
    refetchInterval: useLiveInterval(),
  });
  const device = query.data;

  if (!device) {
    return (
      <Screen title="Device">
        <ScrollContent onRefresh={query.refetch}>
          <QueryPlaceholder query={query} />
        </ScrollContent>
      </Screen>
    );
  }

  const menuAction: IconAction = {
    icon: 'ellipsis-horizontal',
    label: 'Device actions',
    onPress: () => setOverlayName('menu'),
  };
  return (
    <Screen title={device.name} actions={[menuAction]}>
      <DeviceSegments
        device={device}
        fetchedAtMs={query.dataUpdatedAt}
        onRefreshDevice={query.refetch}
        onOpenOverlay={setOverlayName}
      />
      {overlayName && (
        <DeviceOverlay
          name={overlayName}
          device={device}
          onOpenOverlay={setOverlayName}
          onClose={() => setOverlayName(undefined)}
        />
      )}
    </Screen>
  );
}
