import type { DeviceDetail } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Banner } from '../../../../components/status/Banner';
import { useAppNavigation } from '../../../../routing/useAppNavigation';
import type { DeviceSectionProps } from '../overlays/DeviceSectionProps';
import { ClaimedTagCard, LostAssetCard } from './AssetDecisionCards';
import { QueuedRetirementCard } from './QueuedRetirementCard';
import { UnenrollRequestCard } from './UnenrollRequestCard';

/** What waits for an admin's decision, or changes how the rest of the screen reads. */
export function DeviceNotices(props: DeviceSectionProps): ReactNode {
  const { status, asset_state, is_retire_queued, claimed_asset_tag } =
    props.device;
  return (
    <>
      {asset_state === 'lost' && <LostAssetCard {...props} />}
      {status === 'retired' && <RetiredBanner device={props.device} />}
      {status === 'retire_requested' && !is_retire_queued && (
        <UnenrollRequestCard {...props} />
      )}
      {is_retire_queued && <QueuedRetirementCard {...props} />}
      {status !== 'retired' && claimed_asset_tag !== null && (
        <ClaimedTagCard {...props} assetTag={claimed_asset_tag} />
      )}
    </>
  );
}

function RetiredBanner({ device }: { device: DeviceDetail }): ReactNode {
  const navigation = useAppNavigation();
  const successor = device.asset_devices.find(
    ({ status }) => status !== 'retired',
  );
  return successor ? (
    <Banner
      tone="info"
      title={`This tablet is now enrolled as ${successor.name}`}
      message="This page keeps its inventory and history from before."
      onPress={() =>
        navigation.push('DeviceDetail', { deviceId: successor.id })
      }
    />
  ) : (
    <Banner
      tone="info"
      title="This tablet is no longer managed"
      message="Its inventory and history are kept."
    />
  );
}
