import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../../api/ApiError';
import { Wordmark } from '../../../components/brand/Wordmark';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { useSession, useSessionActions } from '../../../context/SessionContext';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { Introduction } from '../Introduction';
import { ConsentDetails } from './ConsentDetails';
import { ReplaceCodeSheet } from './ReplaceCodeSheet';

export function ConsentScreen(): ReactNode {
  const session = useSession();
  const { acceptConsent, signOut } = useSessionActions();
  const showError = useErrorToast();
  const { isWide, hasSidebar } = useWindowLayout();
  const acceptance = useMutation({
    mutationFn: acceptConsent,
    onError(error) {
      if (!hasErrorCode(error, 'invalid')) {
        showError(error, submitConsent);
      }
    },
  });
  if (session.status !== 'awaiting_consent') {
    throw new Error(
      `Expected session status awaiting_consent, got ${session.status}`,
    );
  }
  const { account, isLocationEnabled } = session;

  function submitConsent(): void {
    acceptance.mutate();
  }

  return (
    <Screen
      title="Before you enroll"
      width={hasSidebar ? 'wide' : 'text'}
      footer={
        <ButtonRow>
          <Button
            label="Decline"
            variant="secondary"
            isDisabled={acceptance.isPending}
            onPress={signOut}
          />
          <Button
            label="Accept"
            isLoading={acceptance.isPending}
            onPress={submitConsent}
          />
        </ButtonRow>
      }
    >
      <ScrollContent isCentered>
        {isWide && !hasSidebar && <Wordmark isStacked />}
        <Introduction
          title={`${account.organisation.name} will manage this tablet`}
          description={`It will be assigned to ${account.display_name}. Nothing is collected until you accept.`}
        />
        <ConsentDetails isLocationEnabled={isLocationEnabled} />
      </ScrollContent>
      {hasErrorCode(acceptance.error, 'invalid') && (
        <ReplaceCodeSheet onClose={acceptance.reset} />
      )}
    </Screen>
  );
}
