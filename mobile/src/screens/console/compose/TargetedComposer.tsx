import type { DeviceTarget } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { DiscardGuard } from '../../../forms/DiscardGuard';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useUnguardedExit } from '../../../forms/useUnguardedExit';
import type { MessageDraft } from '../../../routing/routes';
import { MessageFields } from './MessageFields';
import { SendDialog } from './SendDialog';
import { useMessageForm } from './useMessageForm';

/** Opened from a device or a selection, to which it returns after sending. */
export function TargetedComposer(props: {
  target: DeviceTarget;
  draft?: MessageDraft;
}): ReactNode {
  const { isExiting, exitScreen } = useUnguardedExit();
  const { form, submitForm, dialogProps } = useMessageForm(props, exitScreen);
  return (
    <Screen
      title="New message"
      width="text"
      footer={
        <SubmitButton form={form} label="Send message" onPress={submitForm} />
      }
    >
      <ScrollContent>
        <MessageFields form={form} />
      </ScrollContent>
      {dialogProps && <SendDialog {...dialogProps} />}
      {!isExiting && <DiscardGuard form={form} />}
    </Screen>
  );
}
