import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '../../src/time';
import { buildImportBody } from '../imports/importRequests';
import { generateCredentials } from './accounts';
import { generateCertificatePem } from './generateCertificatePem';
import { MAIL, VPN, WIFI } from './policies';
import { getData } from './TestClient';

export function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

const NAME_PAGE = { limit: 10, cursor: encodeCursor(['', randomUUID()]) };
const SEQUENCE_PAGE = { limit: 10, cursor: encodeCursor(1_000_000_000) };
const FILTER = {
  search: 'tablet',
  platform: 'ios',
  model: 'iPad Air',
  os_version: '18.1',
  os_version_below: '19',
  last_seen: '24h',
  asset_state: 'in_use',
};

function buildAssetBody() {
  return {
    asset_tag: randomUUID(),
    hardware_serial: randomUUID(),
    purchase_date: '2026-01-31',
    warranty_end_date: '2029-01-31',
    cost_centre: 'Logistics',
    phone_number: '+44 7700 900123',
    asset_state: 'in_stock',
  };
}

function buildImportRequest() {
  return {
    body: buildImportBody('assets', ['asset_tag', randomUUID()], {
      date_order: 'day_first',
    }),
  };
}

function buildPolicyBody({ certificate }) {
  return {
    name: 'Field service',
    passcode_required: true,
    min_passcode_len: 8,
    wifi: WIFI,
    mail: { ...MAIL, outgoing_server: MAIL.server, outgoing_port: 465 },
    vpn: { ...VPN, remote_identifier: 'vpn', local_identifier: 'tablet' },
    cert_ids: [certificate.id],
    home_limit_mb: 1000,
    roaming_limit_mb: 100,
    period_start_day: 1,
    location_interval_min: 30,
  };
}

async function buildPolicyUpdateRequest(records) {
  const { id, version } = await getData(
    records.adminClient.get(`/policies/${records.policy.id}`),
  );
  return { id, body: { ...buildPolicyBody(records), cert_ids: [], version } };
}

function buildCheckinBody({ device, syncVersion, queuedCommand, usage, now }) {
  return {
    inventory: device.inventory,
    sync_version: syncVersion,
    inbox_cursor: null,
    acked_command_ids: [queuedCommand.id],
    failed_commands: [{ id: queuedCommand.id, reason: 'Timeout' }],
    usage: { period_start: usage.period_start, home_mb: 5, roaming_mb: 1 },
    location_permission: 'granted',
    locations: [
      { lat: 52.5, lng: 13.4, accuracy_m: 20, recorded_at: now.toISOString() },
    ],
  };
}

function buildHistoryRequest({ device }) {
  return { id: device.id, query: SEQUENCE_PAGE };
}

function buildAuditFilter({ adminClient, policy, now }) {
  const today = now.toISOString().slice(0, 10);
  return {
    actor_id: adminClient.account.user_id,
    kind: 'policy',
    subject_id: policy.id,
    from: today,
    to: today,
  };
}

