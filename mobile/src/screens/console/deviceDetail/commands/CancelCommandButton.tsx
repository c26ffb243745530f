import type { Command } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { cancelCommand } from '../../../../api/commands';
import { Button } from '../../../../components/buttons/Button';
import { ConfirmDialog } from '../../../../components/overlays/ConfirmDialog';
import { COMMAND_SUMMARIES } from './describeCommand';
import { useCommandAction } from './useCommandAction';

interface CancelCommandButtonProps {
  label: string;
  command: Command;
}

export function CancelCommandButton({
  label,
  command,
}: CancelCommandButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { title } = COMMAND_SUMMARIES[command.type];
  // A refusal is a toast, because this component unmounts once the command is no longer queued.
  const { runAction, isPending } = useCommandAction(
    api => cancelCommand(api, command.id),
    `${title} cancelled`,
  );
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
          onConfirm={runAction}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
