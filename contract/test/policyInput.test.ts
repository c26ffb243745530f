import { describe, expect, it } from 'vitest';
import { newPolicySchema, policyUpdateSchema } from '../src';

const WIFI = { ssid: 'Warehouse', security: 'WPA2', password: 'passphrase' };
const MAIL = { server: 'mail.example.com', port: 993 };
const VPN = { server: 'vpn.example.com', type: 'IKEv2' };
const POLICY = { name: 'Depot', wifi: WIFI, mail: MAIL, vpn: VPN };
const CERTIFICATE_ID = '3b6f1c1e-52a4-4c0b-9d57-0a8f2e7c4d19';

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

    it.each([
      '',
      'https://example.com',
      'example.com:993',
      'two words',
      '999.999.999.999',
      '192.168.1',
    ])('refuses %j', host => {
      expect(validateField(path, host)).toEqual([path]);
    });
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

it('refuses an SSID of only spaces', () => {
  expect(validateField('wifi.ssid', '   ')).toEqual(['wifi.ssid']);
});

it('says that Android cannot use a non-ASCII Wi-Fi password', () => {
  const wifi = { ...WIFI, password: 'Lager-Köln-£2027' };

  const { error } = newPolicySchema.safeParse({ name: 'Depot', wifi });

  expect(error.issues).toMatchObject([
    {
      path: ['wifi', 'password'],
      message: expect.stringContaining('Android cannot use'),
    },
  ]);
});

describe('enterprise Wi-Fi', () => {
  const EAP = {
    method: 'peap',
    ca_cert_id: CERTIFICATE_ID,
    server_names: ['radius.example.com', '*.example.com'],
  };
  const ENTERPRISE_WIFI = { ssid: 'Corporate', security: 'WPA2', eap: EAP };

  it('needs no password', () => {
    expect(listInvalidPaths({ wifi: ENTERPRISE_WIFI })).toEqual([]);
  });

  it.each([
    [{ password: 'passphrase' }, 'wifi.password'],
    [{ security: 'open' }, 'wifi.security'],
  ])('refuses %j', (fields, path) => {
    expect(
      listInvalidPaths({ wifi: { ...ENTERPRISE_WIFI, ...fields } }),
    ).toEqual([path]);
  });

  it.each([
    [{ ca_cert_id: null }, 'ca_cert_id'],
    [{ server_names: [] }, 'server_names'],
    [{ server_names: ['*'] }, 'server_names.0'],
    [{ server_names: ['*.com'] }, 'server_names.0'],
    [{ server_names: ['a.example.com;b.example.com'] }, 'server_names.0'],
    [{ method: 'tls' }, 'identity_cert_id'],
    [{ identity_cert_id: CERTIFICATE_ID }, 'identity_cert_id'],
  ])('refuses eap with %j', (fields, path) => {
    const wifi = { ...ENTERPRISE_WIFI, eap: { ...EAP, ...fields } };

    expect(listInvalidPaths({ wifi })).toEqual([`wifi.eap.${path}`]);
  });
});

describe('mail', () => {
  const EXCHANGE = { type: 'exchange', server: 'outlook.office365.com' };

  it('needs only the server of Exchange', () => {
    expect(listInvalidPaths({ mail: EXCHANGE })).toEqual([]);
  });

  it.each([
    [{ type: 'imap' }, 'mail.port'],
    [{ port: 993 }, 'mail.port'],
    [{ ssl: false }, 'mail.ssl'],
    [{ outgoing_server: 'smtp.example.com' }, 'mail.outgoing_server'],
  ])('refuses the Exchange settings with %j', (fields, path) => {
    expect(listInvalidPaths({ mail: { ...EXCHANGE, ...fields } })).toEqual([
      path,
    ]);
  });
});

describe.each(['ca_cert_id', 'identity_cert_id'])('vpn.%s', key => {
  it.each([
    [{ type: 'IPSec' }, 'vpn.type'],
    [{ shared_secret: 'secret' }, 'vpn.shared_secret'],
  ])('refuses %j beside it', (fields, path) => {
    expect(
      listInvalidPaths({ vpn: { ...VPN, [key]: CERTIFICATE_ID, ...fields } }),
    ).toEqual([path]);
  });
});

describe.each(['min_ios_version', 'min_android_version'])('%s', path => {
  it.each(['17', '17.10', '17.5.1', null])('accepts %j', version => {
    expect(validateField(path, version)).toEqual([]);
  });

  it.each(['', 'iOS 17', '17.', '17,5', 17])('refuses %j', version => {
    expect(validateField(path, version)).toEqual([path]);
  });
});
