import { screen } from '@testing-library/react-native';
import {
  createAndroidTablet,
  openItem,
  VPN_PROFILE,
} from '../support/installSteps';
import { fillField, pressButton } from '../support/interactions';

jest.useFakeTimers();

it('provisions IKEv2 with its shared secret', async () => {
  const { item, ...tablet } = await createAndroidTablet(VPN_PROFILE);

  const { services } = await openItem(tablet);

  expect(services.payloadInstaller.vpnProfiles).toEqual([
    {
      server: 'vpn.example.com',
      localIdentifier: 'tablets',
      credentials: { sharedSecret: VPN_PROFILE.shared_secret },
    },
  ]);
  expect(item).toMatchObject({ state: 'installed', confirmed_by: 'system' });
});

describe('IKEv2 without a shared secret', () => {
  const profile = { ...VPN_PROFILE, shared_secret: null };
  const login = { username: 'dana', password: 'vpn-login-password' };

  async function submitLogin() {
    await fillField('VPN user name', login.username);
    await fillField('VPN password', login.password);
    await pressButton('Set up VPN');
  }

  it('is provisioned with the login that the user enters', async () => {
    const { item, ...tablet } = await createAndroidTablet(profile);
    const { services } = await openItem(tablet);

    await submitLogin();

    expect(services.payloadInstaller.vpnProfiles).toMatchObject([
      { credentials: login },
    ]);
    expect(item.state).toBe('installed');
  });

  it('refuses an empty login', async () => {
    const { services } = await openItem(await createAndroidTablet(profile));

    await pressButton('Set up VPN');

    expect(screen.getByText('Enter your VPN user name')).toBeOnTheScreen();
    expect(services.payloadInstaller.vpnProfiles).toEqual([]);
  });

  it('keeps the login in the form after a cancelled dialog', async () => {
    const { services } = await openItem(await createAndroidTablet(profile));
    services.payloadInstaller.dialogResult = 'cancelled';

    await submitLogin();

    expect(screen.getByText('Nothing was installed')).toBeOnTheScreen();
    expect(screen.getByLabelText('VPN user name')).toHaveDisplayValue('dana');
  });

  it('neither stores the password nor sends it to the server', async () => {
    const { server, services } = await openItem(
      await createAndroidTablet(profile),
    );

    await submitLogin();

    expect(
      JSON.stringify([server.getRequests(), ...services.keyValueStore.items]),
    ).not.toContain(login.password);
  });
});

describe('IPSec', () => {
  const profile = { ...VPN_PROFILE, vpn_type: 'IPSec' } as const;

  it('shows its settings with the key masked', async () => {
    await openItem(await createAndroidTablet(profile));

    expect(screen.getByText('vpn.example.com')).toBeOnTheScreen();
    expect(screen.queryByText(profile.shared_secret)).not.toBeOnTheScreen();
  });

  it('reveals the key as selectable text', async () => {
    await openItem(await createAndroidTablet(profile));

    await pressButton('Show key');

    expect(screen.getByText(profile.shared_secret)).toHaveProp(
      'selectable',
      true,
    );
  });

  it('refers to the administrator when the policy has no key', async () => {
    await openItem(
      await createAndroidTablet({ ...profile, shared_secret: null }),
    );

    expect(screen.getByText('Ask your IT administrator')).toBeOnTheScreen();
  });

  it("links to the system's VPN settings", async () => {
    const { services } = await openItem(await createAndroidTablet(profile));

    await pressButton('Open VPN settings');

    expect(services.payloadInstaller.openedSettings).toEqual(['vpn']);
  });
});
