import { screen } from '@testing-library/react-native';
import { buildInboxMessage, buildUsage } from '../../../support/builders';
import {
  PHONE_WINDOW,
  pressButton,
  resizeWindow,
} from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

jest.useFakeTimers();

beforeEach(() => resizeWindow(PHONE_WINDOW));

describe('data use', () => {
  const renderWithRoamingUse = (usedMb: number) =>
    renderApp({
      view: {
        usage: buildUsage({
          home_mb: 0,
          roaming_mb: usedMb,
          roaming_limit_mb: 100,
        }),
      },
    });

  it.each([
    [90, 'Roaming data · Near limit'],
    [100, 'Roaming data · Limit reached'],
  ])('of %i%% has the banner "%s"', async (usedMb, expectedTitle) => {
    await renderWithRoamingUse(usedMb);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('has a reached limit above a near one', async () => {
    const usage = buildUsage({
      home_mb: 90,
      home_limit_mb: 100,
      roaming_mb: 100,
      roaming_limit_mb: 100,
    });

    await renderApp({ view: { usage } });

    expect(screen.getAllByText(/ data · /)[0]).toHaveTextContent(/reached/);
  });

  it('at its limit is not called "all set"', async () => {
    await renderWithRoamingUse(100);

    expect(screen.queryByText('You are all set')).not.toBeOnTheScreen();
  });
});

describe('the urgent banner', () => {
  it('shows only unread urgent messages', async () => {
    const messages = [
      buildInboxMessage({ title: 'Gate closed', priority: 'urgent' }),
      buildInboxMessage({ title: 'Stocktake' }),
    ];

    await renderApp({ view: { messages } });

    expect(
      screen.getByRole('button', { name: /Urgent message/ }),
    ).toHaveTextContent(/Gate closed/);
  });

  it('counts the urgent messages that do not fit', async () => {
    const messages = Array.from({ length: 4 }, () =>
      buildInboxMessage({ priority: 'urgent' }),
    );

    await renderApp({ view: { messages } });

    expect(screen.getAllByText(/^Urgent message/)).toHaveLength(2);
    expect(screen.getByText('2 more urgent messages')).toBeOnTheScreen();
  });

  it('is removed once its message is opened', async () => {
    const messages = [buildInboxMessage({ priority: 'urgent' })];
    await renderApp({ view: { messages } });

    await pressButton(/Urgent message/);
    await pressButton('Back');

    expect(screen.queryByText(/Urgent message/)).not.toBeOnTheScreen();
  });
});
