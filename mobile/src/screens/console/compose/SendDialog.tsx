import type { TargetPreview } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { Banner } from '../../../components/status/Banner';
import { formatCount } from '../../../utils/formatNumber';
import {
  describeRetiredRecipients,
  formatRecipientNames,
} from './describeRecipients';

export interface SendDialogProps {
  /** The message's title. */
  title: string;
  recipients: TargetPreview;
  onConfirm: () => Promise<void>;
  onSuccess: () => void;
  onClose: () => void;
}

export function SendDialog({
  title,
  recipients,
  ...handlers
}: SendDialogProps): ReactNode {
  return (
    <ConfirmDialog
      {...handlers}
      title={`Send to ${formatCount(recipients.device_count, 'device')}?`}
      message={`'${title}' reaches ${formatRecipientNames(recipients)} at the next check-in. A sent message cannot be taken back.`}
      confirmLabel="Send"
    >
      {recipients.retired_devices.length > 0 && (
        <Banner
          tone="warning"
          message={describeRetiredRecipients(recipients.retired_devices)}
        />
      )}
    </ConfirmDialog>
  );
}
