import type { Usage } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import type { UsageAccess } from '../../../../src/services/UsageCounter';
import { buildUsage } from '../../../support/builders';
import { createTablet } from '../../../support/createTablet';
import { pressButton, pressControl } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { returnToApp } from '../../../support/returnToApp';

jest.useFakeTimers({ now: Date.parse('2026-03-20T12:00:00Z') });

async function openDataUse(
  overrides: Partial<Usage>,
  access: UsageAccess = 'unsupported',
) {
  const tablet = await createTablet({ view: { usage: buildUsage(overrides) } });
  tablet.services.usageCounter.access = access;
  await renderApp(tablet);
  await pressControl('tab', 'Data use');
  return tablet;
}

it('shows 850 of 1,000 MB as 85% in the warning state', async () => {
  await openDataUse({ home_mb: 850, roaming_mb: 0, home_limit_mb: 1000 });

  expect(
    screen.getByRole('progressbar', { name: 'Home data' }),
  ).toHaveAccessibilityValue({ now: 85 });
  expect(screen.getByText('Near limit')).toBeOnTheScreen();
});

it('shows "Limit reached" at 100%', async () => {
  await openDataUse({ home_mb: 1000, roaming_mb: 0, home_limit_mb: 1000 });

  expect(screen.getByText('Limit reached')).toBeOnTheScreen();
});

it('dates figures that were kept from before the period', async () => {
  await openDataUse({
    home_mb: 4500,
    roaming_mb: 0,
    recorded_at: '2026-02-20T12:00:00.000Z',
  });

  expect(screen.getByText(/figures are from 20 Feb 2026/)).toBeOnTheScreen();
});

it('measures the roaming bar against the roaming limit', async () => {
  await openDataUse({
    home_mb: 100,
    roaming_mb: 50,
    home_limit_mb: 1000,
    roaming_limit_mb: 200,
  });

  expect(
    screen.getByRole('progressbar', { name: 'Roaming data' }),
  ).toHaveAccessibilityValue({ now: 25 });
});

it('shows missing figures as missing, not as 0%', async () => {
  await openDataUse({ home_limit_mb: 1000 });

  expect(screen.getAllByText('No usage data yet')).toHaveLength(2);
  expect(screen.queryByText('0%')).not.toBeOnTheScreen();
});

it('shows the amount and no bar without a limit', async () => {
  await openDataUse({ home_mb: 2500, roaming_mb: 0 });

  expect(screen.getByText('2.5 GB')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

it('shows the period start', async () => {
  await openDataUse({ period_start: '2026-03-01' });

  expect(screen.getByText('1 Mar 2026')).toBeOnTheScreen();
});

it('shows the days until the period ends', async () => {
  await openDataUse({ period_ends_at: '2026-04-01T00:00:00.000Z' });

  expect(screen.getByText('12 days')).toBeOnTheScreen();
});

it.each([
  ['admin', 'Entered by an administrator'],
  ['carrier_feed', 'Carrier feed'],
])('names the source %s as "%s"', async (source, expectedLabel) => {
  await openDataUse({ home_mb: 1, roaming_mb: 0, source });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

describe('without usage access on Android', () => {
  it('links to the usage access settings', async () => {
    const { services } = await openDataUse({}, 'denied');

    await pressButton('Open settings');

    expect(services.usageCounter.settingsOpenCount).toBe(1);
  });

  it('removes the card once access is granted', async () => {
    const { services } = await openDataUse({}, 'denied');
    services.usageCounter.access = 'granted';

    await returnToApp();

    expect(screen.queryByText('Allow usage access')).not.toBeOnTheScreen();
  });
});
