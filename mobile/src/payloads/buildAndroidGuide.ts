import type { ActionItem, Payload } from '@tabard/contract';
import { getPasscodeComplexity } from './getPasscodeComplexity';
import { CONFIRMATION_STEP, type InstallGuide } from './InstallGuide';
import { hasManualSettings } from './manualSettings';

const WIFI_GUIDE: InstallGuide = {
  steps: [
    { text: 'Android asks whether to save the network.' },
    { text: 'Tap Save. The tablet joins the network whenever it is in range.' },
  ],
};

const MAIL_GUIDE: InstallGuide = {
  steps: [
    { text: 'Open your mail app and add an account. Choose Other or IMAP.' },
    { text: 'Enter your work e-mail address and its password.' },
    { text: 'Enter the settings below.' },
    CONFIRMATION_STEP,
  ],
};

const IKEV2_GUIDE: InstallGuide = {
  steps: [
    { text: 'If asked, enter your VPN user name and password.' },
    { text: 'When Android shows a connection request, tap OK.' },
    { text: 'Connect and disconnect from the Device tab.' },
  ],
  note: 'This replaces any VPN that Tabard set up before.',
};

const IPSEC_GUIDE: InstallGuide = {
  steps: [
    {
      text: "Add a VPN in Android's settings.",
      link: {
        label: 'Open VPN settings',
        openSettings: installer => installer.openVpnSettings(),
      },
    },
    { text: 'Enter the settings below, and your VPN user name and password.' },
    CONFIRMATION_STEP,
  ],
  note: 'If this tablet does not offer that VPN type, tell your IT administrator.',
};

const IDENTITY_GUIDE: InstallGuide = {
  steps: [
    { text: 'If Android asks for an app, choose Certificate Installer.' },
    { text: 'Enter the certificate password from your IT administrator.' },
    { text: 'Choose what the certificate is for, then tap OK.' },
    CONFIRMATION_STEP,
  ],
};

function buildPasscodeGuide(minLength: number): InstallGuide {
  return {
    steps: [
      {
        text: `Set a PIN or password of at least ${minLength} characters, unless you already have one.`,
        link: {
          label: 'Set screen lock',
          openSettings: installer =>
            installer.openPasscodeSettings(getPasscodeComplexity(minLength)),
        },
      },
      CONFIRMATION_STEP,
    ],
    note: 'Android may ask for a longer PIN, or refuse one that is easy to guess.',
  };
}

function buildCertificateGuide(payload: Payload): InstallGuide {
  return {
    steps: [
      {
        text: "The certificate is saved in Downloads. Go to Android's security settings.",
        link: {
          label: 'Open security settings',
          openSettings: installer => installer.openSecuritySettings(),
        },
      },
      { text: 'Find Encryption & credentials › Install a certificate.' },
      {
        text:
          payload.type === 'ca_certificate'
            ? 'Tap CA certificate, then Install anyway.'
            : 'Choose the certificate type that your IT administrator named.',
      },
      { text: `Pick ${payload.file_name} from Downloads.` },
      CONFIRMATION_STEP,
    ],
    note: 'Menus differ between tablets. If you get lost, search Settings for "certificate".',
  };
}

export function buildAndroidGuide(
  item: ActionItem,
  minPasscodeLength: number,
): InstallGuide {
  switch (item.payload.type) {
    case 'passcode':
      return buildPasscodeGuide(minPasscodeLength);
    case 'wifi':
      return WIFI_GUIDE;
    case 'mail':
      return MAIL_GUIDE;
    case 'vpn':
      return hasManualSettings(item) ? IPSEC_GUIDE : IKEV2_GUIDE;
    case 'ca_certificate':
    case 'leaf_certificate':
      return buildCertificateGuide(item.payload);
    case 'pkcs12':
      return IDENTITY_GUIDE;
  }
}
