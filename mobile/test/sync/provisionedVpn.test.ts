import { screen } from '@testing-library/react-native';
import { buildAssignedPolicy } from '../support/builders';
import { createTablet } from '../support/createTablet';
import {
  createAndroidTablet,
  openItem,
  VPN_PROFILE,
} from '../support/installSteps';
import { pressButton, pressControl } from '../support/interactions';
import { offerPayload } from '../support/payloads';
import { renderApp } from '../support/renderApp';
import { returnToApp } from '../support/returnToApp';

jest.useFakeTimers();

function buildVpnPolicy(server: string) {
  return buildAssignedPolicy({
    vpn: {
      server,
      type: 'IKEv2',
      remote_identifier: null,
      local_identifier: null,
      has_shared_secret: true,
      ca_cert_id: null,
      identity_cert_id: null,
    },
  });
}

async function connectVpn() {
  const tablet = await createAndroidTablet(VPN_PROFILE);
  tablet.item.payload.subject = VPN_PROFILE.server;
  tablet.server.state.view.policies = [buildVpnPolicy(VPN_PROFILE.server)];
  const app = await openItem(tablet);
  await pressButton('Done');
  await pressControl('tab', 'Device');
  await pressButton('Connect');
  return { ...app, installer: app.services.payloadInstaller };
}

function replaceVpnItem(server, subject: string) {
  server.state.view.action_items = [];
  offerPayload(server, '{}', { platform: 'android', type: 'vpn', subject });
}

it('connects from the Device tab', async () => {
  const { installer } = await connectVpn();

  expect(installer.isVpnConnected).toBe(true);
});

it('can be disconnected after an edit replaced its item', async () => {
  const { server, installer } = await connectVpn();
  replaceVpnItem(server, VPN_PROFILE.server);
  await returnToApp();
  expect(installer.isVpnConnected).toBe(true);

  await pressButton('Disconnect');

  expect(installer.isVpnConnected).toBe(false);
});

it("names the installed server after a restart, until the edit's item is installed", async () => {
  const { server, restartApp } = await connectVpn();
  server.state.view.policies[0].vpn.server = 'new.example.com';
  replaceVpnItem(server, 'new.example.com');
  await returnToApp();

  await restartApp();
  await pressControl('tab', 'Device');

  expect(screen.getByText(VPN_PROFILE.server)).toBeOnTheScreen();
});

it('is deleted when its policy is removed', async () => {
  const { server, installer } = await connectVpn();
  Object.assign(server.state.view, { policies: [], action_items: [] });

  await returnToApp();

  expect(installer).toMatchObject({ vpnProfile: null, isVpnConnected: false });
  expect(screen.queryByText('Company VPN')).not.toBeOnTheScreen();
});

it("is deleted when only another policy's VPN remains", async () => {
  const { server, installer } = await connectVpn();
  server.state.view.policies = [buildVpnPolicy('other.example.com')];
  replaceVpnItem(server, 'other.example.com');

  await returnToApp();

  expect(installer.vpnProfile).toBeNull();
});

it('is deleted at retirement', async () => {
  const { server, installer } = await connectVpn();
  server.state.closeEnrollments();

  await returnToApp();

  expect(installer).toMatchObject({ vpnProfile: null, isVpnConnected: false });
});

it('is deleted when an earlier enrollment left it', async () => {
  const tablet = await createTablet();
  const installer = tablet.services.payloadInstaller;
  await installer.provisionVpn({
    server: 'vpn.example.com',
    localIdentifier: 'leaver',
  });

  await renderApp(tablet);

  expect(installer.vpnProfile).toBeNull();
});
