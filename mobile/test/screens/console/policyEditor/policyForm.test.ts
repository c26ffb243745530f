import type { Policy } from '@tabard/contract';
import { set } from 'react-hook-form';
import {
  buildPolicyFormSchema,
  buildPolicyFormValues,
} from '../../../../src/screens/console/policyEditor/policyForm';
import { generateId } from '../../../support/builders';
import { buildPolicy } from '../../../support/consoleBuilders';

const WIFI = {
  ssid: ' Depot ',
  security: 'WPA3',
  is_hidden: true,
  eap: null,
} as const;
const VPN = {
  server: 'vpn.example.com',
  type: 'IKEv2',
  remote_identifier: 'gateway',
  local_identifier: 'tablets',
  ca_cert_id: null,
  identity_cert_id: null,
} as const;
const SETTINGS = {
  name: 'Depot',
  passcode_required: true,
  min_passcode_len: 8,
  mail: {
    type: 'imap' as const,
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
  min_ios_version: '17.5',
  min_android_version: null,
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

it.each(['outlook.office365.com', 'mail.example.com'])(
  'returns untouched Exchange mail on %s as stored',
  server => {
    const mail = {
      type: 'exchange',
      server,
      ssl: true,
      outgoing_server: null,
      outgoing_port: null,
    } as const;

    const { data } = parseEdits(
      buildPolicy({ mail: { ...mail, port: 443 } }),
      {},
    );

    expect(data?.mail).toEqual(mail);
  },
);

it('keeps the stored numbers of sections that are off', () => {
  const settings = { min_passcode_len: 10, period_start_day: 15 };

  const { data } = parseEdits(buildPolicy(settings), {});

  expect(data).toMatchObject(settings);
});

describe('with certificates for Wi-Fi and VPN', () => {
  const CERTIFICATE_IDS = {
    ca_cert_id: generateId(),
    identity_cert_id: generateId(),
  };
  const EAP = {
    ...CERTIFICATE_IDS,
    method: 'tls' as const,
    server_names: ['a.example.com', 'b.example.com'],
  };
  const POLICY = buildPolicy({
    wifi: { ...WIFI, has_password: false, eap: EAP },
    vpn: { ...VPN, ...CERTIFICATE_IDS, has_shared_secret: false },
  });

  it('returns them as stored', () => {
    expect(parseEdits(POLICY, {}).data).toMatchObject({
      wifi: { eap: EAP },
      vpn: CERTIFICATE_IDS,
    });
  });

  it('drops the Wi-Fi identity for PEAP', () => {
    const { data } = parseEdits(POLICY, { 'wifi.authentication': 'peap' });

    expect(data?.wifi?.eap?.identity_cert_id).toBeNull();
  });

  it("drops the VPN's certificates for IPSec", () => {
    const { data } = parseEdits(POLICY, {
      'vpn.type': 'IPSec',
      'vpn.shared_secret': generateId(),
    });

    expect(data?.vpn).toMatchObject({
      ca_cert_id: null,
      identity_cert_id: null,
    });
  });

  it('splits server names at commas, semicolons and spaces', () => {
    const { data } = parseEdits(POLICY, {
      'wifi.eap.server_names': ' a.test,b.test; c.test d.test, ',
    });

    expect(data?.wifi?.eap?.server_names).toEqual([
      'a.test',
      'b.test',
      'c.test',
      'd.test',
    ]);
  });

  it.each([
    ['wifi.eap.server_names', 'a.test, https://b.test', /^Enter a name/],
    ['wifi.eap.server_names', '', /^Enter the server/],
    ['wifi.eap.ca_cert_id', null, /^Choose/],
    ['wifi.eap.identity_cert_id', null, /^Choose/],
    ['vpn.identity_cert_id', null, /^Choose/],
  ])('reports %s set to %j on that field', (path, value, expectedMessage) => {
    const { error } = parseEdits(POLICY, { [path]: value });

    expect(error?.issues).toMatchObject([
      {
        path: path.split('.'),
        message: expect.stringMatching(expectedMessage),
      },
    ]);
  });
});

it('replaces a stored secret with the typed one', () => {
  const password = generateId();

  const { data } = parseEdits(FULL_POLICY, { 'wifi.password': password });

  expect(data?.wifi?.password).toBe(password);
});

it('removes the IKEv2 shared secret when users sign in instead', () => {
  const { data } = parseEdits(FULL_POLICY, {
    'vpn.ikev2Authentication': 'login',
  });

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
    'isSectionEnabled.wifi': true,
    'wifi.ssid': WIFI.ssid,
    'isSectionEnabled.vpn': true,
    'vpn.server': VPN.server,
    'vpn.type': 'IPSec',
  });

  expect(error?.issues.map(issue => issue.path.join('.'))).toEqual([
    'wifi.password',
    'vpn.shared_secret',
  ]);
});

describe.each([
  ['min_passcode_len', 3, 'passcode'],
  ['wifi.password', 'short', 'wifi'],
  ['mail.port', 65_536, 'mail'],
  ['vpn.server', '', 'vpn'],
  ['home_limit_mb', 1_000_001, 'dataLimits'],
  ['period_start_day', 29, 'dataLimits'],
  ['location_interval_min', null, 'location'],
  ['min_ios_version', '17,5', 'osVersion'],
])('%s set to %j', (path, value, sectionName) => {
  it('is refused while its section is on', () => {
    const { error } = parseEdits(FULL_POLICY, { [path]: value });

    expect(error?.issues.map(issue => issue.path.join('.'))).toEqual([path]);
  });

  it('is ignored while its section is off', () => {
    const result = parseEdits(FULL_POLICY, {
      [path]: value,
      [`isSectionEnabled.${sectionName}`]: false,
    });

    expect(result.success).toBe(true);
  });
});
