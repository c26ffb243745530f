import type { ActionItem, AndroidProfile } from '@tabard/contract';

export interface ManualSetting {
  label: string;
  value: string;
}

/** Android has no installer for a mail account, so the user types its settings into a mail app. */
export function hasManualSettings({ payload, state }: ActionItem): boolean {
  return (
    payload.platform === 'android' &&
    payload.type === 'mail' &&
    (state === 'awaiting_confirmation' || state === 'installed')
  );
}

export function listManualSettings(
  mail: Extract<AndroidProfile, { type: 'mail' }>,
): ManualSetting[] {
  const encryption = { label: 'SSL/TLS', value: mail.ssl ? 'On' : 'Off' };
  if (mail.mail_type === 'exchange') {
    return [
      { label: 'Account type', value: 'Exchange' },
      { label: 'Server', value: mail.server },
      { label: 'Port', value: String(mail.port) },
      encryption,
    ];
  }
  return [
    { label: 'Account type', value: 'IMAP' },
    { label: 'Incoming server', value: mail.server },
    { label: 'Incoming port', value: String(mail.port) },
    { label: 'Outgoing server', value: String(mail.outgoing_server) },
    { label: 'Outgoing port', value: String(mail.outgoing_port) },
    encryption,
  ];
}
