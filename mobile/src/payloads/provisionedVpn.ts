import type { ActionItem } from '@tabard/contract';

/** The system confirms only an IKEv2 VPN on Android, which is the one kind that the app can start. */
export function isProvisionedVpn(item: ActionItem): boolean {
  return item.payload.type === 'vpn' && item.confirmed_by === 'system';
}

/** Android keeps one VPN per app: the last one installed. */
export function findProvisionedVpn(
  items: ActionItem[],
): ActionItem | undefined {
  return items
    .filter(isProvisionedVpn)
    .sort(
      (first, second) =>
        Date.parse(second.updated_at) - Date.parse(first.updated_at),
    )[0];
}
