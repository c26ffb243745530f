import {
  policyFieldsSchema,
  type Account,
  type ActionItem,
  type AdminAlert,
  type AgentCommand,
  type AssignedPolicy,
  type ComplianceReason,
  type Device,
  type DeviceView,
  type InboxMessage,
  type Payload,
  type Usage,
} from '@tabard/contract';
import { IPAD_INVENTORY } from '../fakes/FakeInventoryCollector';

export const TIMESTAMP = '2026-03-10T09:00:00.000Z';

let idCount = 0;

export function generateId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export const ORG_ID = generateId();

export function defineBuilder<Value>(
  getDefaults: () => Value,
): (overrides?: Partial<Value>) => Value {
  return overrides => ({ ...getDefaults(), ...overrides });
}

export const buildAccount = defineBuilder<Account>(() => ({
  user_id: generateId(),
  org_id: ORG_ID,
  email: `member${idCount}@example.com`,
  display_name: 'Dana Okafor',
  role: 'employee',
  enrollment_id: null,
  organisation: { id: ORG_ID, name: 'Example Logistics', time_zone: 'UTC' },
}));

export const buildDevice = defineBuilder<Device>(() => ({
  ...IPAD_INVENTORY,
  id: generateId(),
  org_id: ORG_ID,
  user_id: generateId(),
  name: 'Warehouse iPad',
  serial: 'TB7K2Q01',
  serial_source: 'hardware',
  asset_tag: null,
  status: 'enrolled',
  compliance: 'compliant',
  compliance_reasons: [],
  compliance_details: [],
  location_enabled: false,
  location_permission: 'undetermined',
  last_checkin: TIMESTAMP,
  enrolled_at: TIMESTAMP,
}));

export const buildComplianceReason = defineBuilder<ComplianceReason>(() => ({
  code: 'action_pending',
  message: "Wi-Fi profile 'Warehouse' is not installed",
  remediation: 'Install it from Actions',
  started_at: TIMESTAMP,
  action_item_id: null,
}));

export const buildPayload = defineBuilder<Payload>(() => ({
  id: generateId(),
  kind: 'profile',
  type: 'wifi',
  platform: 'ios',
  name: "Wi-Fi profile 'Warehouse'",
  subject: 'Warehouse',
  file_name: 'wifi.mobileconfig',
  sha256: '0'.repeat(64),
  expires_at: null,
  is_intermediate_ca: false,
  prompts: [],
}));

export const buildActionItem = defineBuilder<ActionItem>(() => ({
  id: generateId(),
  state: 'pending',
  failure_reason: null,
  confirmed_by: null,
  updated_at: TIMESTAMP,
  payload: buildPayload(),
}));

export const buildInboxMessage = defineBuilder<InboxMessage>(() => ({
  id: generateId(),
  title: 'Stocktake on Friday',
  body: 'Charge your tablet the night before.',
  priority: 'normal',
  sent_at: TIMESTAMP,
  read_at: null,
}));

export const buildAssignedPolicy = defineBuilder<AssignedPolicy>(() => ({
  ...policyFieldsSchema.parse({ name: 'Warehouse' }),
  id: generateId(),
  org_id: ORG_ID,
  version: 1,
  wifi: null,
  mail: null,
  vpn: null,
  assigned_at: TIMESTAMP,
  source: 'device',
}));

export const buildUsage = defineBuilder<Usage>(() => ({
  period_start: '2026-03-01',
  period_starts_at: '2026-03-01T00:00:00.000Z',
  period_ends_at: '2026-04-01T00:00:00.000Z',
  home_mb: null,
  roaming_mb: null,
  home_limit_mb: null,
  roaming_limit_mb: null,
  source: null,
  recorded_at: null,
}));

export const buildDeviceView = defineBuilder<DeviceView>(() => ({
  device: buildDevice(),
  messages: [],
  action_items: [],
  policies: [],
  usage: buildUsage(),
}));

export const buildAgentCommand = defineBuilder<AgentCommand>(() => ({
  id: generateId(),
  type: 'inventory',
  created_at: TIMESTAMP,
}));

export const buildAlert = defineBuilder<AdminAlert>(() => ({
  id: generateId(),
  type: 'unenroll_requested',
  title: 'Unenroll requested',
  body: 'Dana Okafor asked to unenroll Warehouse iPad.',
  device_id: generateId(),
  certificate_id: null,
  created_at: TIMESTAMP,
  read_at: null,
}));
