import { assetTagSchema } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { hasErrorCode } from '../../../api/ApiError';
import { Wordmark } from '../../../components/brand/Wordmark';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { Banner } from '../../../components/status/Banner';
import { useSession, useSessionActions } from '../../../context/SessionContext';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { Introduction } from '../Introduction';
import { ResetAppButton } from '../ResetAppButton';
import { AssetTagField } from './AssetTagField';
import { ConsentDetails } from './ConsentDetails';
import { ReplaceCodeSheet } from './ReplaceCodeSheet';
import { useConsentExit } from './useConsentExit';

const consentFormSchema = z.object({ asset_tag: assetTagSchema });

export function ConsentScreen(): ReactNode {
  const session = useSession();
  if (session.status !== 'awaiting_consent') {
    throw new Error(
      `Expected session status awaiting_consent, got ${session.status}`,
    );
  }
  const { account, isLocationEnabled, hasConsoleAccess } = session;
  const { acceptConsent } = useSessionActions();
  const { isWide, hasSidebar } = useWindowLayout();
  const [isCodeInvalid, setIsCodeInvalid] = useState(false);
  const form = useSchemaForm(consentFormSchema, { asset_tag: '' });
  const { errors, isSubmitting } = form.formState;
  const consentExit = useConsentExit({
    hasConsoleAccess,
    isBlocked: isSubmitting,
  });
  const submitForm = useFormSubmit(form, async ({ asset_tag }) => {
    try {
      await acceptConsent(asset_tag || null);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid')) {
        throw error;
      }
      setIsCodeInvalid(true);
    }
  });

  return (
    <Screen
      title="Before you enroll"
      width={hasSidebar ? 'wide' : 'text'}
      leadingAction={consentExit.backAction}
      footer={
        <>
          {errors.root && (
            <Banner tone="danger" message={errors.root.message} />
          )}
          {consentExit.isOutcomeUnknown && (
            <Banner
              tone="warning"
              title="This tablet may already be enrolled"
              message="You accepted, but no answer came. Tabard has to reach the server to find out."
            />
          )}
          {consentExit.isOutcomeUnknown && <ResetAppButton />}
          <ButtonRow>
            <Button
              label="Decline"
              variant="secondary"
              isDisabled={isSubmitting}
              isLoading={consentExit.isPending}
              onPress={consentExit.declineConsent}
            />
            <Button
              label="Accept"
              isDisabled={consentExit.isPending}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </ButtonRow>
        </>
      }
    >
      <ScrollContent isCentered>
        {isWide && !hasSidebar && <Wordmark isStacked />}
        <Introduction
          title={`${account.organisation.name} will manage this tablet`}
          description={`It will be assigned to ${account.display_name}. Nothing is collected until you accept.`}
        />
        <ConsentDetails
          isLocationEnabled={isLocationEnabled}
          assetTagField={<AssetTagField form={form} />}
        />
      </ScrollContent>
      {isCodeInvalid && (
        <ReplaceCodeSheet onClose={() => setIsCodeInvalid(false)} />
      )}
    </Screen>
  );
}
