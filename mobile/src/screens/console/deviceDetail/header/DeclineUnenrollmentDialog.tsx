import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { declineUnenrollment } from '../../../../api/enrollment';
import { ConfirmDialog } from '../../../../components/overlays/ConfirmDialog';
import { useApi } from '../../../../context/SessionContext';
import { useToast } from '../../../../context/ToastContext';
import type { DeviceSheetProps } from '../DeviceSectionProps';

export function DeclineUnenrollmentDialog({
  device,
  onClose,
}: DeviceSheetProps): ReactNode {
  const api = useApi();
  const { showToast } = useToast();
  const refusal = useMutation({
    mutationFn: () => declineUnenrollment(api, device.id),
    onSuccess: () =>
      showToast({ message: 'Request declined', tone: 'success' }),
  });
  return (
    <ConfirmDialog
      title="Decline the unenroll request?"
      message={`The tablet stays enrolled, and ${device.assigned_user.display_name} gets a message that says so.`}
      confirmLabel="Decline request"
      onConfirm={refusal.mutateAsync}
      onClose={onClose}
    />
  );
}
