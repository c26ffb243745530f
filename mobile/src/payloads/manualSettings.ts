import type { ActionItem } from '@tabard/contract';
import type { PayloadContent } from './downloadPayload';

export interface ManualSetting {
  label: string;
  value: string;
  isSecret?: boolean;
}

/** Android's mail and IPSec. The system confirms IKEv2, so that never waits for the user. */
export function hasManualSettings({
  payload,
  state,
  confirmed_by: confirmedBy,
}: ActionItem): boolean {
  return (
    payload.platform === 'android' &&
    (payload.type === 'mail' || payload.type === 'vpn') &&
    (state === 'awaiting_confirmation' || confirmedBy === 'user')
  );
}

/** The values that the user types in where Android has no installer. */
export function listManualSettings(content: PayloadContent): ManualSetting[] {
  switch (content.type) {
    case 'mail':
      return [
        { label: 'Account type', value: 'IMAP' },
        { label: 'Incoming server', value: content.server },
        { label: 'Incoming port', value: String(content.port) },
        { label: 'Outgoing server', value: content.outgoing_server },
        { label: 'Outgoing port', value: String(content.outgoing_port) },
        { label: 'SSL/TLS', value: content.ssl ? 'On' : 'Off' },
      ];
    case 'vpn':
      return [
        { label: 'Type', value: 'IPSec Xauth PSK' },
        { label: 'Server address', value: content.server },
        // IPSec's identifier is an optional group name, so the default (the server) is left out.
        ...(content.local_identifier === content.server
          ? []
          : [{ label: 'IPSec identifier', value: content.local_identifier }]),
        {
          label: 'Pre-shared key',
          value: content.shared_secret ?? 'Ask your IT administrator',
          isSecret: content.shared_secret !== null,
        },
      ];
    default:
      throw new Error(`Expected mail or vpn content, got ${content.type}`);
  }
}
