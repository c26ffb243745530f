import type { EnrollmentCode } from '@tabard/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { revokeEnrollmentCode } from '../../../api/enrollmentCodes';
import { Button } from '../../../components/buttons/Button';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { Sheet } from '../../../components/overlays/Sheet';
import { RowGroup } from '../../../components/rows/RowGroup';
import { ValueRow } from '../../../components/rows/ValueRow';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { Banner } from '../../../components/status/Banner';
import { useApi } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { useNow } from '../../../hooks/useNow';
import { formatDateTime } from '../../../utils/formatTime';
import {
  CODE_STATE_BADGES,
  describeCodePolicies,
  describeCodeUses,
  formatCode,
  getExpiryLabel,
} from './describeCode';
import { QrCodeCard } from './QrCodeCard';

interface CodeSheetProps {
  code: EnrollmentCode;
  onClose: () => void;
}

export function CodeSheet({ code, onClose }: CodeSheetProps): ReactNode {
  const api = useApi();
  const nowMs = useNow();
  const { showToast } = useToast();
  const [isRevoking, setIsRevoking] = useState(false);
  const revocation = useMutation({
    mutationFn: () => revokeEnrollmentCode(api, code.code),
    onSuccess() {
      showToast({ message: 'Code revoked', tone: 'success' });
      onClose();
    },
  });
  const isActive = code.state === 'active';
  const { label, tone, icon } = CODE_STATE_BADGES[code.state];
  return (
    <Sheet
      title={isActive ? 'Enroll a tablet' : formatCode(code.code)}
      onClose={onClose}
      footer={
        isActive && (
          <Button
            label="Revoke code"
            variant="destructive"
            onPress={() => setIsRevoking(true)}
          />
        )
      }
      upperLayer={
        isRevoking && (
          <ConfirmDialog
            title={`Revoke ${formatCode(code.code)}?`}
            message="No more tablets can enroll with it. Tablets that already did stay enrolled."
            confirmLabel="Revoke"
            isDestructive
            onConfirm={revocation.mutateAsync}
            onClose={() => setIsRevoking(false)}
          />
        )
      }
    >
      <ScrollContent>
        {isActive ? (
          <QrCodeCard code={code} />
        ) : (
          <Banner
            tone={tone}
            icon={icon}
            title={label}
            message="Create a new code to enroll more tablets."
          />
        )}
        <RowGroup>
          <ValueRow label="Uses" value={describeCodeUses(code)} />
          <ValueRow
            label={getExpiryLabel(code, nowMs)}
            value={formatDateTime(code.expires_at)}
          />
          <ValueRow label="Policies" value={describeCodePolicies(code)} />
        </RowGroup>
      </ScrollContent>
    </Sheet>
  );
}
