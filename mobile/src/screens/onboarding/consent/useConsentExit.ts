import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { IconAction } from '../../../components/buttons/Action';
import { useSessionActions } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { useSubmission } from '../../../hooks/useSubmission';

interface ConsentExitOptions {
  hasConsoleAccess: boolean;
  /** An Accept is in flight. */
  isBlocked: boolean;
}

interface ConsentExit {
  declineConsent(): void;
  /** Returns to the console. Android's Back button does the same. */
  backAction: IconAction | undefined;
  isPending: boolean;
  /** The server could not be asked whether an earlier Accept enrolled the tablet. */
  isOutcomeUnknown: boolean;
}

/** Leaves Consent, unless an Accept whose response was lost has already enrolled the tablet. */
export function useConsentExit({
  hasConsoleAccess,
  isBlocked,
}: ConsentExitOptions): ConsentExit {
  const { recoverEnrollment, cancelEnrollment, signOut } = useSessionActions();
  const { showToast } = useToast();
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);
  const { submitInput, isPending } = useSubmission(leaveConsent);

  async function leaveConsent(exitScreen: () => Promise<void>): Promise<void> {
    if (isBlocked) {
      return;
    }
    const isEnrolled = await recoverEnrollment().catch((error: unknown) => {
      setIsOutcomeUnknown(true);
      throw error;
    });
    if (isEnrolled) {
      showToast({
        message:
          'Your Accept went through, so this tablet is enrolled. To undo it, choose Device > Unenroll.',
        tone: 'info',
      });
    } else {
      await exitScreen();
    }
  }

  const handleBackPress = useEffectEvent(() => {
    void submitInput(cancelEnrollment);
    return true;
  });

  useEffect(() => {
    if (hasConsoleAccess && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => handleBackPress(),
      );
      return () => subscription.remove();
    }
  }, [hasConsoleAccess]);

  return {
    declineConsent: () => submitInput(signOut),
    backAction: hasConsoleAccess
      ? {
          icon: 'chevron-back',
          label: 'Back',
          onPress: () => submitInput(cancelEnrollment),
        }
      : undefined,
    isPending,
    isOutcomeUnknown,
  };
}
