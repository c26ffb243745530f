import type { Certificate } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../../../components/overlays/ConfirmDialog';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { useToast } from '../../../../context/ToastContext';
import { useReplaceCertificate } from '../../../../queries/certificates';
import { describeCertificate, formatPolicyCount } from './describeCertificate';

interface ReplaceCertificateDialogProps {
  certificate: Certificate;
  replacement: Certificate;
  onReplaced: () => void;
  onClose: () => void;
}

export function ReplaceCertificateDialog({
  certificate,
  replacement,
  onReplaced,
  onClose,
}: ReplaceCertificateDialogProps): ReactNode {
  const { showToast } = useToast();
  const replaceCertificate = useReplaceCertificate(certificate.id);

  async function requestReplacement(): Promise<void> {
    const { policy_count } = await replaceCertificate(replacement.id);
    showToast({
      message: `Replaced in ${formatPolicyCount(policy_count).toLowerCase()}`,
      tone: 'success',
    });
    onReplaced();
  }

  return (
    <ConfirmDialog
      title={`Replace ${certificate.name}?`}
      message="Every policy that uses it gets this one instead. Employees install only what contains it."
      confirmLabel="Replace"
      onConfirm={requestReplacement}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          title={replacement.name}
          subtitle={describeCertificate(replacement)}
          isEmphasized
        />
      </RowGroup>
    </ConfirmDialog>
  );
}
