import { describe, expect, it } from 'vitest';
import { newPolicySchema, policyUpdateSchema } from '../src';

const WIFI = { ssid: 'Warehouse', security: 'WPA2', password: 'passphrase' };
const MAIL = { server: 'mail.example.com', port: 993 };
const VPN = { server: 'vpn.example.com', type: 'IKEv2' };
const POLICY = { name: 'Depot', wifi: WIFI, mail: MAIL, vpn: VPN };

function listInvalidPaths(fields, schema = newPolicySchema) {
  const { error } = schema.safeParse({ ...POLICY, ...fields });
  return [...new Set(error?.issues.map(issue => issue.path.join('.')))];
}

/** Validates the policy with `value` at `path`, which has one or two segments. */
function validateField(path, value) {
  const [key, nestedKey] = path.split('.');
  return listInvalidPaths({
    [key]: nestedKey ? { ...POLICY[key], [nestedKey]: value } : value,
  });
}

describe.each([
  ['min_passcode_len', 4, 16],
  ['mail.port', 1, 65_535],
  ['mail.outgoing_port', 1, 65_535],
  ['home_limit_mb', 0, 1_000_000],
  ['roaming_limit_mb', 0, 1_000_000],
  ['period_start_day', 1, 28],
  ['location_interval_min', 5, 240],
])('%s', (path, min, max) => {
  it.each([min, max])('accepts %d', value => {
    expect(validateField(path, value)).toEqual([]);
  });

  it.each([min - 1, max + 1, min + 0.5, String(min)])('refuses %j', value => {
    expect(validateField(path, value)).toEqual([path]);
  });
});

describe.each([
  ['name', 1, 60],
  ['wifi.ssid', 1, 32],
  ['wifi.password', 8, 63],
  ['vpn.shared_secret', 1, 256],
  ['vpn.remote_identifier', 1, 253],
  ['vpn.local_identifier', 1, 253],
])('%s', (path, minLength, maxLength) => {
  it.each([minLength, maxLength])('accepts %d characters', length => {
    expect(validateField(path, 'a'.repeat(length))).toEqual([]);
  });

  it.each([minLength - 1, maxLength + 1])('refuses %d characters', length => {
    expect(validateField(path, 'a'.repeat(length))).toEqual([path]);
  });

  it.each([0x00, 0x1b, 0xd800, 0xffff])(
    'refuses code point %d, which XML cannot hold',
    codePoint => {
      expect(
        validateField(path, `abcd${String.fromCodePoint(codePoint)}efgh`),
      ).toEqual([path]);
    },
  );
});

describe.each(['mail.server', 'mail.outgoing_server', 'vpn.server'])(
  '%s',
  path => {
    it.each(['intranet', 'host.example.com', '192.0.2.1', '2001:db8::1'])(
      'accepts %s',
      host => {
        expect(validateField(path, host)).toEqual([]);
      },
    );

    it.each(['', 'https://example.com', 'example.com:993', 'two words'])(
      'refuses %j',
      host => {
        expect(validateField(path, host)).toEqual([path]);
      },
    );
  },
);

it('measures an SSID in bytes', () => {
  expect(validateField('wifi.ssid', 'ü'.repeat(17))).toEqual(['wifi.ssid']);
});

it('trims the name but neither the SSID nor the password', () => {
  const wifi = { ...WIFI, ssid: ' Bay ', password: ' passphrase ' };

  expect(newPolicySchema.parse({ name: ' Depot ', wifi })).toMatchObject({
    name: 'Depot',
    wifi,
  });
});

it.each([undefined, null, '', 'short'])(
  'accepts the password %j for an open network',
  password => {
    expect(
      listInvalidPaths({ wifi: { ...WIFI, security: 'open', password } }),
    ).toEqual([]);
  },
);

it.each(['WPA2', 'WPA3'])(
  'requires the password of a new %s network',
  security => {
    expect(listInvalidPaths({ wifi: { ssid: 'Bay', security } })).toEqual([
      'wifi.password',
    ]);
  },
);

it('accepts an update that omits the Wi-Fi password', () => {
  const fields = { wifi: { ssid: 'Bay', security: 'WPA2' }, version: 1 };

  expect(listInvalidPaths(fields, policyUpdateSchema)).toEqual([]);
});

it.each(['IKEv2', 'IPSec'])('accepts an %s VPN with only its server', type => {
  expect(validateField('vpn.type', type)).toEqual([]);
});

it('requires the version in an update', () => {
  expect(listInvalidPaths({}, policyUpdateSchema)).toEqual(['version']);
});
