import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { Banner } from '../../../components/status/Banner';
import { useToast } from '../../../context/ToastContext';
import {
  useCreateCommands,
  useRetirementPreview,
} from '../../../queries/commands';
import { formatCount } from '../../../utils/formatNumber';
import { describeRetirement } from './describeOutcomes';
import type { DeviceDialogProps } from './DeviceActionProps';
import { RetirementImpact } from './RetirementImpact';
import { DeviceNames } from './TargetNames';

interface RetireDialogProps extends DeviceDialogProps {
  isInitiallyForced?: boolean;
  isInitiallyLost?: boolean;
}

function describeTiming(
  deviceCount: number,
  signedOutCount: number,
  isForced: boolean,
): string {
  const subject = deviceCount === 1 ? 'The tablet' : 'Each tablet';
  if (isForced) {
    return `${subject} loses access to the server now, and clears Tabard if it connects again.`;
  }
  if (signedOutCount === 0) {
    return `${subject} signs out and clears Tabard at its next check-in.`;
  }
  return signedOutCount === deviceCount
    ? `${subject} is signed out, so it retires now, and clears Tabard if it connects again.`
    : `${formatCount(signedOutCount, 'tablet is', 'tablets are')} signed out and will retire now. Any other signs out and clears Tabard at its next check-in.`;
}

export function RetireDialog({
  target,
  deviceCount,
  deviceName,
  isInitiallyForced = false,
  isInitiallyLost = false,
  onDone,
  onClose,
}: RetireDialogProps): ReactNode {
  const { showToast } = useToast();
  const createCommands = useCreateCommands();
  const previewQuery = useRetirementPreview(target);
  const [isImmediate, setIsImmediate] = useState(isInitiallyForced);
  const [isLost, setIsLost] = useState(isInitiallyLost);
  const isForced = isImmediate || isLost;
  const preview = previewQuery.data;
  const activeCount = preview?.device_count ?? deviceCount;
  const signedOutCount = preview?.signed_out_count ?? 0;
  const canQueueRetirement = signedOutCount < activeCount;

  async function retireDevices(): Promise<void> {
    const result = await createCommands({
      ...target,
      type: 'retire',
      force: isForced,
      ...(isLost && { is_lost: true }),
    });
    showToast({
      message: describeRetirement(result, isForced),
      tone: 'success',
    });
    onDone?.();
  }

  return (
    <ConfirmDialog
      title={`Retire ${deviceName ?? formatCount(activeCount, 'device')}?`}
      message={`${describeTiming(activeCount, signedOutCount, isForced)} Installed profiles stay on ${activeCount === 1 ? 'it' : 'them'}.`}
      confirmLabel={canQueueRetirement && !isForced ? 'Retire' : 'Retire now'}
      isDestructive
      isConfirmDisabled={preview === undefined || activeCount === 0}
      onConfirm={retireDevices}
      onClose={onClose}
    >
      {preview?.includes_own_device && (
        <Banner
          tone="danger"
          title="This includes the tablet you are using"
          message="You will be signed out."
        />
      )}
      {preview && deviceName === undefined && <DeviceNames preview={preview} />}
      <RowGroup>
        <SwitchRow
          title="Lost or stolen"
          subtitle="Retire now, and block it from enrolling again"
          isOn={isLost}
          onChange={setIsLost}
        />
        {canQueueRetirement && !isLost && (
          <SwitchRow
            title="Do not wait"
            subtitle="For a broken or erased tablet"
            isOn={isImmediate}
            onChange={setIsImmediate}
          />
        )}
      </RowGroup>
      <RetirementImpact preview={previewQuery} />
    </ConfirmDialog>
  );
}
