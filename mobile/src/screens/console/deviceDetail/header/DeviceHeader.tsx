import type { ReactNode } from 'react';
import { ActionTile } from '../../../../components/buttons/ActionTile';
import { TileRow } from '../../../../components/cards/TileRow';
import { Banner } from '../../../../components/status/Banner';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import type { DeviceSectionProps } from '../DeviceSectionProps';
import { DeviceSummary } from './DeviceSummary';
import { QueuedRetirementCard } from './QueuedRetirementCard';
import { UnenrollRequestCard } from './UnenrollRequestCard';

export function DeviceHeader({
  device,
  onOpenOverlay,
}: DeviceSectionProps): ReactNode {
  const navigation = useAppNavigation();
  if (device.status === 'retired') {
    return (
      <>
        <DeviceSummary device={device} />
        <Banner
          tone="info"
          title="This tablet is no longer managed"
          message="Its inventory and history are kept. Enroll it with a code to manage it again."
        />
      </>
    );
  }
  const hasOpenRequest =
    device.status === 'retire_requested' && !device.is_retire_queued;
  return (
    <>
      <DeviceSummary device={device} />
      {hasOpenRequest && (
        <UnenrollRequestCard device={device} onOpenOverlay={onOpenOverlay} />
      )}
      {device.is_retire_queued && (
        <QueuedRetirementCard device={device} onOpenOverlay={onOpenOverlay} />
      )}
      <TileRow minTileWidth={64}>
        <ActionTile
          icon="mail-outline"
          label="Send message"
          onPress={() =>
            navigation.push('Compose', { target: { device_ids: [device.id] } })
          }
        />
        <ActionTile
          icon="hardware-chip-outline"
          label="Request inventory"
          onPress={() => onOpenOverlay('requestInventory')}
        />
        <ActionTile
          icon="shield-checkmark-outline"
          label="Assign policy"
          onPress={() => onOpenOverlay('assignPolicies')}
        />
        <ActionTile
          icon="archive-outline"
          label="Retire device"
          isDestructive
          isDisabled={device.is_retire_queued}
          onPress={() => onOpenOverlay('retire')}
        />
      </TileRow>
    </>
  );
}
