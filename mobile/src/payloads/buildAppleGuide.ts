import type { Payload } from '@tabard/contract';
import {
  CERTIFICATE_PASSWORD_STEP,
  CONFIRMATION_STEP,
  listCredentialSteps,
  type InstallGuide,
  type InstallStep,
} from './InstallGuide';

const PROFILE_STEPS: InstallStep[] = [
  {
    text: 'In the browser, tap Allow to download the profile.',
    scene: 'dialog',
    target: 'Allow',
  },
  {
    text: 'Open Settings and tap Profile Downloaded.',
    scene: 'sidebar',
    target: 'Profile Downloaded',
  },
  {
    text: 'Tap Install, and enter your passcode if asked.',
    scene: 'sheet',
    target: 'Install',
  },
];

const FULL_TRUST_STEP: InstallStep = {
  text: 'Go to General › About › Certificate Trust Settings and turn on full trust for this certificate.',
  scene: 'switch',
  target: 'Full trust',
};

function listPayloadSteps(
  payload: Payload,
  minPasscodeLength: number,
): InstallStep[] {
  switch (payload.type) {
    case 'passcode':
      return [
        {
          text: `If asked, choose a new passcode of at least ${minPasscodeLength} characters.`,
          scene: 'keypad',
          target: 'New passcode',
        },
      ];
    case 'ca_certificate':
      // The trust settings list root certificates only.
      return payload.is_intermediate_ca ? [] : [FULL_TRUST_STEP];
    case 'leaf_certificate':
      return [];
    case 'pkcs12':
      return [CERTIFICATE_PASSWORD_STEP];
    case 'wifi':
    case 'vpn':
    case 'mail':
      return listCredentialSteps(payload);
  }
}

export function buildAppleGuide(
  payload: Payload,
  minPasscodeLength: number,
): InstallGuide {
  return {
    steps: [
      ...PROFILE_STEPS,
      ...listPayloadSteps(payload, minPasscodeLength),
      CONFIRMATION_STEP,
    ],
    note: 'Only one downloaded profile can wait at a time, and only for 8 minutes. If Settings no longer shows it, try again.',
  };
}
