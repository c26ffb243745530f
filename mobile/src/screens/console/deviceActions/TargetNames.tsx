import type { DeviceTarget, TargetPreview } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/status/Banner';
import { useTargetPreview } from '../../../queries/devices';
import { formatCount } from '../../../utils/formatNumber';
import { formatNames } from '../../../utils/formatSelection';

interface DeviceNamesProps {
  preview: Pick<TargetPreview, 'device_names' | 'device_count'>;
}

/** "Van 1, Van 2, Van 3 and 9 more" */
export function DeviceNames({ preview }: DeviceNamesProps): ReactNode {
  return (
    preview.device_count > 0 && (
      <Banner
        tone="neutral"
        icon="tablet-portrait-outline"
        message={formatNames(preview.device_names, preview.device_count)}
      />
    )
  );
}

/** Names a selection, which can hold devices that the list no longer shows. */
export function TargetNames({ target }: { target: DeviceTarget }): ReactNode {
  const preview = useTargetPreview(target).data;
  if (!preview) {
    return null;
  }
  const retiredCount = preview.retired_devices.length;
  return (
    <>
      <DeviceNames preview={preview} />
      {retiredCount > 0 && (
        <Banner
          tone="info"
          message={`${formatCount(retiredCount, 'selected device is', 'selected devices are')} retired by now, and left out.`}
        />
      )}
    </>
  );
}
