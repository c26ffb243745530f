import {
  assetStateSchema,
  formatEnrollmentLink,
  reasonCodeSchema,
  warningCodeSchema,
  type Asset,
  type AssetDevice,
  type AssetSummary,
  type Certificate,
  type Command,
  type DeviceDetail,
  type DeviceEvent,
  type DeviceListItem,
  type EnrollmentCode,
  type FleetSummary,
  type Group,
  type Member,
  type MemberReference,
  type Page,
  type Policy,
  type SentMessage,
} from '@tabard/contract';
import {
  buildAccount,
  buildAgentCommand,
  buildAssignedPolicy,
  buildDevice,
  buildInboxMessage,
  buildUsage,
  defineBuilder,
  generateId,
  ORG_ID,
  TIMESTAMP,
} from './builders';

const ADMIN: MemberReference = {
  user_id: generateId(),
  display_name: 'Priya Nair',
};

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
): Page<Item> {
  return { items, next_cursor: nextCursor };
}

/** A count for each of `keys`, which is 0 unless `counts` has it. */
export function buildCounts<Key extends string>(
  keys: readonly Key[],
  counts: Partial<Record<NoInfer<Key>, number>> = {},
): Record<Key, number> {
  return Object.fromEntries(keys.map(key => [key, counts[key] ?? 0])) as Record<
    Key,
    number
  >;
}

export const buildMember = defineBuilder<Member>(() => ({
  ...buildAccount(),
  is_active: true,
  is_erased: false,
  device_count: 0,
  created_at: TIMESTAMP,
}));

const EMPTY_ASSET_FIELDS = {
  hardware_serial: null,
  purchase_date: null,
  warranty_end_date: null,
  cost_centre: null,
  phone_number: null,
};

export const buildAsset = defineBuilder<Asset>(() => ({
  ...EMPTY_ASSET_FIELDS,
  id: generateId(),
  name: 'AS-1017',
  asset_tag: 'AS-1017',
  model: null,
  asset_state: 'in_stock',
  device: null,
}));

export const buildAssetDevice = defineBuilder<AssetDevice>(() => ({
  id: generateId(),
  name: 'Van 3',
  status: 'enrolled',
  enrolled_at: TIMESTAMP,
  assigned_user: { user_id: generateId(), display_name: 'Marcus Bell' },
}));

export const buildAssetSummary = defineBuilder<AssetSummary>(() => ({
  total: 0,
  never_enrolled: 0,
  warranty_expiring: 0,
  by_state: buildCounts(assetStateSchema.options),
}));

export const buildDeviceListItem = defineBuilder<DeviceListItem>(() => {
  const { user_id, display_name, email } = buildAccount();
  return {
    ...buildDevice({ user_id }),
    ...EMPTY_ASSET_FIELDS,
    assigned_user: { user_id, display_name, email },
    group: null,
    is_retire_queued: false,
    warning_codes: [],
    asset_id: generateId(),
    asset_state: 'in_use',
  };
});

export const buildDeviceDetail = defineBuilder<DeviceDetail>(() => ({
  ...buildDeviceListItem(),
  notes: null,
  claimed_asset_tag: null,
  asset_devices: [],
  downloaded_credentials: [],
  warnings: [],
  policies: [],
  action_items: [],
  usage: buildUsage(),
  last_location: null,
}));

export const buildDeviceEvent = defineBuilder<DeviceEvent>(() => ({
  id: 1,
  type: 'field_changed',
  field: 'os_version',
  subject: null,
  old_value: '18.1',
  new_value: '18.2',
  actor: null,
  created_at: TIMESTAMP,
}));

export const buildCommand = defineBuilder<Command>(() => ({
  ...buildAgentCommand(),
  device_id: generateId(),
  state: 'queued',
  issued_by: ADMIN,
  delivered_at: null,
  done_at: null,
  result: null,
  failure_reason: null,
  cancellation_reason: null,
  message_title: null,
}));

export const buildPolicy = defineBuilder<Policy>(() => ({
  ...buildAssignedPolicy(),
  updated_at: TIMESTAMP,
  device_count: 0,
  queued_device_count: 0,
  includes_all_devices: false,
  group_ids: [],
  groups: [],
  certificates: [],
  rollout: { installed: 0, pending: 0, failed: 0 },
}));

export const buildGroup = defineBuilder<Group>(() => ({
  id: generateId(),
  name: 'Bristol',
  device_count: 0,
  policies: [],
}));

export const buildCertificate = defineBuilder<Certificate>(() => ({
  id: generateId(),
  name: 'Company root',
  type: 'ca_certificate',
  subject: 'CN=Example Root CA',
  issuer: 'CN=Example Root CA',
  fingerprint: '0'.repeat(64),
  expires_at: '2099-01-01T00:00:00.000Z',
  valid_from: TIMESTAMP,
  validity: 'valid',
  is_intermediate_ca: false,
  key_type: null,
  alt_name: null,
  policy_count: 0,
  policies: [],
  created_at: TIMESTAMP,
}));

export const buildEnrollmentCode = defineBuilder<EnrollmentCode>(() => ({
  code: 'K7M2Q9XA',
  org_id: ORG_ID,
  expires_at: '2099-01-01T00:00:00.000Z',
  max_uses: 1,
  used: 0,
  revoked: false,
  state: 'active',
  enrollment_url: formatEnrollmentLink({
    serverUrl: 'https://tabard.example.com',
    code: 'K7M2Q9XA',
  }),
  policy_ids: [],
  policy_names: [],
  group_id: null,
  group: null,
  created_at: TIMESTAMP,
}));

export const buildSentMessage = defineBuilder<SentMessage>(() => ({
  ...buildInboxMessage(),
  sent_by: ADMIN,
  recipient_count: 1,
  delivered_count: 0,
  read_count: 0,
}));

export const buildFleetSummary = defineBuilder<FleetSummary>(() => ({
  total: 0,
  by_compliance: { compliant: 0, pending: 0, noncompliant: 0 },
  by_status: { enrolled: 0, retire_requested: 0, retired: 0 },
  retire_queued_count: 0,
  by_asset_state: buildCounts(assetStateSchema.options),
  by_reason: buildCounts(reasonCodeSchema.options),
  by_warning: buildCounts(warningCodeSchema.options),
  by_last_seen: { '24h': 0, '7d': 0, over_7d: 0, over_30d: 0 },
  by_os_version: [],
  by_model: [],
  trend: [],
}));