/** Routes without an entry take no input. `id` replaces the parameter in the route's path. */
const REQUEST_BUILDERS = {
  'POST /auth/login': (_records, client) => ({
    body: { ...client.credentials, enrollment_id: null },
  }),
  'POST /auth/refresh': (_records, client) => ({
    body: { refresh_token: client.tokens?.refresh_token ?? '' },
  }),
  'PUT /me/password': (_records, { credentials: { password } }) => ({
    body: { current_password: password, new_password: password },
  }),

  'GET /members': () => ({
    query: { ...NAME_PAGE, search: 'test', role: 'admin' },
  }),
  'GET /members/:user_id': ({ userId }) => ({ id: userId }),
  'POST /members': () => ({
    body: { ...generateCredentials(), display_name: 'Ada', role: 'admin' },
  }),
  'PATCH /members/:user_id': ({ userId, device }) => ({
    id: userId,
    body: {
      email: device.client.credentials.email,
      display_name: 'Ada',
      role: 'employee',
      is_active: true,
    },
  }),
  'POST /members/:user_id/erase': ({ formerMember }) => ({
    id: formerMember.user_id,
  }),

  'GET /enrollment-codes': () => ({ query: SEQUENCE_PAGE }),
  'POST /enrollment-codes': ({ policy, now }) => ({
    body: {
      expires_at: addMilliseconds(now, DAY_MS).toISOString(),
      max_uses: 5,
      policy_ids: [policy.id],
    },
  }),
  'POST /enrollment-codes/validate': ({ code }) => ({ body: { code } }),
  'POST /enrollment-codes/:code/revoke': ({ code }) => ({ id: code }),
  'POST /enroll': ({ code, device }) => ({
    body: {
      code,
      serial: randomUUID(),
      serial_source: 'platform_id',
      asset_tag: 'Unknown tag',
      request_id: randomUUID(),
      inventory: device.inventory,
    },
  }),
  'GET /enrollments/:id/status': ({ device }) => ({ id: device.enrollmentId }),
  'DELETE /devices/:id/unenroll-request': ({ device }) => ({ id: device.id }),
  'POST /checkin': records => ({ body: buildCheckinBody(records) }),

  'GET /policies': () => ({ query: NAME_PAGE }),
  'POST /policies': records => ({ body: buildPolicyBody(records) }),
  'GET /policies/:id': ({ policy }) => ({ id: policy.id }),
  'POST /policies/:id/preview': buildPolicyUpdateRequest,
  'PUT /policies/:id': buildPolicyUpdateRequest,
  'PUT /policies/:id/scope': ({ policy, group }) => ({
    id: policy.id,
    body: { includes_all_devices: false, group_ids: [group.id] },
  }),
  'DELETE /policies/:id': ({ unusedPolicy }) => ({ id: unusedPolicy.id }),
  'POST /policy-assignments': ({ device, policy, unusedPolicy }) => ({
    body: {
      device_ids: [device.id],
      add_policy_ids: [unusedPolicy.id],
      remove_policy_ids: [policy.id],
    },
  }),
  'GET /certificates': () => ({ query: NAME_PAGE }),
  'POST /certificates': ({ now }) => ({
    body: {
      name: 'Root CA',
      content_base64: btoa(generateCertificatePem({ expiresAt: now })),
      password: '',
    },
  }),
  'POST /certificates/:id/replace': ({ usedCertificate, certificate }) => ({
    id: usedCertificate.id,
    body: { replacement_id: certificate.id },
  }),
  'DELETE /certificates/:id': ({ certificate }) => ({ id: certificate.id }),
  'GET /payloads/:id/file': ({ item }) => ({ id: item.payload.id }),
  'POST /payloads/:id/download-url': ({ item }) => ({ id: item.payload.id }),
  'GET /downloads/:id': ({ item, downloadUrl }) => ({
    id: item.id,
    query: Object.fromEntries(downloadUrl.searchParams),
  }),
  'POST /actions/:id/state': ({ item }) => ({
    id: item.id,
    body: {
      state: 'failed',
      failure_reason: 'hash_mismatch',
      confirmed_by: null,
    },
  }),

  'GET /devices': () => ({ query: { ...FILTER, ...NAME_PAGE, sort: 'name' } }),
  'GET /devices/count': ({ policy, userId }) => ({
    query: { ...FILTER, policy_id: policy.id, user_id: userId },
  }),
  'GET /devices/ids': ({ group }) => ({
    query: { ...FILTER, group_id: group.id },
  }),
  'GET /devices/export': ({ now }) => ({
    query: { ...FILTER, as_of: now.toISOString().slice(0, 10) },
  }),
  'GET /devices/:id': ({ device }) => ({ id: device.id }),
  'PATCH /devices/:id': ({ device }) => ({
    id: device.id,
    body: { name: 'Dock 4', asset_tag: 'IT-4', notes: 'Cracked' },
  }),
  'GET /devices/:id/events': buildHistoryRequest,
  'GET /devices/:id/enrollments': buildHistoryRequest,
  'GET /devices/:id/compliance-history': buildHistoryRequest,
  'GET /devices/:id/commands': buildHistoryRequest,
  'PUT /devices/:id/usage': ({ device }) => ({
    id: device.id,
    body: { home_mb: 850, roaming_mb: 10 },
  }),
  'POST /devices/retirement-preview': ({ device }) => ({
    body: { device_ids: [device.id] },
  }),
  'POST /devices/target-preview': ({ device }) => ({
    body: { device_ids: [device.id] },
  }),

  'GET /assets': () => ({
    query: {
      ...NAME_PAGE,
      search: 'tab',
      asset_tag: 'TAB-7',
      is_enrolled: false,
    },
  }),
  'POST /assets': () => ({ body: buildAssetBody() }),
  'PATCH /assets': ({ asset }) => ({
    body: { asset_ids: [asset.id], asset_state: 'in_repair' },
  }),
  'GET /assets/:id': ({ asset }) => ({ id: asset.id }),
  'PATCH /assets/:id': ({ asset }) => ({
    id: asset.id,
    body: { ...buildAssetBody(), expected_values: { cost_centre: null } },
  }),
  'DELETE /assets/:id': ({ asset }) => ({ id: asset.id }),
  'POST /asset-state-changes': ({ device }) => ({
    body: {
      device_ids: [device.id],
      expected_device_count: 1,
      asset_state: 'in_repair',
    },
  }),
  'POST /devices/:id/asset-link': ({ device, asset }) => ({
    id: device.id,
    body: { asset_id: asset.id, retire_device_id: null },
  }),
  'POST /imports/preview': buildImportRequest,
  'POST /imports': buildImportRequest,

  'GET /groups': () => ({ query: NAME_PAGE }),
  'POST /groups': () => ({ body: { name: randomUUID() } }),
  'PATCH /groups/:id': ({ group }) => ({
    id: group.id,
    body: { name: randomUUID() },
  }),
  'DELETE /groups/:id': ({ group }) => ({ id: group.id }),
  'POST /group-assignments': ({ device, group }) => ({
    body: { device_ids: [device.id], group_id: group.id },
  }),

  'POST /commands': () => ({
    body: { type: 'checkin', force: false, filter: FILTER },
  }),
  'POST /commands/:id/cancel': ({ queuedCommand }) => ({
    id: queuedCommand.id,
  }),
  'POST /commands/:id/resend': ({ failedCommand }) => ({
    id: failedCommand.id,
  }),
  'GET /messages': () => ({ query: SEQUENCE_PAGE }),
  'POST /messages': ({ device }) => ({
    body: {
      title: 'Fire drill',
      body: 'At noon',
      priority: 'urgent',
      request_id: randomUUID(),
      device_ids: [device.id],
    },
  }),
  'GET /messages/:id/recipients': ({ message }) => ({
    id: message.id,
    query: { ...NAME_PAGE, is_read: false },
  }),
  'POST /messages/:id/read': ({ message }) => ({ id: message.id }),
  'GET /alerts': () => ({ query: SEQUENCE_PAGE }),
  'POST /alerts/:id/read': ({ alert }) => ({ id: alert.id }),

  'GET /audit-events': records => ({
    query: {
      ...buildAuditFilter(records),
      limit: 10,
      cursor: encodeCursor([records.now, 1_000_000_000]),
    },
  }),
  'GET /audit-events/export': records => ({ query: buildAuditFilter(records) }),
};

export const ROUTES_WITH_INPUT = Object.keys(REQUEST_BUILDERS);

/** Resolves to `{id, query, body}`, which name `records` and succeed for a `client` that has access to them. */
export async function buildValidRequest(route, records, client) {
  return REQUEST_BUILDERS[route]?.(records, client) ?? {};
}

export function sendRequest(client, route, { id, query, body }) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(
    /:\w+/,
    encodeURIComponent(String(id).toWellFormed()),
  );
  return client.request(method, `${path}?${new URLSearchParams(query)}`, body);
}

export async function sendValidRequest(client, route, records) {
  return sendRequest(
    client,
    route,
    await buildValidRequest(route, records, client),
  );
}
