import { expect, it } from 'vitest';
import { MAIL, VPN, WIFI } from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';

it.each([
  [
    'a passcode',
    { passcode_required: true, min_passcode_len: 8 },
    { type: 'passcode', min_passcode_len: 8 },
  ],
  [
    'secured Wi-Fi',
    { wifi: WIFI },
    { type: 'wifi', ...WIFI, is_hidden: false },
  ],
  [
    'open Wi-Fi',
    { wifi: { ssid: 'Guest', security: 'open' } },
    {
      type: 'wifi',
      ssid: 'Guest',
      security: 'open',
      password: null,
      is_hidden: false,
    },
  ],
  [
    'mail with the default outgoing server',
    { mail: MAIL },
    { type: 'mail', ...MAIL, outgoing_server: MAIL.server, outgoing_port: 587 },
  ],
  [
    'a VPN with the default identifiers',
    { vpn: VPN },
    {
      type: 'vpn',
      vpn_type: 'IKEv2',
      server: VPN.server,
      remote_identifier: VPN.server,
      local_identifier: '',
      shared_secret: VPN.shared_secret,
    },
  ],
])('renders %s as JSON', async (_section, policyFields, expectedProfile) => {
  const { device, item } = await createPolicyScenario(
    { wifi: null, ...policyFields },
    { platform: 'android' },
  );

  const response = await device.client.get(`/payloads/${item.payload.id}/file`);

  expect(response.data).toEqual(expectedProfile);
});
