import { DEVICE_STATUS_LABELS, type Device } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { ValueRow } from '../../../components/rows/ValueRow';
import { useSignedInSession } from '../../../context/SessionContext';
import { useAgentActions } from '../../../hooks/agentHooks';
import { useRequestUnenrollment } from '../../../queries/account';
import { formatDate } from '../../../utils/formatTime';

export function EnrollmentGroup({ device }: { device: Device }): ReactNode {
  const requestUnenrollment = useRequestUnenrollment();
  const { account } = useSignedInSession();
  const { checkIn } = useAgentActions();
  const [isConfirming, setIsConfirming] = useState(false);

  async function sendRequest(): Promise<void> {
    await requestUnenrollment();
    await checkIn();
  }

  return (
    <>
      <RowGroup title="Enrollment">
        <ValueRow label="Assigned to" value={account.display_name} />
        <ValueRow label="Enrolled" value={formatDate(device.enrolled_at)} />
        {device.asset_tag !== null && (
          <ValueRow label="Asset tag" value={device.asset_tag} />
        )}
        {device.status === 'retire_requested' ? (
          <ListRow
            icon="hourglass-outline"
            iconTone="warning"
            title={DEVICE_STATUS_LABELS.retire_requested}
            subtitle="This tablet stays managed until your IT administrator approves."
          />
        ) : (
          <ListRow
            icon="exit-outline"
            title="Unenroll"
            isDestructive
            hasChevron={false}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Ask to unenroll this tablet?"
          message="If your IT administrator approves, Tabard signs out and removes its company data. Installed profiles stay on the tablet."
          confirmLabel="Send request"
          isDestructive
          onConfirm={sendRequest}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
