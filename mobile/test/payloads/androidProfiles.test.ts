import type { AndroidProfile } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { buildAssignedPolicy } from '../support/builders';
import {
  createAndroidTablet,
  ITEM_NAME,
  openItem,
  WIFI_PROFILE,
} from '../support/installSteps';
import { pressButton, pressControl } from '../support/interactions';

jest.useFakeTimers();

describe('Wi-Fi', () => {
  it('passes the network to the system dialog', async () => {
    const { services } = await openItem(
      await createAndroidTablet(WIFI_PROFILE),
    );

    expect(services.payloadInstaller.wifiNetworks).toEqual([
      { ssid: 'R&D <Süd>', security: 'WPA2', password: WIFI_PROFILE.password },
    ]);
  });

  it.each([
    ['installed', { state: 'installed', confirmed_by: 'system' }],
    ['failed', { state: 'failed', failure_reason: 'install_failed' }],
    ['cancelled', { state: 'downloaded' }],
  ] as const)('records the dialog result %s', async (result, expectedItem) => {
    const { item, ...tablet } = await createAndroidTablet(WIFI_PROFILE);
    tablet.services.payloadInstaller.dialogResult = result;

    await openItem(tablet);

    expect(item).toMatchObject(expectedItem);
  });

  it('offers a retry, and no confirmation, after a cancelled dialog', async () => {
    const tablet = await createAndroidTablet(WIFI_PROFILE);
    tablet.services.payloadInstaller.dialogResult = 'cancelled';

    await openItem(tablet);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
    expect(screen.queryByText('I installed it')).not.toBeOnTheScreen();
  });

  it('keeps the password out of files and storage', async () => {
    const { services } = await openItem(
      await createAndroidTablet(WIFI_PROFILE),
    );

    expect(services.fileDownloader.files.size).toBe(0);
    expect([...services.keyValueStore.items.values()].join()).not.toContain(
      WIFI_PROFILE.password,
    );
  });
});

describe('passcode', () => {
  it.each([
    [4, 'medium'],
    [5, 'high'],
    [16, 'high'],
  ])('maps the length %i to the complexity %s', async (length, complexity) => {
    const tablet = await createAndroidTablet({
      type: 'passcode',
      min_passcode_len: length,
    });
    tablet.server.state.view.policies = [
      buildAssignedPolicy({
        passcode_required: true,
        min_passcode_len: length,
      }),
    ];
    const { services } = await openItem(tablet);

    await pressButton('Set screen lock');

    expect(services.payloadInstaller.passcodeComplexities).toEqual([
      complexity,
    ]);
  });
});

describe('mail', () => {
  const mailProfile: AndroidProfile = {
    type: 'mail',
    server: 'imap.example.com',
    port: 993,
    ssl: true,
    outgoing_server: 'smtp.example.com',
    outgoing_port: 587,
  };

  it('shows the settings as selectable text', async () => {
    await openItem(await createAndroidTablet(mailProfile));

    for (const value of [
      'imap.example.com',
      '993',
      'smtp.example.com',
      '587',
    ]) {
      expect(screen.getByText(value)).toHaveProp('selectable', true);
    }
  });

  it('shows the settings of an installed item after a restart', async () => {
    const { restartApp } = await openItem(
      await createAndroidTablet(mailProfile),
    );
    await pressButton('I installed it');

    await restartApp();
    await pressControl('tab', 'Actions');
    await pressButton(ITEM_NAME);

    expect(screen.getByText('imap.example.com')).toBeOnTheScreen();
  });
});
