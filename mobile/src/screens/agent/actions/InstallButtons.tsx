import type { ActionItem, AssignedPolicy } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Banner } from '../../../components/status/Banner';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Installation } from '../../../payloads/useInstallation';
import { useInstallConfirmation } from '../../../payloads/useInstallConfirmation';
import { describeRefusedConfirmation } from './describeInstallStatus';

interface InstallButtonsProps {
  item: ActionItem;
  policies: AssignedPolicy[];
  installation: Installation;
}

function getAttemptLabel(
  { state, payload }: ActionItem,
  { error, result }: Installation,
): string {
  if (
    state === 'awaiting_confirmation' ||
    state === 'failed' ||
    result === 'cancelled' ||
    error
  ) {
    return 'Try again';
  }
  return payload.platform === 'ios' ? 'Open in browser' : 'Install';
}

export function InstallButtons({
  item,
  policies,
  installation,
}: InstallButtonsProps): ReactNode {
  const isOnline = useIsOnline();
  const confirmInstallation = useInstallConfirmation(item, policies);
  const [isConfirmationRefused, setIsConfirmationRefused] = useState(false);
  const { payload } = item;
  const canConfirm = item.state === 'awaiting_confirmation';
  // These have no installer that another attempt could open.
  const isSetUpManually =
    payload.platform === 'android' &&
    (payload.type === 'passcode' || payload.type === 'mail');

  return (
    <>
      {canConfirm && isConfirmationRefused && (
        <Banner tone="danger" message={describeRefusedConfirmation(payload)} />
      )}
      <ButtonRow>
        {!(canConfirm && isSetUpManually) && (
          <Button
            label={getAttemptLabel(item, installation)}
            variant={canConfirm ? 'secondary' : 'primary'}
            isLoading={installation.isPending}
            isDisabled={!isOnline}
            onPress={() => installation.startAttempt()}
          />
        )}
        {canConfirm && (
          <Button
            label="I installed it"
            isDisabled={installation.isPending}
            onPress={async () =>
              setIsConfirmationRefused(!(await confirmInstallation()))
            }
          />
        )}
      </ButtonRow>
    </>
  );
}
