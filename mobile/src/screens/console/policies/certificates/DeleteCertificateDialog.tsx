import type { Certificate } from '@tabard/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../../../api/ApiError';
import { deleteCertificate } from '../../../../api/certificates';
import { ConfirmDialog } from '../../../../components/overlays/ConfirmDialog';
import { useApi } from '../../../../context/SessionContext';
import { useToast } from '../../../../context/ToastContext';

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
  const api = useApi();
  const { showToast } = useToast();
  const deletion = useMutation({
    mutationFn: () => deleteCertificate(api, certificate.id),
    onSuccess() {
      showToast({ message: 'Certificate deleted', tone: 'success' });
      onDeleted();
    },
  });
  const isInUse = hasErrorCode(deletion.error, 'certificate_in_use');
  return (
    <ConfirmDialog
      title={`Delete ${certificate.name}?`}
      message={
        isInUse
          ? 'Remove it from every policy that uses it, then delete it.'
          : 'It is deleted from the server for good. Tablets that installed it keep their copy.'
      }
      confirmLabel="Delete"
      isDestructive
      isConfirmDisabled={isInUse}
      onConfirm={deletion.mutateAsync}
      onClose={onClose}
    />
  );
}
