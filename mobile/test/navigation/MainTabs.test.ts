import { screen } from '@testing-library/react-native';
import {
  buildActionItem,
  buildInboxMessage,
  TIMESTAMP,
} from '../support/builders';
import {
  LANDSCAPE_TABLET_WINDOW,
  PHONE_WINDOW,
  pressButton,
  pressControl,
  resizeWindow,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

beforeEach(() => resizeWindow(PHONE_WINDOW));

it.each([
  ['employee', 'Home'],
  ['admin', 'Devices'],
] as const)(
  'gives an %s five tabs, starting on %s',
  async (session, firstTabName) => {
    await renderApp({ session });

    expect(screen.getAllByRole('tab')).toHaveLength(5);
    expect(screen.getByRole('tab', { name: firstTabName })).toBeSelected();
  },
);

it('switches an enrolled admin to the console tabs', async () => {
  await renderApp({ session: 'enrolled_admin' });

  await pressControl('tab', 'Console');

  expect(screen.getByRole('tab', { name: 'Devices' })).toBeSelected();
  expect(screen.queryByRole('tab', { name: 'Home' })).not.toBeOnTheScreen();
});

it("lists both sections in an enrolled admin's sidebar", async () => {
  await resizeWindow(LANDSCAPE_TABLET_WINDOW);

  await renderApp({ session: 'enrolled_admin' });

  expect(screen.getAllByRole('tab')).toHaveLength(10);
});

it('counts the items that are not installed on the Actions tab', async () => {
  const actionItems = [
    buildActionItem({ state: 'pending' }),
    buildActionItem({ state: 'failed' }),
    buildActionItem({ state: 'installed' }),
  ];

  await renderApp({ view: { action_items: actionItems } });

  expect(screen.getByRole('tab', { name: 'Actions, 2' })).toBeOnTheScreen();
});

it('counts unread messages on the Messages tab', async () => {
  const messages = [
    buildInboxMessage({ read_at: null }),
    buildInboxMessage({ read_at: TIMESTAMP }),
  ];

  await renderApp({ view: { messages } });

  expect(screen.getByRole('tab', { name: 'Messages, 1' })).toBeOnTheScreen();
});

it('hides the capsule bar on a pushed screen', async () => {
  await renderApp();

  await pressButton('Account');

  expect(screen.queryByRole('tab', { name: 'Home' })).not.toBeOnTheScreen();
});

it('keeps a pushed screen open beside the sidebar after rotation', async () => {
  await renderApp();
  await pressButton('Account');

  await resizeWindow(LANDSCAPE_TABLET_WINDOW);

  expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it("returns to a tab's root when its sidebar row is pressed again", async () => {
  await resizeWindow(LANDSCAPE_TABLET_WINDOW);
  await renderApp();
  await pressButton('Account');

  await pressControl('tab', 'Home');

  expect(
    await screen.findByRole('heading', { name: 'Home' }),
  ).toBeOnTheScreen();
});
