import type { AndroidProfileFile, PolicyInput } from '@tabard/contract';

const MAIL_SUBMISSION_PORT = 587;

/** One policy section with its defaults filled in. Android receives it as JSON. */
export type ProfileSettings = AndroidProfileFile;

export function listProfileSettings(policy: PolicyInput): ProfileSettings[] {
  const { passcode_required, min_passcode_len, wifi, mail, vpn } = policy;
  const profiles: ProfileSettings[] = [];
  if (passcode_required) {
    profiles.push({ type: 'passcode', min_passcode_len });
  }
  if (wifi) {
    profiles.push({ type: 'wifi', ...wifi, password: wifi.password ?? null });
  }
  if (mail) {
    profiles.push({
      type: 'mail',
      ...mail,
      outgoing_server: mail.outgoing_server ?? mail.server,
      outgoing_port: mail.outgoing_port ?? MAIL_SUBMISSION_PORT,
    });
  }
  if (vpn) {
    profiles.push({
      type: 'vpn',
      vpn_type: vpn.type,
      server: vpn.server,
      remote_identifier: vpn.remote_identifier ?? vpn.server,
      local_identifier: vpn.local_identifier ?? vpn.server,
      shared_secret: vpn.shared_secret ?? null,
    });
  }
  return profiles;
}

export function getProfileSubject(
  settings: ProfileSettings,
  policyName: string,
): string {
  switch (settings.type) {
    case 'passcode':
      return policyName;
    case 'wifi':
      return settings.ssid;
    case 'mail':
    case 'vpn':
      return settings.server;
  }
}
