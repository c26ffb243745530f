import { useState, type ReactNode } from 'react';
import type { IconAction } from '../../../components/buttons/Action';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { SplitPanes } from '../../../components/screen/SplitPanes';
import { QueryPlaceholder } from '../../../components/states/QueryPlaceholder';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { useDevice } from '../../../queries/devices';
import type { ScreenProps } from '../../../routing/routes';
import { DeviceSegments, type Segment } from './DeviceSegments';
import { DeviceActionTiles } from './header/DeviceActionTiles';
import { DeviceNotices } from './header/DeviceNotices';
import { DeviceSummary } from './header/DeviceSummary';
import { DeviceOverlay } from './overlays/DeviceOverlay';
import type { OverlayRequest } from './overlays/DeviceSectionProps';

const SIDE_COLUMN_WIDTH = 296;

export function DeviceDetailScreen({
  route,
}: ScreenProps<'DeviceDetail'>): ReactNode {
  const { hasSidebar } = useWindowLayout();
  const [overlay, setOverlay] = useState<OverlayRequest>();
  // Rotation remounts `DeviceSegments`.
  const [segment, setSegment] = useState<Segment>('overview');
  const query = useDevice(route.params.deviceId);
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
    onPress: () => setOverlay({ name: 'menu' }),
  };
  const sectionProps = { device, onOpenOverlay: setOverlay };
  const summary = (
    <>
      <DeviceSummary {...sectionProps} />
      <DeviceActionTiles {...sectionProps} />
    </>
  );
  const segments = (
    <DeviceSegments
      {...sectionProps}
      header={
        <>
          <DeviceNotices {...sectionProps} />
          {!hasSidebar && summary}
        </>
      }
      segment={segment}
      fetchedAtMs={query.dataUpdatedAt}
      onSegmentChange={setSegment}
      onRefreshDevice={query.refetch}
    />
  );
  return (
    <Screen title={device.name} actions={[menuAction]}>
      {hasSidebar ? (
        <SplitPanes
          leftWidth={SIDE_COLUMN_WIDTH}
          left={<ScrollContent>{summary}</ScrollContent>}
          right={segments}
        />
      ) : (
        segments
      )}
      <DeviceOverlay
        {...sectionProps}
        overlay={overlay}
        onClose={() => setOverlay(undefined)}
      />
    </Screen>
  );
}
