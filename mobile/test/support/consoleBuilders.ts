import {
  formatEnrollmentLink,
  type Certificate,
  type Command,
  type DeviceDetail,
  type DeviceEvent,
  type DeviceListItem,
  type EnrollmentCode,
  type FleetSummary,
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

export const buildMember = defineBuilder<Member>(() => ({
  ...buildAccount(),
  is_active: true,
  device_count: 0,
  created_at: TIMESTAMP,
}));

export const buildDeviceListItem = defineBuilder<DeviceListItem>(() => {
  const { user_id, display_name, email } = buildAccount();
  return {
    ...buildDevice({ user_id }),
    assigned_user: { user_id, display_name, email },
  };
});

export const buildDeviceDetail = defineBuilder<DeviceDetail>(() => ({
  ...buildDeviceListItem(),
  notes: null,
  is_retire_queued: false,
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
  message_title: null,
}));

export const buildPolicy = defineBuilder<Policy>(() => ({
  ...buildAssignedPolicy(),
  updated_at: TIMESTAMP,
  device_count: 0,
  rollout: { installed: 0, pending: 0, failed: 0 },
}));

export const buildCertificate = defineBuilder<Certificate>(() => ({
  id: generateId(),
  name: 'Company root',
  type: 'ca_certificate',
  subject: 'CN=Example Root CA',
  issuer: 'CN=Example Root CA',
  fingerprint: '0'.repeat(64),
  expires_at: '2099-01-01T00:00:00.000Z',
  validity: 'valid',
  policy_count: 0,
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
  by_reason: {
    payload_failed: 0,
    checkin_overdue: 0,
    location_permission_denied: 0,
    action_pending: 0,
  },
  by_warning: {
    certificate_expiring: 0,
    certificate_expired: 0,
    storage_low: 0,
    no_policy_assigned: 0,
  },
  by_last_seen: { '24h': 0, '7d': 0, over_7d: 0, over_30d: 0 },
  by_os_version: [],
  by_model: [],
  trend: [],
}));
