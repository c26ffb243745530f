import type { Policy } from '@tabard/contract';
import type { ApiClient } from '../simulation/ApiClient';
import type { PolicyRequest } from '../simulation/PolicyRequest';
import { addCertificate } from './addCertificate';
import type { Timeline } from './Timeline';

export const STANDARD_POLICY_NAME = 'Standard tablet';

/** The usage period is at least this old on any date, so that data use is worth showing. */
export const USAGE_PERIOD_AGE_DAYS = 20;

const CERTIFICATES = [
  {
    name: 'Alderway Root CA',
    isCa: true,
    expiresInDays: 1460,
    policyNames: [STANDARD_POLICY_NAME, 'Security baseline'],
  },
  {
    name: 'Ordering portal',
    isCa: false,
    expiresInDays: 24,
    policyNames: ['Field sales'],
  },
  {
    name: 'Label print server',
    isCa: false,
    expiresInDays: -5,
    policyNames: ['Label printers'],
  },
  {
    name: 'Supplier gateway CA',
    isCa: true,
    expiresInDays: 610,
    policyNames: [],
  },
];

const MAIL = {
  server: 'imap.example.com',
  port: 993,
  outgoing_server: 'smtp.example.com',
  outgoing_port: 465,
};
const VPN = {
  server: 'vpn.example.com',
  type: 'IKEv2',
  shared_secret: 'harbour-lantern-oak',
} as const;

const POLICIES: PolicyRequest[] = [
  {
    name: STANDARD_POLICY_NAME,
    passcode_required: true,
    wifi: {
      ssid: 'Alderway Staff',
      security: 'WPA3',
      password: 'copper-kettle-41',
    },
    mail: MAIL,
    vpn: VPN,
    home_limit_mb: 5000,
    roaming_limit_mb: 500,
  },
  { name: 'Security baseline', passcode_required: true },
  {
    name: 'Depot Wi-Fi',
    wifi: {
      ssid: 'Alderway Depot',
      security: 'WPA2',
      password: 'pallet-ramp-north',
    },
  },
  {
    name: 'Delivery vans',
    vpn: VPN,
    home_limit_mb: 4000,
    roaming_limit_mb: 250,
    location_interval_min: 15,
  },
  {
    name: 'Field sales',
    mail: MAIL,
    home_limit_mb: 10_000,
    roaming_limit_mb: 2000,
  },
  { name: 'Label printers' },
  {
    name: 'Trade show stand',
    passcode_required: true,
    min_passcode_len: 8,
    wifi: { ssid: 'Expo Hall 3', security: 'open' },
  },
];

export async function createPolicies(
  adminClient: ApiClient,
  timeline: Timeline,
): Promise<Policy[]> {
  const certificates = [];
  for (const { expiresInDays, policyNames, ...options } of CERTIFICATES) {
    const expiresAt = timeline.getRelativeDate(expiresInDays);
    const { id } = await addCertificate(adminClient, { ...options, expiresAt });
    certificates.push({ id, policyNames });
  }

  const periodStart = timeline.getRelativeDate(-USAGE_PERIOD_AGE_DAYS);
  const policies = [];
  for (const policy of POLICIES) {
    policies.push(
      await adminClient.post<Policy>('/policies', {
        ...policy,
        period_start_day: Math.min(periodStart.getUTCDate(), 28),
        cert_ids: certificates
          .filter(({ policyNames }) => policyNames.includes(policy.name))
          .map(({ id }) => id),
      }),
    );
  }
  return policies;
}
