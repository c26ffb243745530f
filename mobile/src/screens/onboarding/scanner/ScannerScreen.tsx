import { useState, type ReactNode } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import type { OnboardingScreenProps } from '../../../routing/routes';
import type { ScannerFailure } from '../../../services/CodeScanner';
import { resolveEnrollmentLink } from '../../../session/resolveEnrollmentLink';
import { ScannerView } from './ScannerView';

export function ScannerScreen({
  navigation,
  route,
}: OnboardingScreenProps<'Scanner'>): ReactNode {
  const { buildConfig, haptics } = useServices();
  const session = useSession();
  const [refusal, setRefusal] = useState<string | null>(null);

  function handleScannedText(text: string): void {
    // The camera keeps reporting a code while this screen closes.
    if (!navigation.isFocused()) {
      return;
    }
    const resolution = resolveEnrollmentLink(
      text,
      session,
      buildConfig.isHttpAllowed,
    );
    if ('refusal' in resolution) {
      setRefusal(resolution.refusal);
      return;
    }
    haptics.triggerFeedback('success');
    if (session.status === 'signed_in') {
      navigation.popTo('EnrollDevice', { code: resolution.link.code });
    } else {
      navigation.popTo('SignIn', resolution.link);
    }
  }

  function openManualEntry(scannerFailure: ScannerFailure): void {
    if (navigation.isFocused()) {
      navigation.popTo(
        route.params.fallbackScreen,
        { scannerFailure },
        { merge: true },
      );
    }
  }

  return (
    <ScannerView
      title="Point the camera at the QR code"
      hint="Your IT administrator has it."
      refusal={refusal}
      onCodeScanned={handleScannedText}
      onUnavailable={openManualEntry}
      onClose={navigation.goBack}
    />
  );
}
