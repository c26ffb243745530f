import type { Command } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../../components/buttons/Button';
import { ConfirmDialog } from '../../../../components/overlays/ConfirmDialog';
import { useToast } from '../../../../context/ToastContext';
import { useSubmission } from '../../../../hooks/useSubmission';
import { useCancelCommand } from '../../../../queries/commands';
import { describeCommandType } from './describeCommand';

interface CancelCommandButtonProps {
  label: string;
  command: Command;
}

export function CancelCommandButton({
  label,
  command,
}: CancelCommandButtonProps): ReactNode {
  const { showToast } = useToast();
  const cancelCommand = useCancelCommand();
  const [isConfirming, setIsConfirming] = useState(false);
  const { title } = describeCommandType(command.type);
  // A refusal is a toast, because this component unmounts once the command is no longer queued.
  const { submitInput, isPending } = useSubmission(async () => {
    await cancelCommand(command.id);
    showToast({ message: `${title} cancelled`, tone: 'success' });
  });
  return (
    <>
      <Button
        label={label}
        variant="secondary"
        isCompact
        isLoading={isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Cancel this ${title.toLowerCase()}?`}
          message="It has not reached the tablet, and will not be delivered."
          cancelLabel="Go back"
          confirmLabel="Cancel command"
          isDestructive
          onConfirm={submitInput}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
