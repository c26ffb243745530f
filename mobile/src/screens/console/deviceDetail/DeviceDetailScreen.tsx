import type { DeviceDetail } from '@tabard/contract';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { getDevice } from '../../../api/devices';
import type { IconAction } from '../../../components/buttons/Action';
import type { Option } from '../../../components/inputs/Option';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { QueryContent } from '../../../components/states/QueryContent';
import { useApi } from '../../../context/SessionContext';
import type { ScreenProps } from '../../../navigation/routes';
import { queryKeys } from '../../../queries/queryKeys';
import { useLiveInterval } from '../../../queries/useLiveInterval';
import { CommandsSegment } from './commands/CommandsSegment';
import { DeviceOverlay } from './DeviceOverlay';
import type { OverlayName } from './DeviceSectionProps';
import { DeviceHeader } from './header/DeviceHeader';
import { HistorySegment } from './history/HistorySegment';
import { InventorySegment } from './inventory/InventorySegment';
import { OverviewSegment } from './overview/OverviewSegment';

type Segment = 'overview' | 'inventory' | 'commands' | 'history';

const SEGMENT_OPTIONS: Option<Segment>[] = [
  { value: 'overview', label: 'Overview' },
  { value: 'inventory', label: 'Inventory' },
  { value: 'commands', label: 'Commands' },
  { value: 'history', label: 'History' },
];

export function DeviceDetailScreen({
  route,
}: ScreenProps<'DeviceDetail'>): ReactNode {
  const { deviceId } = route.params;
  const api = useApi();
  const [segment, setSegment] = useState<Segment>('overview');
  const [overlayName, setOverlayName] = useState<OverlayName>();
  const query = useQuery({
    queryKey: queryKeys.device(deviceId),
    queryFn: () => getDevice(api, deviceId),
    refetchInterval: useLiveInterval(),
  });
  const menuAction: IconAction = {
    icon: 'ellipsis-horizontal',
    label: 'Device actions',
    onPress: () => setOverlayName('menu'),
  };

  function renderHeader(device: DeviceDetail): ReactNode {
    return (
      <>
        <DeviceHeader device={device} onOpenOverlay={setOverlayName} />
        <SegmentedControl
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={setSegment}
        />
      </>
    );
  }

  function renderBody(): ReactNode {
    if (query.data && (segment === 'commands' || segment === 'history')) {
      const ListSegment =
        segment === 'commands' ? CommandsSegment : HistorySegment;
      return (
        <ListSegment
          device={query.data}
          header={renderHeader(query.data)}
          onRefreshHeader={query.refetch}
          onOpenOverlay={setOverlayName}
        />
      );
    }
    const CardSegment =
      segment === 'inventory' ? InventorySegment : OverviewSegment;
    return (
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query}>
          {device => (
            <>
              {renderHeader(device)}
              <CardSegment device={device} onOpenOverlay={setOverlayName} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    );
  }

  return (
    <Screen
      title={query.data?.name ?? 'Device'}
      actions={query.data && [menuAction]}
    >
      {renderBody()}
      {query.data && overlayName && (
        <DeviceOverlay
          name={overlayName}
          device={query.data}
          onOpenOverlay={setOverlayName}
          onClose={() => setOverlayName(undefined)}
        />
      )}
    </Screen>
  );
}
