import type { Certificate } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../../../components/overlays/ConfirmDialog';
import { useToast } from '../../../../context/ToastContext';
import { useDeleteCertificate } from '../../../../queries/certificates';

interface DeleteCertificateDialogProps {
  certificate: Certificate;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteCertificateDialog({
  certificate,
  onDeleted,
  onClose,
}: DeleteCertificateDialogProps): ReactNode {
  const { showToast } = useToast();
  const deleteCertificate = useDeleteCertificate();

  async function requestDeletion(): Promise<void> {
    await deleteCertificate(certificate.id);
    showToast({ message: 'Certificate deleted', tone: 'success' });
    onDeleted();
  }

  return (
    <ConfirmDialog
      title={`Delete ${certificate.name}?`}
      message="It is deleted from the server for good. Tablets that installed it keep their copy."
      confirmLabel="Delete"
      isDestructive
      onConfirm={requestDeletion}
      onClose={onClose}
    />
  );
}
