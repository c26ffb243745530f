import type { PlistValue } from 'plist';
import type { ProfileSettings } from './profileSettings';
import type { ApplePayload } from './renderMobileconfig';

type SettingsOf<Type> = Extract<ProfileSettings, { type: Type }>;

function buildWifiPayload({
  ssid,
  security,
  password,
}: SettingsOf<'wifi'>): ApplePayload {
  return {
    PayloadType: 'com.apple.wifi.managed',
    SSID_STR: ssid,
    AutoJoin: true,
    EncryptionType: security === 'open' ? 'None' : security,
    ...(password && { Password: password }),
  };
}

/** Holds no address or user name, so iPadOS asks for them during installation. */
function buildMailPayload(mail: SettingsOf<'mail'>): ApplePayload {
  return {
    PayloadType: 'com.apple.mail.managed',
    EmailAccountType: 'EmailTypeIMAP',
    IncomingMailServerHostName: mail.server,
    IncomingMailServerPortNumber: mail.port,
    IncomingMailServerUseSSL: mail.ssl,
    IncomingMailServerAuthentication: 'EmailAuthPassword',
    OutgoingMailServerHostName: mail.outgoing_server ?? mail.server,
    OutgoingMailServerPortNumber: mail.outgoing_port ?? mail.port,
    OutgoingMailServerUseSSL: mail.ssl,
    OutgoingMailServerAuthentication: 'EmailAuthPassword',
    OutgoingPasswordSameAsIncomingPassword: true,
  };
}

/** Without a shared secret, the user signs in with a name and a password (EAP). */
function buildIkev2Settings(vpn: SettingsOf<'vpn'>): PlistValue {
  return {
    RemoteAddress: vpn.server,
    RemoteIdentifier: vpn.remote_identifier,
    LocalIdentifier: vpn.local_identifier,
    ...(!vpn.shared_secret
      ? { AuthenticationMethod: 'None', ExtendedAuthEnabled: 1 }
      : {
          AuthenticationMethod: 'SharedSecret',
          SharedSecret: vpn.shared_secret,
        }),
  };
}

function buildIpsecSettings(vpn: SettingsOf<'vpn'>): PlistValue {
  // IPSec's LocalIdentifier is an optional group name, so the default (the server) is left out.
  const hasGroupName = vpn.local_identifier !== vpn.server;
  return {
    RemoteAddress: vpn.server,
    AuthenticationMethod: 'SharedSecret',
    XAuthEnabled: 1,
    // Apple's schema types this key as data here and as a string for IKEv2.
    ...(vpn.shared_secret && {
      SharedSecret: Buffer.from(vpn.shared_secret),
    }),
    ...(hasGroupName && {
      LocalIdentifier: vpn.local_identifier,
      LocalIdentifierType: 'KeyID',
    }),
  };
}

export function buildApplePayload(
  settings: ProfileSettings,
  policyName: string,
): ApplePayload {
  switch (settings.type) {
    case 'passcode':
      return {
        PayloadType: 'com.apple.mobiledevice.passwordpolicy',
        forcePIN: true,
        minLength: settings.min_passcode_len,
      };
    case 'wifi':
      return buildWifiPayload(settings);
    case 'mail':
      return buildMailPayload(settings);
    case 'vpn':
      return {
        PayloadType: 'com.apple.vpn.managed',
        UserDefinedName: policyName,
        VPNType: settings.vpn_type,
        [settings.vpn_type]:
          settings.vpn_type === 'IKEv2'
            ? buildIkev2Settings(settings)
            : buildIpsecSettings(settings),
      };
  }
}
