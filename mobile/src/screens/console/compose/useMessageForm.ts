import type { DeviceTarget, NewMessage, TargetPreview } from '@tabard/contract';
import { useState } from 'react';
import { hasErrorCode } from '../../../api/ApiError';
import { useToast } from '../../../context/ToastContext';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import { useFetchRecipients, useSendMessage } from '../../../queries/messages';
import type { MessageDraft } from '../../../routing/routes';
import { formatCount } from '../../../utils/formatNumber';
import { UserFacingError } from '../../../utils/getErrorMessage';
import { messageFormSchema, type MessageFormProps } from './messageFormSchema';
import type { SendDialogProps } from './SendDialog';

interface MessageForm extends MessageFormProps {
  submitForm(): Promise<void>;
  /** Set while a message awaits confirmation. */
  dialogProps: SendDialogProps | null;
}

interface ResolvedMessage {
  message: NewMessage;
  recipients: TargetPreview;
}

export function useMessageForm(
  { target, draft }: { target: DeviceTarget; draft?: MessageDraft },
  onSent: () => void,
): MessageForm {
  const { showToast } = useToast();
  const fetchRecipients = useFetchRecipients();
  const sendMessage = useSendMessage();
  const [pendingMessage, setPendingMessage] = useState<ResolvedMessage | null>(
    null,
  );
  const form = useSchemaForm(messageFormSchema, {
    targetType: target.filter ? 'filter' : 'selection',
    device_ids: target.device_ids ?? [],
    groupId: null,
    filterTarget: {
      filter: target.filter ?? {},
      excluded_device_ids: target.excluded_device_ids,
    },
    title: draft?.title ?? '',
    body: draft?.body ?? '',
    priority: 'normal',
  });

  async function resolveRecipients(
    message: NewMessage,
  ): Promise<ResolvedMessage> {
    const { device_ids, filter, excluded_device_ids } = message;
    const recipients = await fetchRecipients({
      device_ids,
      filter,
      excluded_device_ids,
    });
    if (recipients.device_count === 0) {
      throw new UserFacingError('No enrolled device is among the recipients.');
    }
    return { message, recipients };
  }

  async function sendToRecipients({
    message,
    recipients,
  }: ResolvedMessage): Promise<void> {
    const { recipient_count } = await sendMessage({
      ...message,
      expected_device_count: recipients.device_count,
    });
    showToast({
      message: `Sent to ${formatCount(recipient_count, 'device')}`,
      tone: 'success',
    });
  }

  /** Resolves to the message when it needs confirmation, and to null once it is sent. */
  async function sendUnlessConfirmationIsNeeded(
    message: NewMessage,
  ): Promise<ResolvedMessage | null> {
    const resolvedMessage = await resolveRecipients(message);
    const { device_count, retired_devices } = resolvedMessage.recipients;
    if (device_count > 1 || retired_devices.length > 0) {
      return resolvedMessage;
    }
    await sendToRecipients(resolvedMessage);
    return null;
  }

  async function sendConfirmedMessage(
    resolvedMessage: ResolvedMessage,
  ): Promise<void> {
    try {
      await sendToRecipients(resolvedMessage);
    } catch (error) {
      if (hasErrorCode(error, 'target_changed')) {
        setPendingMessage(await resolveRecipients(resolvedMessage.message));
      }
      throw error;
    }
  }

  function finishSending(): void {
    setPendingMessage(null);
    form.reset();
    onSent();
  }

  const submitForm = useFormSubmit(
    form,
    sendUnlessConfirmationIsNeeded,
    resolvedMessage =>
      resolvedMessage ? setPendingMessage(resolvedMessage) : finishSending(),
  );

  const dialogProps = pendingMessage && {
    title: pendingMessage.message.title,
    recipients: pendingMessage.recipients,
    onConfirm: () => sendConfirmedMessage(pendingMessage),
    onSuccess: finishSending,
    onClose: () => setPendingMessage(null),
  };
  return { form, submitForm, dialogProps };
}
