import { hash } from 'node:crypto';
import { parse } from 'plist';
import { expect, it } from 'vitest';
import {
  assignPolicy,
  createPolicy,
  editPolicy,
  MAIL,
  VPN,
  WIFI,
} from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';
import { getData } from '../support/TestClient';

async function downloadProfile(device) {
  const [{ payload }] = (await device.checkIn()).action_items;
  const { bytes } = await device.client.get(`/payloads/${payload.id}/file`);
  expect(hash('sha256', bytes)).toBe(payload.sha256);
  return parse(bytes.toString());
}

/** Returns the keys that are specific to the section's payload type. */
async function renderSection(policyFields) {
  const { device } = await createPolicyScenario({
    name: 'Depot',
    wifi: null,
    ...policyFields,
  });
  const [payload] = (await downloadProfile(device)).PayloadContent;
  const {
    PayloadIdentifier,
    PayloadUUID,
    PayloadDisplayName,
    PayloadVersion,
    ...specificKeys
  } = payload;
  return specificKeys;
}

it('renders the passcode length', async () => {
  const payload = await renderSection({
    passcode_required: true,
    min_passcode_len: 9,
  });

  expect(payload).toEqual({
    PayloadType: 'com.apple.mobiledevice.passwordpolicy',
    forcePIN: true,
    minLength: 9,
  });
});

it.each([
  ['WPA2', { EncryptionType: 'WPA2', Password: WIFI.password }],
  ['WPA3', { EncryptionType: 'WPA3', Password: WIFI.password }],
  ['open', { EncryptionType: 'None' }],
])('renders %s Wi-Fi', async (security, expectedKeys) => {
  const payload = await renderSection({ wifi: { ...WIFI, security } });

  expect(payload).toEqual({
    PayloadType: 'com.apple.wifi.managed',
    SSID_STR: WIFI.ssid,
    AutoJoin: true,
    ...expectedKeys,
  });
});

it('keeps the spaces around an SSID', async () => {
  const payload = await renderSection({ wifi: { ...WIFI, ssid: ' Bay 2 ' } });

  expect(payload.SSID_STR).toBe(' Bay 2 ');
});

it('renders both mail servers', async () => {
  const payload = await renderSection({
    mail: {
      server: 'imap.example.com',
      port: 143,
      ssl: false,
      outgoing_server: 'smtp.example.com',
      outgoing_port: 25,
    },
  });

  expect(payload).toMatchObject({
    PayloadType: 'com.apple.mail.managed',
    IncomingMailServerHostName: 'imap.example.com',
    IncomingMailServerPortNumber: 143,
    IncomingMailServerUseSSL: false,
    OutgoingMailServerHostName: 'smtp.example.com',
    OutgoingMailServerPortNumber: 25,
    OutgoingMailServerUseSSL: false,
  });
});

it.each([
  [
    VPN.shared_secret,
    { AuthenticationMethod: 'SharedSecret', SharedSecret: VPN.shared_secret },
  ],
  [null, { AuthenticationMethod: 'None', ExtendedAuthEnabled: 1 }],
])(
  'renders IKEv2 with shared_secret %s',
  async (shared_secret, expectedKeys) => {
    const payload = await renderSection({
      vpn: {
        ...VPN,
        shared_secret,
        remote_identifier: 'gateway',
        local_identifier: 'tablets',
      },
    });

    expect(payload).toEqual({
      PayloadType: 'com.apple.vpn.managed',
      UserDefinedName: 'Depot',
      VPNType: 'IKEv2',
      IKEv2: {
        RemoteAddress: VPN.server,
        RemoteIdentifier: 'gateway',
        LocalIdentifier: 'tablets',
        ...expectedKeys,
      },
    });
  },
);

it.each([
  [null, {}],
  ['tablets', { LocalIdentifier: 'tablets', LocalIdentifierType: 'KeyID' }],
])(
  'renders IPSec with local_identifier %s',
  async (local_identifier, expectedKeys) => {
    const payload = await renderSection({
      vpn: { ...VPN, type: 'IPSec', local_identifier },
    });

    expect(payload.IPSec).toEqual({
      RemoteAddress: VPN.server,
      AuthenticationMethod: 'SharedSecret',
      XAuthEnabled: 1,
      SharedSecret: new TextEncoder().encode(VPN.shared_secret),
      ...expectedKeys,
    });
  },
);

it('renders IPSec without a shared secret', async () => {
  const payload = await renderSection({
    vpn: { server: VPN.server, type: 'IPSec' },
  });

  expect(payload.IPSec).toEqual({
    RemoteAddress: VPN.server,
    AuthenticationMethod: 'SharedSecret',
    XAuthEnabled: 1,
  });
});

it('keeps XML characters in the SSID and the password through a rename', async () => {
  const wifi = {
    ssid: 'R&D <Süd>',
    security: 'WPA2',
    password: 'a&b&amp;"c<9>',
  };
  const { adminClient, policy, device } = await createPolicyScenario({ wifi });

  await editPolicy(adminClient, policy, { name: 'Renamed' });

  expect((await downloadProfile(device)).PayloadContent).toMatchObject([
    { SSID_STR: wifi.ssid, Password: wifi.password },
  ]);
});

it('changes only the edited key between versions, so that iPadOS replaces the profile', async () => {
  const { adminClient, policy, device } = await createPolicyScenario();
  const firstProfile = await downloadProfile(device);

  await editPolicy(adminClient, policy, {
    wifi: { ...WIFI, password: 'new-passphrase' },
  });

  expect(await downloadProfile(device)).toEqual({
    ...firstProfile,
    PayloadContent: [
      { ...firstProfile.PayloadContent[0], Password: 'new-passphrase' },
    ],
  });
});

it.each(['PayloadIdentifier', 'PayloadUUID'])(
  'gives each section of each policy its own %s',
  async key => {
    const { adminClient, device } = await createPolicyScenario({ mail: MAIL });
    const secondPolicy = await createPolicy(adminClient, {
      wifi: { ...WIFI, ssid: 'Yard' },
    });
    await assignPolicy(adminClient, secondPolicy.id, device.id);
    const { action_items } = await device.checkIn();

    const files = await Promise.all(
      action_items.map(({ payload }) =>
        getData(device.client.get(`/payloads/${payload.id}/file`)),
      ),
    );

    expect(new Set(files.map(file => parse(file)[key])).size).toBe(3);
  },
);
