import type { Policy } from '@tabard/contract';
import { set } from 'react-hook-form';
import { buildPolicyFormSchema } from '../../../../src/screens/console/policyEditor/policyFormSchema';
import { buildPolicyFormValues } from '../../../../src/screens/console/policyEditor/policyFormValues';
import { generateId } from '../../../support/builders';
import { buildPolicy } from '../../../support/consoleBuilders';

const WIFI = { ssid: ' Depot ', security: 'WPA3' } as const;
const VPN = {
  server: 'vpn.example.com',
  type: 'IKEv2',
  remote_identifier: 'gateway',
  local_identifier: 'tablets',
} as const;
const SETTINGS = {
  name: 'Depot',
  passcode_required: true,
  min_passcode_len: 8,
  mail: {
    server: 'imap.example.com',
    port: 143,
    ssl: false,
    outgoing_server: 'smtp.example.com',
    outgoing_port: 25,
  },
  cert_ids: [generateId()],
  home_limit_mb: 1000,
  roaming_limit_mb: 0,
  period_start_day: 15,
  location_interval_min: 60,
};
const FULL_POLICY = buildPolicy({
  ...SETTINGS,
  wifi: { ...WIFI, has_password: true },
  vpn: { ...VPN, has_shared_secret: true },
});

function parseEdits(policy: Policy, edits: Record<string, unknown>) {
  const values = buildPolicyFormValues(policy);
  Object.entries(edits).forEach(([path, value]) => set(values, path, value));
  return buildPolicyFormSchema(policy).safeParse(values);
}

it('returns an untouched policy as stored, without its secrets', () => {
  expect(parseEdits(FULL_POLICY, {}).data).toEqual({
    ...SETTINGS,
    wifi: WIFI,
    vpn: VPN,
  });
});

it('replaces a stored secret with the typed one', () => {
  const password = generateId();

  const { data } = parseEdits(FULL_POLICY, { 'wifi.password': password });

  expect(data?.wifi?.password).toBe(password);
});

it('removes the IKEv2 shared secret when users sign in instead', () => {
  const { data } = parseEdits(FULL_POLICY, { 'vpn.authentication': 'login' });

  expect(data?.vpn?.shared_secret).toBeNull();
});

it('drops the typed password of an open network', () => {
  const { data } = parseEdits(FULL_POLICY, {
    'wifi.security': 'open',
    'wifi.password': 'short',
  });

  expect(data?.wifi).toEqual({ ...WIFI, security: 'open' });
});

it('requires the secrets that are not stored', () => {
  const { error } = parseEdits(buildPolicy(), {
    'wifi.isEnabled': true,
    'wifi.ssid': WIFI.ssid,
    'vpn.isEnabled': true,
    'vpn.server': VPN.server,
    'vpn.type': 'IPSec',
  });

  expect(error?.issues.map(issue => issue.path.join('.'))).toEqual([
    'wifi.password',
    'vpn.shared_secret',
  ]);
});

describe.each([
  ['min_passcode_len', 3, 'passcode_required'],
  ['wifi.password', 'short', 'wifi.isEnabled'],
  ['mail.port', 65_536, 'mail.isEnabled'],
  ['vpn.server', '', 'vpn.isEnabled'],
  ['home_limit_mb', 1_000_001, 'hasDataLimits'],
  ['period_start_day', 29, 'hasDataLimits'],
  ['location_interval_min', null, 'hasLocation'],
])('%s set to %j', (path, value, switchPath) => {
  it('is refused while its section is on', () => {
    const { error } = parseEdits(FULL_POLICY, { [path]: value });

    expect(error?.issues.map(issue => issue.path.join('.'))).toEqual([path]);
  });

  it('is ignored while its section is off', () => {
    const result = parseEdits(FULL_POLICY, {
      [path]: value,
      [switchPath]: false,
    });

    expect(result.success).toBe(true);
  });
});
