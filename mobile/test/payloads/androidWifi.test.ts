import { screen } from '@testing-library/react-native';
import {
  CA_BASE64,
  createAndroidTablet,
  IDENTITY,
  LOGIN,
  openAndroidProfile,
  openItem,
  submitCertificatePassword,
  submitLogin,
  WIFI_PROFILE,
} from '../support/installSteps';
import { pressButton } from '../support/interactions';
import { silenceWarnings } from '../support/silenceWarnings';

jest.useFakeTimers();
silenceWarnings();

const EAP_SERVER = {
  ca_certificate: CA_BASE64,
  domain_suffixes: ['radius.example.com'],
};

function openEnterpriseNetwork(eap) {
  return openAndroidProfile({
    type: 'wifi',
    ssid: 'Staff',
    security: 'WPA2',
    eap: { ...EAP_SERVER, ...eap },
  });
}

it('passes the network to the system dialog', async () => {
  const { services } = await openAndroidProfile(WIFI_PROFILE);

  expect(services.payloadInstaller.wifiNetworks).toEqual([
    {
      ssid: 'R&D <Süd>',
      security: 'WPA2',
      isHidden: false,
      password: WIFI_PROFILE.password,
      enterprise: null,
    },
  ]);
});

it('marks a hidden network', async () => {
  const { services } = await openAndroidProfile({
    ...WIFI_PROFILE,
    is_hidden: true,
  });

  expect(services.payloadInstaller.wifiNetworks).toMatchObject([
    { isHidden: true },
  ]);
});

it.each([
  ['installed', { state: 'installed', confirmed_by: 'system' }],
  ['unconfirmed', { state: 'awaiting_confirmation' }],
  ['failed', { state: 'failed', failure_reason: 'install_failed' }],
  ['cancelled', { state: 'downloaded' }],
] as const)('records the dialog result %s', async (result, expectedItem) => {
  const tablet = await createAndroidTablet(WIFI_PROFILE);
  tablet.services.payloadInstaller.dialogResult = result;

  const { item } = await openItem(tablet);

  expect(item).toMatchObject(expectedItem);
});

it('fails a network whose password is not ASCII', async () => {
  const { item } = await openAndroidProfile({
    ...WIFI_PROFILE,
    password: 'Dépôt-Nord-€',
  });

  expect(item).toMatchObject({
    state: 'failed',
    failure_reason: 'install_failed',
  });
});

it('offers a retry, and no confirmation, after a cancelled dialog', async () => {
  const tablet = await createAndroidTablet(WIFI_PROFILE);
  tablet.services.payloadInstaller.dialogResult = 'cancelled';

  await openItem(tablet);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  expect(screen.queryByText('I installed it')).not.toBeOnTheScreen();
});

it('stays installed when the dialog of "Install again" is cancelled', async () => {
  const { item, services } = await openAndroidProfile(WIFI_PROFILE);
  services.payloadInstaller.dialogResult = 'cancelled';

  await pressButton('Install again');

  expect(services.payloadInstaller.wifiNetworks).toHaveLength(2);
  expect(item.state).toBe('installed');
});

it('keeps the password out of files and storage', async () => {
  const { services } = await openAndroidProfile(WIFI_PROFILE);

  expect(services.fileDownloader.files.size).toBe(0);
  expect([...services.keyValueStore.items.values()].join()).not.toContain(
    WIFI_PROFILE.password,
  );
});

it('asks for an update when the file has an unknown EAP method', async () => {
  const { services } = await openEnterpriseNetwork({
    method: 'ttls',
    identity: null,
  });

  expect(screen.getByText('Update Tabard to install this')).toBeOnTheScreen();
  expect(services.payloadInstaller.wifiNetworks).toEqual([]);
});

describe('PEAP', () => {
  const eap = { method: 'peap', identity: null };

  it('joins the CA and the server names with the login that the user enters', async () => {
    const { services } = await openEnterpriseNetwork(eap);

    await submitLogin('Wi-Fi');

    expect(services.payloadInstaller.wifiNetworks[0].enterprise).toEqual({
      caCertificateBase64: CA_BASE64,
      domainSuffixes: ['radius.example.com'],
      login: { ...LOGIN, pkcs12Base64: null },
    });
  });

  it('neither stores the password nor sends it to the server', async () => {
    const { server, services } = await openEnterpriseNetwork(eap);

    await submitLogin('Wi-Fi');

    expect(
      JSON.stringify([server.getRequests(), ...services.keyValueStore.items]),
    ).not.toContain(LOGIN.password);
  });
});

describe('EAP-TLS', () => {
  const eap = { method: 'tls', identity: IDENTITY };

  it("uses the certificate's name as the EAP identity", async () => {
    const { payloadInstaller } = (await openEnterpriseNetwork(eap)).services;

    await submitCertificatePassword(payloadInstaller.pkcs12Password);

    expect(payloadInstaller.wifiNetworks[0].enterprise.login).toEqual({
      username: IDENTITY.name,
      password: payloadInstaller.pkcs12Password,
      pkcs12Base64: IDENTITY.pkcs12,
    });
  });

  it('reports a wrong certificate password without failing the item', async () => {
    const { item } = await openEnterpriseNetwork(eap);

    await submitCertificatePassword('mistyped');

    expect(
      screen.getByText('This password does not open the certificate'),
    ).toBeOnTheScreen();
    expect(item.state).toBe('downloaded');
  });
});
