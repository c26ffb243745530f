import type { PayloadType } from '@tabard/contract';
import { CONFIRMATION_STEP, type InstallGuide } from './InstallGuide';

export function buildAppleGuide(
  type: PayloadType,
  minPasscodeLength: number,
): InstallGuide {
  const typeInstructions: Record<PayloadType, string[]> = {
    passcode: [
      `If asked, choose a new passcode of at least ${minPasscodeLength} characters.`,
    ],
    wifi: [],
    mail: ['Enter your work e-mail address and its password.'],
    vpn: ['If asked, enter your VPN user name and password.'],
    ca_certificate: [
      'Go to General › About › Certificate Trust Settings and turn on full trust for this certificate.',
    ],
    leaf_certificate: [],
    pkcs12: ['Enter the certificate password from your IT administrator.'],
  };
  return {
    steps: [
      { text: 'In the browser, tap Allow to download the profile.' },
      { text: 'Open Settings and tap Profile Downloaded.' },
      { text: 'Tap Install, and enter your passcode if asked.' },
      ...typeInstructions[type].map(text => ({ text })),
      CONFIRMATION_STEP,
    ],
    note: 'Only one downloaded profile can wait at a time, and only for 8 minutes. If Settings no longer shows it, try again.',
  };
}
