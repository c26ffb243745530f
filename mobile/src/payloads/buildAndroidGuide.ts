import type { Payload } from '@tabard/contract';
import {
  CERTIFICATE_PASSWORD_STEP,
  CONFIRMATION_STEP,
  listCredentialSteps,
  type InstallGuide,
} from './InstallGuide';
import { getPasscodeComplexity } from './verification';

const IDENTITY_GUIDE: InstallGuide = {
  steps: [
    {
      text: 'If Android asks for an app, choose Certificate Installer.',
      scene: 'list',
      target: 'Certificate Installer',
    },
    CERTIFICATE_PASSWORD_STEP,
    {
      text: 'Choose what the certificate is for, then tap OK.',
      scene: 'dialog',
      target: 'OK',
    },
    CONFIRMATION_STEP,
  ],
};

function buildPasscodeGuide(minLength: number): InstallGuide {
  return {
    steps: [
      {
        text: 'Choose PIN or Password as the screen lock. A pattern is not enough.',
        scene: 'list',
        target: 'PIN',
        link: {
          label: 'Set screen lock',
          openSettings: installer =>
            installer.openPasscodeSettings(getPasscodeComplexity(minLength)),
        },
      },
      {
        text: `Use at least ${minLength} characters.`,
        scene: 'keypad',
        target: 'New PIN',
      },
      CONFIRMATION_STEP,
    ],
    note: 'Android may ask for a longer PIN, or refuse one that is easy to guess.',
  };
}

function buildCaGuide(payload: Payload): InstallGuide {
  return {
    steps: [
      {
        text: 'In Android’s security settings, find Encryption & credentials › Install a certificate.',
        scene: 'list',
        target: 'Install a certificate',
        link: {
          label: 'Open settings',
          openSettings: installer => installer.openSecuritySettings(),
        },
      },
      {
        text: 'Tap CA certificate, then Install anyway.',
        scene: 'list',
        target: 'CA certificate',
      },
      {
        text: `Pick ${payload.file_name} from Downloads.`,
        scene: 'sidebar',
        target: 'Downloads',
      },
      CONFIRMATION_STEP,
    ],
    note: 'Menus differ between tablets. If you get lost, search Settings for "certificate".',
  };
}

function buildWifiGuide(payload: Payload): InstallGuide {
  return {
    steps: [
      ...listCredentialSteps(payload),
      {
        text: 'When Android asks about the network, tap Save or Allow.',
        scene: 'dialog',
        target: 'Save',
      },
      {
        text: 'Keep Wi-Fi on. The tablet joins the network whenever it is in range.',
        scene: 'switch',
        target: 'Wi-Fi',
      },
    ],
  };
}

function buildVpnGuide(payload: Payload): InstallGuide {
  return {
    steps: [
      ...listCredentialSteps(payload),
      {
        text: 'If Android shows a connection request, tap OK.',
        scene: 'dialog',
        target: 'OK',
      },
      {
        text: 'Connect and disconnect from the Device tab.',
        scene: 'app',
        target: 'Connect',
      },
    ],
    note: 'This replaces any VPN that Tabard set up before.',
  };
}

function buildMailGuide(payload: Payload): InstallGuide {
  const accountType = payload.prompts.includes('oauth')
    ? 'Exchange'
    : 'Other or IMAP';
  return {
    steps: [
      {
        text: `Open your mail app and add an account. Choose ${accountType}.`,
        scene: 'list',
        target: accountType,
      },
      ...listCredentialSteps(payload),
      {
        text: 'If the app asks for a server, enter the settings below.',
        scene: 'form',
        target: 'Server',
      },
      CONFIRMATION_STEP,
    ],
  };
}

export function buildAndroidGuide(
  payload: Payload,
  minPasscodeLength: number,
): InstallGuide {
  switch (payload.type) {
    case 'passcode':
      return buildPasscodeGuide(minPasscodeLength);
    case 'ca_certificate':
      return buildCaGuide(payload);
    case 'leaf_certificate':
      return { steps: [] };
    case 'pkcs12':
      return IDENTITY_GUIDE;
    case 'wifi':
      return buildWifiGuide(payload);
    case 'vpn':
      return buildVpnGuide(payload);
    case 'mail':
      return buildMailGuide(payload);
  }
}
