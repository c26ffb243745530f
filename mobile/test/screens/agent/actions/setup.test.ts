import { fireEvent, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_WINDOW_MS } from '../../../../src/components/buttons/doubleTapGuard';
import { actAndFlush } from '../../../support/actAndFlush';
import { createTablet } from '../../../support/createTablet';
import {
  LANDSCAPE_TABLET_WINDOW,
  PHONE_WINDOW,
  pressButton,
  pressControl,
  resizeWindow,
} from '../../../support/interactions';
import { offerPayload } from '../../../support/payloads';
import { renderApp } from '../../../support/renderApp';
import { returnToApp } from '../../../support/returnToApp';

jest.useFakeTimers();

/** An iPad with one item of each of `types`, named after it. */
async function createIpad(types: string[]) {
  const tablet = await createTablet();
  const items = types.map(type =>
    offerPayload(tablet.server, type, { type, name: type }),
  );
  return { ...tablet, items };
}

async function startSetup(tablet) {
  await renderApp(tablet);
  await pressControl('tab', /^Actions/);
  await pressButton('Start setup');
  return tablet;
}

async function installFirstItem() {
  await pressButton('Open in browser');
  await pressButton('I installed it');
}

beforeEach(() => resizeWindow(PHONE_WINDOW));

it("shows the steps before an iPad's first hand-off", async () => {
  const { services } = await startSetup(await createIpad(['wifi']));

  expect(screen.getByText(/tap Profile Downloaded/)).toBeOnTheScreen();
  expect(services.payloadInstaller.openedProfileUrls).toEqual([]);
});

it('hands off passcode, certificate, Wi-Fi, VPN and mail in that order', async () => {
  const { server, services, items } = await startSetup(
    await createIpad(['mail', 'vpn', 'wifi', 'ca_certificate', 'passcode']),
  );

  await installFirstItem();
  for (let index = 1; index < items.length; index++) {
    await pressButton('Install next');
    await pressButton('I installed it');
  }

  expect(services.payloadInstaller.openedProfileUrls).toEqual(
    items
      .reverse()
      .map(({ payload }) => `${server.url}/downloads/${payload.id}`),
  );
});

it('numbers the current item', async () => {
  await startSetup(await createIpad(['wifi', 'vpn', 'mail']));
  await installFirstItem();

  await pressButton('Install next');

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

it('does not count items that were installed before', async () => {
  const tablet = await createIpad(['passcode', 'wifi', 'vpn']);
  tablet.items[0].state = 'installed';

  await startSetup(tablet);

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

it('counts an item that arrives meanwhile', async () => {
  const { server } = await startSetup(await createIpad(['wifi', 'vpn']));
  offerPayload(server, 'mail', { type: 'mail' });

  await returnToApp();

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

it('returns to a skipped item after the last one', async () => {
  await startSetup(await createIpad(['wifi', 'vpn']));

  await pressButton('Skip');
  await installFirstItem();

  expect(screen.getByText('Next: wifi')).toBeOnTheScreen();
  expect(screen.queryByText('Setup complete')).not.toBeOnTheScreen();
});

it('ends with "Setup complete"', async () => {
  await startSetup(await createIpad(['wifi']));

  await installFirstItem();

  expect(screen.getByText('Setup complete')).toBeOnTheScreen();
});

it('is not complete while an item needs a newer app', async () => {
  await startSetup(await createIpad(['wifi', 'web_filter']));

  await installFirstItem();

  expect(screen.getByText('Ready to use')).toBeOnTheScreen();
  expect(screen.queryByText('Setup complete')).not.toBeOnTheScreen();
});

it('opens an item from the list beside the steps on a landscape tablet', async () => {
  await resizeWindow(LANDSCAPE_TABLET_WINDOW);
  await startSetup(await createIpad(['wifi', 'vpn', 'mail']));

  await pressButton(/^mail/);

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

describe('the remaining items on a portrait tablet', () => {
  beforeEach(async () => {
    await resizeWindow({ width: 820, height: 1180 });
    await startSetup(await createIpad(['wifi', 'vpn', 'mail']));
    await pressButton('Open in browser');
  });

  it('can be opened after an installation', async () => {
    await pressButton('I installed it');

    await pressButton(/^mail/);

    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  });

  it('ignore a double tap of "I installed it"', async () => {
    fireEvent(
      screen.getByRole('button', { name: 'I installed it' }),
      'pressIn',
    );
    await pressButton('I installed it');

    await pressButton(/^mail/);
    await actAndFlush(() => jest.advanceTimersByTime(DOUBLE_TAP_WINDOW_MS));

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });
});

it('does not confirm the next item on a double tap of "Install next"', async () => {
  const { items } = await startSetup(await createIpad(['wifi', 'vpn']));
  await installFirstItem();

  fireEvent(screen.getByRole('button', { name: 'Install next' }), 'pressIn');
  await pressButton('Install next');
  await actAndFlush(() => jest.advanceTimersByTime(300));
  await pressButton('I installed it');

  expect(items[1].state).toBe('awaiting_confirmation');
});
