import type { DeviceTarget } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { DiscardGuard } from '../../../forms/DiscardGuard';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useUnguardedExit } from '../../../forms/useUnguardedExit';
import { MessageFields } from './MessageFields';
import { useMessageForm } from './useMessageForm';

/** Opened from a device or a selection, to which it returns after sending. */
export function TargetedComposer({
  target,
}: {
  target: DeviceTarget;
}): ReactNode {
  const { isExiting, exitScreen } = useUnguardedExit();
  const { form, filterTarget, submitForm, confirmationDialog } = useMessageForm(
    target,
    exitScreen,
  );
  return (
    <Screen
      title="New message"
      width="text"
      footer={
        <SubmitButton form={form} label="Send message" onPress={submitForm} />
      }
    >
      <ScrollContent>
        <MessageFields form={form} filterTarget={filterTarget} />
      </ScrollContent>
      {confirmationDialog}
      {!isExiting && <DiscardGuard form={form} />}
    </Screen>
  );
}
