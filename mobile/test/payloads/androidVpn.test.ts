import { screen } from '@testing-library/react-native';
import {
  CA_BASE64,
  IDENTITY,
  LOGIN,
  openAndroidProfile,
  submitCertificatePassword,
  submitLogin,
  VPN_PROFILE,
} from '../support/installSteps';
import {
  fillField,
  LANDSCAPE_TABLET_WINDOW,
  PHONE_WINDOW,
  pressButton,
  resizeWindow,
} from '../support/interactions';
import { silenceWarnings } from '../support/silenceWarnings';

jest.useFakeTimers();
silenceWarnings();

/** The current server's default, and that of server 1.0. */
const DEFAULT_IDENTIFIERS = ['', VPN_PROFILE.server];

describe('with a shared secret', () => {
  it("is provisioned with the policy's identifier", async () => {
    const { item, services } = await openAndroidProfile(VPN_PROFILE);

    expect(services.payloadInstaller.vpnProfile).toEqual({
      server: 'vpn.example.com',
      localIdentifier: 'tablets',
      caCertificateBase64: null,
      sharedSecret: VPN_PROFILE.shared_secret,
      login: null,
    });
    expect(item).toMatchObject({ state: 'installed', confirmed_by: 'system' });
  });

  it.each(DEFAULT_IDENTIFIERS)(
    "replaces local_identifier %p with the tablet's own",
    async identifier => {
      const { services } = await openAndroidProfile({
        ...VPN_PROFILE,
        local_identifier: identifier,
      });

      const { platformId } = services.inventoryCollector.identifiers;
      expect(services.payloadInstaller.vpnProfile.localIdentifier).toBe(
        `tablet-${platformId}`,
      );
    },
  );
});

describe('with a login', () => {
  const profile = { ...VPN_PROFILE, shared_secret: null };

  it('is provisioned with the private CA and the login that the user enters', async () => {
    const { services } = await openAndroidProfile({
      ...profile,
      ca_certificate: CA_BASE64,
    });

    await submitLogin('VPN');

    expect(services.payloadInstaller.vpnProfile).toMatchObject({
      caCertificateBase64: CA_BASE64,
      login: LOGIN,
    });
  });

  it.each(DEFAULT_IDENTIFIERS)(
    'replaces local_identifier %p with the user name',
    async identifier => {
      const { services } = await openAndroidProfile({
        ...profile,
        local_identifier: identifier,
      });

      await submitLogin('VPN');

      expect(services.payloadInstaller.vpnProfile.localIdentifier).toBe('dana');
    },
  );

  it('refuses an empty login', async () => {
    const { services } = await openAndroidProfile(profile);

    await pressButton('Set up VPN');

    expect(screen.getByText('Enter your user name')).toBeOnTheScreen();
    expect(services.payloadInstaller.vpnProfile).toBeNull();
  });

  it('keeps the login in the form after a cancelled dialog', async () => {
    const { services } = await openAndroidProfile(profile);
    services.payloadInstaller.dialogResult = 'cancelled';

    await submitLogin('VPN');

    expect(screen.getByText('Nothing was installed')).toBeOnTheScreen();
    expect(screen.getByLabelText('VPN user name')).toHaveDisplayValue('dana');
  });

  it('keeps the login in the form when the list pane closes', async () => {
    await resizeWindow(LANDSCAPE_TABLET_WINDOW);
    await openAndroidProfile(profile);
    await fillField('VPN user name', 'dana');

    await resizeWindow(PHONE_WINDOW);

    expect(screen.getByLabelText('VPN user name')).toHaveDisplayValue('dana');
  });

  it('replaces a mistyped password on "Install again"', async () => {
    const { item, services } = await openAndroidProfile(profile);
    await submitLogin('VPN', 'mistyped');

    await pressButton('Install again');
    await submitLogin('VPN');

    expect(services.payloadInstaller.vpnProfile.login).toMatchObject(LOGIN);
    expect(item.state).toBe('installed');
  });

  it('neither stores the password nor sends it to the server', async () => {
    const { server, services } = await openAndroidProfile(profile);

    await submitLogin('VPN');

    expect(
      JSON.stringify([server.getRequests(), ...services.keyValueStore.items]),
    ).not.toContain(LOGIN.password);
  });
});

it('is provisioned with a certificate once the user enters its password', async () => {
  const { services } = await openAndroidProfile({
    ...VPN_PROFILE,
    shared_secret: null,
    identity: IDENTITY,
  });
  const { pkcs12Password } = services.payloadInstaller;

  await submitCertificatePassword(pkcs12Password);

  expect(services.payloadInstaller.vpnProfile).toMatchObject({
    localIdentifier: 'tablets',
    login: { pkcs12Base64: IDENTITY.pkcs12, password: pkcs12Password },
  });
});

it('fails IPSec, for which Android has no installer', async () => {
  const { item } = await openAndroidProfile({
    ...VPN_PROFILE,
    vpn_type: 'IPSec',
  });

  expect(item.state).toBe('failed');
});
