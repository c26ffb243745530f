import type { DeviceTarget, TargetPreview } from '@tabard/contract';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { IconName } from '../../../components/icons/Icon';
import { ListRow } from '../../../components/rows/ListRow';
import { useTargetPreview } from '../../../queries/devices';
import { formatCount } from '../../../utils/formatNumber';
import { formatRecipientNames } from './describeRecipients';

interface TargetRowProps {
  target: DeviceTarget;
  icon: IconName;
  /** The title, in place of the count. */
  name?: string;
  onPress?: () => void;
  onDevicesRetired: (retiredDevices: TargetPreview['retired_devices']) => void;
}

/** Counts and names the devices that `target` covers now. */
export function TargetRow({
  target,
  icon,
  name,
  onPress,
  onDevicesRetired,
}: TargetRowProps): ReactNode {
  const { data: preview, isError } = useTargetPreview(target);
  const reportRetiredDevices = useEffectEvent(onDevicesRetired);

  useEffect(() => {
    if (preview && preview.retired_devices.length > 0) {
      reportRetiredDevices(preview.retired_devices);
    }
  }, [preview]);

  const placeholder = isError ? 'Counted when you send' : 'Counting devices…';
  const count = preview
    ? formatCount(preview.device_count, 'device')
    : placeholder;
  return (
    <ListRow
      icon={icon}
      title={name ?? count}
      subtitle={name ? count : preview && formatRecipientNames(preview)}
      onPress={onPress}
    />
  );
}
