import type { ActionItem } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { useServices } from '../../../context/ServicesContext';
import { useAgentActions } from '../../../hooks/agentHooks';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { hasManualSettings } from '../../../payloads/manualSettings';
import type { Installation } from '../../../payloads/useInstallation';

interface InstallButtonsProps {
  item: ActionItem;
  installation: Installation;
}

export function InstallButtons({
  item,
  installation,
}: InstallButtonsProps): ReactNode {
  const { haptics } = useServices();
  const { setActionState } = useAgentActions();
  const isOnline = useIsOnline();
  const canConfirm = item.state === 'awaiting_confirmation';
  const isFirstAttempt = item.state === 'pending' && !installation.isError;
  // These have no installer that another attempt could open.
  const isSetUpManually =
    hasManualSettings(item) ||
    (item.payload.platform === 'android' && item.payload.type === 'passcode');

  async function confirmInstallation(): Promise<void> {
    await setActionState(item.id, { state: 'installed', confirmed_by: 'user' });
    haptics.triggerFeedback('success');
  }

  return (
    <ButtonRow>
      {!(canConfirm && isSetUpManually) && (
        <Button
          label={isFirstAttempt ? 'Install' : 'Try again'}
          variant={canConfirm ? 'secondary' : 'primary'}
          isLoading={installation.isPending}
          isDisabled={!isOnline}
          onPress={() => installation.mutate(null)}
        />
      )}
      {canConfirm && (
        <Button
          label="I installed it"
          isDisabled={installation.isPending}
          onPress={confirmInstallation}
        />
      )}
    </ButtonRow>
  );
}
