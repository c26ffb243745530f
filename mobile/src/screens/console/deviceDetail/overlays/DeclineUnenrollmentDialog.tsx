import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../../../components/overlays/ConfirmDialog';
import { useToast } from '../../../../context/ToastContext';
import { useDeclineUnenrollment } from '../../../../queries/devices';
import type { DeviceSheetProps } from './DeviceSectionProps';

export function DeclineUnenrollmentDialog({
  device,
  onClose,
}: DeviceSheetProps): ReactNode {
  const { showToast } = useToast();
  const declineUnenrollment = useDeclineUnenrollment(device.id);

  async function declineRequest(): Promise<void> {
    await declineUnenrollment();
    showToast({ message: 'Request declined', tone: 'success' });
  }

  return (
    <ConfirmDialog
      title="Decline the unenroll request?"
      message={`The tablet stays enrolled, and ${device.assigned_user.display_name} gets a message that says so.`}
      confirmLabel="Decline request"
      onConfirm={declineRequest}
      onClose={onClose}
    />
  );
}
