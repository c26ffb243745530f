import type { ActionItem, PayloadType } from '@tabard/contract';

// Certificates need a passcode, a network can need certificates, and mail can need the VPN.
const SETUP_RANKS: Record<PayloadType, number> = {
  passcode: 0,
  ca_certificate: 1,
  leaf_certificate: 2,
  pkcs12: 3,
  wifi: 4,
  vpn: 5,
  mail: 6,
};

export function sortInSetupOrder(items: ActionItem[]): ActionItem[] {
  return [...items].sort(
    (first, second) =>
      SETUP_RANKS[first.payload.type] - SETUP_RANKS[second.payload.type],
  );
}

/** The items that are not installed, in setup order. */
export function listOpenItems(items: ActionItem[]): ActionItem[] {
  return sortInSetupOrder(items).filter(item => item.state !== 'installed');
}
