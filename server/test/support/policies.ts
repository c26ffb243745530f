import { getData } from './TestClient';

export const WIFI = {
  ssid: 'Warehouse',
  security: 'WPA2',
  password: 'warehouse-passphrase',
};
export const MAIL = { server: 'mail.example.com', port: 993, ssl: true };
export const VPN = {
  server: 'vpn.example.com',
  type: 'IKEv2',
  shared_secret: 'vpn-shared-secret',
};

/** Creates a Wi-Fi policy. `wifi: null` in `overrides` leaves that section out. */
export function createPolicy(adminClient, overrides = {}) {
  return getData(
    adminClient.post('/policies', {
      name: 'Warehouse tablets',
      wifi: WIFI,
      ...overrides,
    }),
  );
}

/** Saves `policy`, as the API returned it, with `changes`. */
export function editPolicy(adminClient, policy, changes) {
  return getData(
    adminClient.put(`/policies/${policy.id}`, { ...policy, ...changes }),
  );
}

export function assignPolicy(adminClient, policyId, deviceId) {
  return getData(
    adminClient.post('/policy-assignments', {
      device_ids: [deviceId],
      add_policy_ids: [policyId],
    }),
  );
}

export function unassignPolicy(adminClient, policyId, deviceId) {
  return getData(
    adminClient.post('/policy-assignments', {
      device_ids: [deviceId],
      remove_policy_ids: [policyId],
    }),
  );
}

/** Returns the updated item. */
export function setActionState(device, itemId, state, extraFields = {}) {
  return getData(
    device.client.post(`/actions/${itemId}/state`, { state, ...extraFields }),
  );
}

export async function installActionItem(device, itemId) {
  await setActionState(device, itemId, 'awaiting_confirmation');
  return setActionState(device, itemId, 'installed');
}

export async function createDownloadUrl({ device, item }) {
  const { url } = await getData(
    device.client.post(`/payloads/${item.payload.id}/download-url`),
  );
  return url;
}

export function buildEnterpriseWifi(eap) {
  return {
    ssid: 'Corporate',
    security: 'WPA2',
    eap: { method: 'peap', server_names: ['radius.example.com'], ...eap },
  };
}

export function setPolicyScope(adminClient, policyId, scope) {
  return getData(adminClient.put(`/policies/${policyId}/scope`, scope));
}

export async function installAllItems(device) {
  for (const { id } of (await device.checkIn()).action_items) {
    await installActionItem(device, id);
  }
}

/** The payload types of the items that `device` has to install, sorted. */
export async function listPendingTypes(device) {
  const { action_items } = await device.checkIn();
  return action_items
    .filter(item => item.state === 'pending')
    .map(item => item.payload.type)
    .sort();
}
