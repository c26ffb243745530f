import type { ReactNode } from 'react';
import { resendCommand } from '../../../../api/commands';
import { Button } from '../../../../components/buttons/Button';
import { useCommandAction } from './useCommandAction';

export function ResendCommandButton({
  commandId,
}: {
  commandId: string;
}): ReactNode {
  const { runAction, isPending } = useCommandAction(
    api => resendCommand(api, commandId),
    'Command sent again',
  );
  return (
    <Button
      label="Resend"
      variant="secondary"
      icon="refresh"
      isCompact
      isLoading={isPending}
      onPress={runAction}
    />
  );
}
