import type { EnrollmentCode } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { Sheet } from '../../../components/overlays/Sheet';
import { RowGroup } from '../../../components/rows/RowGroup';
import { ValueRow } from '../../../components/rows/ValueRow';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { Banner } from '../../../components/status/Banner';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useSubmission } from '../../../hooks/useSubmission';
import { useRevokeEnrollmentCode } from '../../../queries/enrollmentCodes';
import { formatDateTime } from '../../../utils/formatTime';
import {
  buildSharedLink,
  describeCodeUses,
  formatEnrollmentCode,
  getCodeStateBadge,
  getExpiryLabel,
} from './describeCode';
import { QrCodeCard } from './QrCodeCard';

interface CodeSheetProps {
  code: EnrollmentCode;
  onClose: () => void;
}

export function CodeSheet({ code, onClose }: CodeSheetProps): ReactNode {
  const { shareSheet } = useServices();
  const { showToast } = useToast();
  const revokeCode = useRevokeEnrollmentCode();
  const sharing = useSubmission(() =>
    shareSheet.shareLink(buildSharedLink(code)),
  );
  const [isRevoking, setIsRevoking] = useState(false);
  const isActive = code.state === 'active';
  const { label, tone, icon } = getCodeStateBadge(code);

  async function requestRevocation(): Promise<void> {
    await revokeCode(code.code);
    showToast({ message: 'Code revoked', tone: 'success' });
    onClose();
  }

  return (
    <>
      <Sheet
        title={isActive ? 'Enroll a tablet' : formatEnrollmentCode(code)}
        onClose={onClose}
        footer={
          isActive && (
            <ButtonRow>
              <Button
                label="Revoke code"
                variant="destructive"
                onPress={() => setIsRevoking(true)}
              />
              <Button
                label="Share link"
                icon="share-outline"
                onPress={sharing.submitInput}
              />
            </ButtonRow>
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
              label={getExpiryLabel(code)}
              value={formatDateTime(code.expires_at)}
            />
            {code.group && <ValueRow label="Group" value={code.group.name} />}
            {code.policy_names.length > 0 && (
              <ValueRow label="Policies" value={code.policy_names.join(', ')} />
            )}
          </RowGroup>
        </ScrollContent>
      </Sheet>
      {isRevoking && (
        <ConfirmDialog
          title={`Revoke ${formatEnrollmentCode(code)}?`}
          message="No more tablets can enroll with it. Tablets that already did stay enrolled."
          confirmLabel="Revoke"
          isDestructive
          onConfirm={requestRevocation}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}
