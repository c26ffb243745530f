import type { DeviceTarget, NewMessage } from '@tabard/contract';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { countDevices } from '../../../api/devices';
import { sendMessage } from '../../../api/messages';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useApi } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import { formatCount } from '../../../utils/formatNumber';
import { generateRequestId } from '../../../utils/generateRequestId';
import { countRecipients } from './filterTarget';
import {
  buildMessageFormSchema,
  type MessageFormProps,
} from './messageFormSchema';

interface MessageForm extends MessageFormProps {
  submitForm(): Promise<void>;
  /** Open while a message to several devices awaits confirmation. */
  confirmationDialog: ReactNode;
}

interface UnconfirmedMessage {
  message: NewMessage;
  recipientCount: number;
}

export function useMessageForm(
  initialTarget: DeviceTarget,
  onSent: () => void,
): MessageForm {
  const api = useApi();
  const { showToast } = useToast();
  const [unconfirmed, setUnconfirmed] = useState<UnconfirmedMessage | null>(
    null,
  );
  const { filter = {}, excluded_device_ids } = initialTarget;
  const filterTarget = { filter, excluded_device_ids };
  const form = useSchemaForm(buildMessageFormSchema(filterTarget), {
    targetType: initialTarget.filter ? 'filter' : 'selection',
    device_ids: initialTarget.device_ids ?? [],
    title: '',
    body: '',
    priority: 'normal',
  });
  // An unchanged draft keeps its request id, so that a retry after a lost response sends once.
  const requestIdsByDraft = useRef(new Map<string, string>());
  const sending = useMutation({
    mutationFn(message: NewMessage) {
      const draft = JSON.stringify(message);
      const requestId =
        requestIdsByDraft.current.get(draft) ?? generateRequestId();
      requestIdsByDraft.current.set(draft, requestId);
      return sendMessage(api, { ...message, request_id: requestId });
    },
    onSuccess({ recipient_count }) {
      requestIdsByDraft.current.clear();
      showToast({
        message: `Sent to ${formatCount(recipient_count, 'device')}`,
        tone: 'success',
      });
      form.reset();
      onSent();
    },
  });

  const submitForm = useFormSubmit(form, async message => {
    // The count on screen can be as old as the draft.
    const recipientCount =
      message.device_ids?.length ??
      countRecipients(
        filterTarget,
        (await countDevices(api, filter)).device_count,
      );
    if (recipientCount > 1) {
      setUnconfirmed({ message, recipientCount });
    } else {
      await sending.mutateAsync(message);
    }
  });

  const confirmationDialog = unconfirmed && (
    <ConfirmDialog
      title={`Send to ${formatCount(unconfirmed.recipientCount, 'device')}?`}
      message={`Each gets '${unconfirmed.message.title}' at its next check-in. A sent message cannot be taken back.`}
      confirmLabel="Send"
      onConfirm={() => sending.mutateAsync(unconfirmed.message)}
      onClose={() => setUnconfirmed(null)}
    />
  );
  return { form, filterTarget, submitForm, confirmationDialog };
}
