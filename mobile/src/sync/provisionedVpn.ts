import { idSchema, type ActionItem } from '@tabard/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import * as z from 'zod';
import { createStore } from 'zustand';
import type { PayloadInstaller } from '../services/PayloadInstaller';
import type { ScopedStorage } from '../storage/createStorage';
import { logError } from '../utils/logError';
import type { ReadonlyStore } from '../utils/ReadonlyStore';
import type { AgentView } from './agentView';

const provisionedVpnSchema = z.object({
  server: z.string(),
  /** The policies that named `server` while its item was installed. */
  policyIds: z.array(idSchema),
});
export type ProvisionedVpn = z.infer<typeof provisionedVpnSchema>;

interface ProvisionedVpnOptions {
  installer: PayloadInstaller;
  storage: ScopedStorage;
  view: ReadonlyStore<AgentView | null>;
}

/** The system confirms only an IKEv2 VPN on Android, which is the one kind that the app can start. */
export function isProvisionedVpn(item: ActionItem): boolean {
  return item.payload.type === 'vpn' && item.confirmed_by === 'system';
}

/**
 * An edit replaces the item and not the profile on the tablet, so `currentVpn` lasts while its
 * policy is assigned or an open item has its server.
 */
function resolveVpn(
  { action_items: items, policies }: AgentView,
  currentVpn: ProvisionedVpn | null,
): ProvisionedVpn | null {
  const vpnPolicies = policies.filter(({ vpn }) => vpn?.type === 'IKEv2');
  const server = items.find(isProvisionedVpn)?.payload.subject;
  if (server === undefined) {
    const isAssigned = vpnPolicies.some(({ id }) =>
      currentVpn?.policyIds.includes(id),
    );
    const isOffered = items.some(
      ({ payload }) =>
        payload.type === 'vpn' && payload.subject === currentVpn?.server,
    );
    return isAssigned || isOffered ? currentVpn : null;
  }
  const policyIds = vpnPolicies
    .filter(({ vpn }) => vpn?.server === server)
    .map(({ id }) => id);
  return { server, policyIds };
}

/**
 * Tracks the app's one VPN profile, which Android does not let an app read, and deletes it once no
 * policy of this enrollment provides it.
 */
export async function loadProvisionedVpn({
  installer,
  storage,
  view,
}: ProvisionedVpnOptions): Promise<ReadonlyStore<ProvisionedVpn | null>> {
  const storedVpn = await storage.readRecord(
    'provisionedVpn',
    provisionedVpnSchema,
  );
  const store = createStore(() => storedVpn);
  // An earlier enrollment can have left a profile, with that member's password.
  let mayHaveProfile = true;

  function updateVpn(): void {
    const currentView = view.getState();
    if (currentView === null) {
      return;
    }
    const currentVpn = store.getState();
    const nextVpn = replaceEqualDeep(
      currentVpn,
      resolveVpn(currentView, currentVpn),
    );
    if (nextVpn === null && mayHaveProfile) {
      installer.deleteVpn().catch(logError);
    }
    mayHaveProfile = nextVpn !== null;
    if (nextVpn !== currentVpn) {
      store.setState(nextVpn, true);
      void storage.writeRecord('provisionedVpn', nextVpn);
    }
  }

  view.subscribe(updateVpn);
  updateVpn();
  return store;
}
