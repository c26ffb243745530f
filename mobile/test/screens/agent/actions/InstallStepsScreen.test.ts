import { screen } from '@testing-library/react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import {
  createTabletWithItem,
  ITEM_NAME,
  openItem,
} from '../../../support/installSteps';
import { pressButton, pressControl } from '../../../support/interactions';
import { returnToApp } from '../../../support/returnToApp';
import { silenceWarnings } from '../../../support/silenceWarnings';

jest.useFakeTimers();

const FILE_ROUTE = 'GET /payloads/:id/file';

async function handOffProfile() {
  const app = await openItem(await createTabletWithItem());
  await pressButton('Open in browser');
  return app;
}

describe('a verified iPadOS profile', () => {
  it('opens its short-lived URL and awaits confirmation', async () => {
    const { item, server, services } = await handOffProfile();

    expect(services.payloadInstaller.openedProfileUrls).toEqual([
      `${server.url}/downloads/${item.payload.id}`,
    ]);
    expect(item.state).toBe('awaiting_confirmation');
    expect(screen.getByText('Awaiting confirmation')).toBeOnTheScreen();
  });

  it('leaves no file on disk', async () => {
    const { services } = await handOffProfile();

    expect(services.fileDownloader.files.size).toBe(0);
  });

  it('is installed when the user confirms it', async () => {
    const { item } = await handOffProfile();

    await pressButton('I installed it');

    expect(item).toMatchObject({ state: 'installed', confirmed_by: 'user' });
  });

  it('is handed off again on "Try again"', async () => {
    const { services } = await handOffProfile();

    await pressButton('Try again');

    expect(services.payloadInstaller.openedProfileUrls).toHaveLength(2);
  });

  it('shows its steps after a restart without another download', async () => {
    const { server, restartApp } = await handOffProfile();
    server.clearRequests();

    await restartApp();
    await pressControl('tab', /^Actions/);
    await pressButton(ITEM_NAME);

    expect(screen.getByText(/tap Profile Downloaded/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'I installed it' }),
    ).toBeEnabled();
    expect(server.getRequests(FILE_ROUTE)).toEqual([]);
  });

  it('sends an offline confirmation on reconnect', async () => {
    const { item, services } = await handOffProfile();
    await actAndFlush(() => services.networkMonitor.setOnline(false));
    await pressButton('I installed it');

    await actAndFlush(() => services.networkMonitor.setOnline(true));

    expect(item.state).toBe('installed');
  });

  it('can be installed again after a mistaken confirmation', async () => {
    const { item, services } = await handOffProfile();
    await pressButton('I installed it');
    await pressButton('Done');
    await pressButton(ITEM_NAME);

    await pressButton('Install again');

    expect(services.payloadInstaller.openedProfileUrls).toHaveLength(2);
    expect(item.state).toBe('awaiting_confirmation');
  });
});

describe('a hash mismatch', () => {
  async function openDamagedItem() {
    const { item, ...tablet } = await createTabletWithItem({}, 'intact');
    tablet.server.state.payloadFiles.set(item.payload.id, 'damaged');
    return { item, ...(await openItem(tablet)) };
  }

  it('fails the item', async () => {
    const { item } = await openDamagedItem();

    expect(item).toMatchObject({
      state: 'failed',
      failure_reason: 'hash_mismatch',
    });
    expect(screen.getByText('File damaged, retry')).toBeOnTheScreen();
  });

  it('deletes the file without a hand-off', async () => {
    const { services } = await openDamagedItem();

    expect(services.fileDownloader.files.size).toBe(0);
    expect(services.payloadInstaller.openedProfileUrls).toEqual([]);
  });

  it('is cleared by a retry that downloads the intact file', async () => {
    const { item, server } = await openDamagedItem();
    server.state.payloadFiles.set(item.payload.id, 'intact');

    await pressButton('Try again');

    expect(item.state).toBe('awaiting_confirmation');
  });
});

it.each([
  [FILE_ROUTE, 500],
  [FILE_ROUTE, 'timeout'],
  [FILE_ROUTE, 'captive_portal'],
  ['POST /payloads/:id/download-url', 'timeout'],
] as const)(
  'leaves the item pending when %s fails with %s',
  async (route, fault) => {
    const { item, ...tablet } = await createTabletWithItem();
    tablet.server.setFault(route, fault);

    await openItem(tablet);

    expect(item.state).toBe('pending');
    expect(screen.getByText('The download did not finish')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  },
);

it('skips the hand-off when the user leaves during the download', async () => {
  const { item, server, services } = await openItem(
    await createTabletWithItem(),
  );
  const releaseResponses = server.holdResponses(FILE_ROUTE);
  await pressButton('Open in browser');
  await pressButton('Back');

  await actAndFlush(releaseResponses);

  expect(services.payloadInstaller.openedProfileUrls).toEqual([]);
  expect(item.state).toBe('downloaded');
});

it('reports an item that is cancelled while its steps are open', async () => {
  const { server } = await handOffProfile();
  server.state.view.action_items = [];

  await returnToApp();

  expect(screen.getByText('This item was cancelled')).toBeOnTheScreen();
  expect(screen.queryByText('I installed it')).not.toBeOnTheScreen();
});

it('reports an item that was cancelled after the last check-in', async () => {
  const { server } = await handOffProfile();
  server.state.view.action_items = [];
  server.state.payloadFiles.clear();

  await pressButton('Try again');

  expect(screen.getByText('This item was cancelled')).toBeOnTheScreen();
});

it('disables another download while offline', async () => {
  const { services } = await handOffProfile();

  await actAndFlush(() => services.networkMonitor.setOnline(false));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
});

describe('an installer that rejects', () => {
  silenceWarnings();

  it('fails the item', async () => {
    const { item, ...tablet } = await createTabletWithItem();
    jest
      .spyOn(tablet.services.payloadInstaller, 'openProfileUrl')
      .mockRejectedValue(new Error('Unable to open URL'));
    await openItem(tablet);

    await pressButton('Open in browser');

    expect(item).toMatchObject({
      state: 'failed',
      failure_reason: 'install_failed',
    });
  });
});
