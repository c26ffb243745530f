import type { ReactNode } from 'react';
import { Button } from '../../../../components/buttons/Button';
import { useToast } from '../../../../context/ToastContext';
import { useSubmission } from '../../../../hooks/useSubmission';
import { useResendCommand } from '../../../../queries/commands';

export function ResendCommandButton({
  commandId,
}: {
  commandId: string;
}): ReactNode {
  const { showToast } = useToast();
  const { submitInput, isPending } = useSubmission(useResendCommand(), {
    onSuccess: () =>
      showToast({ message: 'Command sent again', tone: 'success' }),
  });
  return (
    <Button
      label="Resend"
      variant="secondary"
      icon="refresh"
      isCompact
      isLoading={isPending}
      onPress={() => submitInput(commandId)}
    />
  );
}
