import type { ActionItem } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import { buildActionItem, buildPayload } from '../../../support/builders';
import { pressControl } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

jest.useFakeTimers();

async function openActions(items: ActionItem[]) {
  const app = await renderApp({ view: { action_items: items } });
  await pressControl('tab', /^Actions/);
  return app;
}

it('says that there is nothing to install', async () => {
  await openActions([]);

  expect(screen.getByText('Nothing to install.')).toBeOnTheScreen();
});

it('asks for an update beside an item of an unknown type', async () => {
  await openActions([
    buildActionItem({ payload: buildPayload({ type: 'web_filter' }) }),
  ]);

  expect(screen.getByText('Update Tabard to install this')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing to install.')).not.toBeOnTheScreen();
});

it('lists installed items below the open ones', async () => {
  await openActions([
    buildActionItem({ state: 'installed', confirmed_by: 'system' }),
    buildActionItem({ state: 'failed', failure_reason: 'hash_mismatch' }),
  ]);

  const rows = screen.getAllByRole('button', { name: /Wi-Fi profile/ });
  expect(rows[0]).toHaveTextContent(/File damaged, retry/);
  expect(rows[1]).toHaveTextContent(/Installed/);
});

it('does not tell the employee who confirmed an item', async () => {
  await openActions([
    buildActionItem({ state: 'installed', confirmed_by: 'user' }),
  ]);

  expect(
    screen.getByRole('button', { name: /Installed/ }),
  ).not.toHaveTextContent(/Confirmed by/);
});

it.each([
  ['pending', true],
  ['downloaded', true],
  ['failed', true],
  ['awaiting_confirmation', false],
] as const)(
  'offline, sets disabled on a %s item to %s',
  async (state, disabled) => {
    const { services } = await openActions([buildActionItem({ state })]);

    await actAndFlush(() => services.networkMonitor.setOnline(false));

    expect(
      screen.getByRole('button', { name: /Wi-Fi profile/, disabled }),
    ).toBeOnTheScreen();
  },
);
