import type { FleetSummary } from '@tabard/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { AXIS_WIDTH } from '../../../../src/screens/console/fleetOverview/trend/Plot';
import { buildAssetSummary } from '../../../support/consoleBuilders';
import { pressButton, pressControl } from '../../../support/interactions';
import {
  getLastQuery,
  renderDevicesTab,
  SUMMARY,
} from '../deviceList/renderDevicesTab';
import { buildTrend } from './buildTrend';

jest.useFakeTimers();

const DAY_WIDTH = 10;
const TREND = buildTrend([60, 40, 20], [90, 20, 10], [108, 9, 3]);

async function openOverview(overrides: Partial<FleetSummary> = {}) {
  const tablet = await renderDevicesTab();
  tablet.server.setResponse('GET /devices/summary', {
    ...SUMMARY,
    trend: TREND,
    ...overrides,
  });
  tablet.server.setResponse(
    'GET /assets/summary',
    buildAssetSummary({
      by_state: { in_use: 120, in_stock: 0, in_repair: 0, lost: 2 },
    }),
  );
  await pressButton('Overview');
  return tablet;
}

function getChart() {
  return screen.getByRole('adjustable', { name: 'Compliance by day' });
}

function touchDay(dayIndex: number) {
  fireEvent(getChart(), 'layout', {
    nativeEvent: { layout: { width: 30 * DAY_WIDTH + AXIS_WIDTH } },
  });
  fireEvent(getChart(), 'responderGrant', {
    nativeEvent: { locationX: (dayIndex + 0.5) * DAY_WIDTH },
  });
}

it('puts what needs action above the trend', async () => {
  await openOverview();

  const titles = screen
    .getAllByRole('heading')
    .map(heading => heading.props.children);

  expect(titles.slice(1, 6)).toEqual([
    'Compliance reasons',
    'Leaving the fleet',
    'Warnings',
    'Assets',
    'Last 30 days',
  ]);
});

it('opens the assets that are lost', async () => {
  const { server } = await openOverview();

  await pressButton('Lost: 2 assets');

  expect(getLastQuery(server, 'GET /assets')).toEqual({ asset_state: 'lost' });
});

describe('the trend', () => {
  it('compares today with the first day that had devices', async () => {
    await openOverview();

    expect(screen.getByText('Up 40 points since 28 Apr')).toBeOnTheScreen();
  });

  it('explains a history of one day', async () => {
    await openOverview({ trend: buildTrend([108, 9, 3]) });

    expect(
      screen.getByText('The trend gains a point each day from today.'),
    ).toBeOnTheScreen();
  });

  it("shows a touched day's counts, which open no list", async () => {
    await openOverview();

    touchDay(27);

    expect(screen.getByLabelText('Pending: 40')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Pending: 40' })).toBeNull();
  });

  it('returns from a touched day to today', async () => {
    await openOverview();
    touchDay(27);

    await pressControl('checkbox', '28 Apr');

    expect(
      screen.getByRole('button', { name: 'Pending: 9' }),
    ).toBeOnTheScreen();
  });

  it('lets a screen reader step through the days', async () => {
    await openOverview();

    fireEvent(getChart(), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(getChart()).toHaveAccessibilityValue({
      text: '29 Apr: 75% compliant, 20 pending, 10 non-compliant',
    });
  });
});

describe('the bars', () => {
  it.each([
    [/^Non-compliant: 3/, { compliance: 'noncompliant' }],
    [/^Check-in overdue: 3 devices/, { reason_code: 'checkin_overdue' }],
    [/^Low storage: 4 devices/, { warning_code: 'storage_low' }],
    [/^Unenroll requested: 2/, { status: 'retire_requested' }],
    [/^Retirement queued: 1/, { is_retire_queued: 'true' }],
    [/^Not seen for 30 days: 1 device/, { last_seen: 'over_30d' }],
    [/^Android 9: 6 devices/, { platform: 'android', os_version: '9' }],
    [/^ET40: 120 devices/, { model: 'ET40' }],
  ])('open the list behind %s', async (label, expectedFilter) => {
    const { server } = await openOverview();

    await pressButton(label);

    expect(getLastQuery(server)).toEqual({ ...expectedFilter, sort: 'name' });
  });

  it('say what fixes a reason', async () => {
    await openOverview();

    expect(
      screen.getByRole('button', { name: /^Check-in overdue/ }),
    ).toHaveTextContent(/Get the tablet online/);
  });

  it('leave out a reason that no device has', async () => {
    await openOverview();

    expect(screen.queryByText('Install failed')).toBeNull();
  });

  it('open nothing for a count of zero', async () => {
    await openOverview({
      by_last_seen: { ...SUMMARY.by_last_seen, over_30d: 0 },
    });

    expect(screen.getByText('Not seen for 30 days')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Not seen for 30 days/ }),
    ).toBeNull();
  });

  it('order OS versions by number, oldest first', async () => {
    await openOverview();

    const labels = screen
      .getAllByText(/^Android \d/)
      .map(text => text.props.children);

    expect(labels).toEqual(['Android 9', 'Android 13']);
  });

  it('mark only an earlier major version of the same platform as older', async () => {
    await openOverview();

    expect(screen.getByRole('button', { name: /Older/ })).toHaveTextContent(
      /Android 9/,
    );
  });

  it('show the rest of a long distribution on request', async () => {
    await openOverview({
      by_model: Array.from({ length: 12 }, (_, index) => ({
        model: `Model ${index}`,
        count: 10,
      })),
    });

    await pressButton('Show 4 more');

    expect(screen.getByText('Model 11')).toBeOnTheScreen();
  });
});

it('prompts for an enrollment code once the fleet is empty', async () => {
  await openOverview({ total: 0 });

  expect(
    screen.getByRole('button', { name: 'Create an enrollment code' }),
  ).toBeOnTheScreen();
});

it('keeps the last figures and offers a retry when a refetch fails', async () => {
  const { server } = await renderDevicesTab();
  server.setFault('GET /devices/summary', 'timeout');

  await pressButton('Overview');

  expect(screen.getByText('Check-in overdue')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
