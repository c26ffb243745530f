import type { ComplianceReason } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import {
  buildActionItem,
  buildAssignedPolicy,
  buildComplianceReason,
  buildDevice,
  buildInboxMessage,
  buildUsage,
} from '../../../support/builders';
import { MINUTE_MS } from '../../../support/durations';
import { createTabletWithItem, ITEM_NAME } from '../../../support/installSteps';
import {
  LANDSCAPE_TABLET_WINDOW,
  PHONE_WINDOW,
  pressButton,
  resizeWindow,
} from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

jest.useFakeTimers();

beforeEach(() => resizeWindow(PHONE_WINDOW));

it('renders from the cache before the server answers any request', async () => {
  const { server, restartApp } = await renderApp();
  server.state.view.device.compliance = 'noncompliant';
  server.holdResponses('*');

  await restartApp();

  expect(screen.getByText('Compliant')).toBeOnTheScreen();
});

it.each([
  ['compliant', 'Compliant'],
  ['pending', 'Pending'],
  ['noncompliant', 'Non-compliant'],
] as const)(
  'shows the compliance %s as "%s"',
  async (compliance, expectedLabel) => {
    await renderApp({ view: { device: buildDevice({ compliance }) } });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  },
);

it('shows the time since the last check-in', async () => {
  await renderApp();

  await actAndFlush(() => jest.advanceTimersByTime(12 * MINUTE_MS));

  expect(screen.getByText('12 min ago')).toBeOnTheScreen();
});

it('counts the items that are not installed', async () => {
  const items = (['pending', 'failed', 'installed'] as const).map(state =>
    buildActionItem({ state }),
  );

  await renderApp({ view: { action_items: items } });

  expect(screen.getByLabelText('Pending actions: 2')).toBeOnTheScreen();
});

it.each([
  { name: 'phone', windowSize: PHONE_WINDOW, expectedRowCount: 1 },
  { name: 'tablet', windowSize: LANDSCAPE_TABLET_WINDOW, expectedRowCount: 3 },
])(
  'lists $expectedRowCount of 3 pending items on a $name',
  async ({ windowSize, expectedRowCount }) => {
    const items = Array.from({ length: 3 }, () => buildActionItem());
    const device = buildDevice({
      compliance: 'pending',
      compliance_details: items.map(({ id }) =>
        buildComplianceReason({ code: 'action_pending', action_item_id: id }),
      ),
    });
    await resizeWindow(windowSize);

    await renderApp({ view: { device, action_items: items } });

    expect(screen.getAllByText('Not installed')).toHaveLength(expectedRowCount);
  },
);

it('shows the data use that is nearer to its limit', async () => {
  const usage = buildUsage({
    home_mb: 500,
    home_limit_mb: 1000,
    roaming_mb: 90,
    roaming_limit_mb: 100,
  });

  await renderApp({ view: { usage } });

  expect(
    screen.getByLabelText('Roaming data · Near limit: 90%'),
  ).toBeOnTheScreen();
});

describe('a reason', () => {
  function buildDeviceWithReason(overrides: Partial<ComplianceReason>) {
    return buildDevice({
      compliance: 'noncompliant',
      compliance_details: [
        buildComplianceReason({ message: 'Open reason', ...overrides }),
      ],
    });
  }

  it.each([
    ['action_pending', ITEM_NAME],
    ['payload_failed', /Open reason/],
  ] as const)(
    "with the code %s starts its item's installation",
    async (code, rowName) => {
      const { item, ...tablet } = await createTabletWithItem();
      tablet.server.state.view.device = buildDeviceWithReason({
        code,
        action_item_id: item.id,
      });
      await renderApp(tablet);

      await pressButton(rowName);

      expect(item.state).toBe('awaiting_confirmation');
    },
  );

  it('about denied location opens system settings', async () => {
    const device = buildDeviceWithReason({
      code: 'location_permission_denied',
    });
    const { services } = await renderApp({ view: { device } });

    await pressButton(/Open reason/);

    expect(services.locationTracker.settingsOpenCount).toBe(1);
  });

  it('about an overdue check-in checks in', async () => {
    const device = buildDeviceWithReason({ code: 'checkin_overdue' });
    const { server } = await renderApp({ view: { device } });
    server.clearRequests();

    await pressButton(/Open reason/);

    expect(server.getRequests('POST /checkin')).toHaveLength(1);
  });
});

describe('a policy that turns on location after enrollment', () => {
  async function assignLocationPolicy() {
    const { server, services } = await renderApp();
    server.state.view.policies = [
      buildAssignedPolicy({ location_interval_min: 15 }),
    ];
    await pressButton('Check in now');
    return services.locationTracker;
  }

  it('shows the battery warning before any permission request', async () => {
    const locationTracker = await assignLocationPolicy();

    expect(screen.getByText(/drain the battery/)).toBeOnTheScreen();
    expect(locationTracker.permissionRequestCount).toBe(0);
  });

  it('requests permission when the user continues', async () => {
    const locationTracker = await assignLocationPolicy();

    await pressButton('Turn on location');

    expect(locationTracker.permissionRequestCount).toBe(1);
  });
});

describe('the urgent banner', () => {
  it('shows only unread urgent messages', async () => {
    const messages = [
      buildInboxMessage({ title: 'Gate closed', priority: 'urgent' }),
      buildInboxMessage({ title: 'Stocktake' }),
    ];

    await renderApp({ view: { messages } });

    expect(screen.getByText('Gate closed')).toBeOnTheScreen();
    expect(screen.queryByText('Stocktake')).not.toBeOnTheScreen();
  });

  it('is removed once its message is opened', async () => {
    const messages = [buildInboxMessage({ priority: 'urgent' })];
    await renderApp({ view: { messages } });

    await pressButton(/Urgent message/);
    await pressButton('Back');

    expect(screen.queryByText(/Urgent message/)).not.toBeOnTheScreen();
  });
});

describe('a failed check-in', () => {
  it.each([500, 409, 'timeout', 'captive_portal'] as const)(
    'is queued, with the cached status still shown, after %s',
    async fault => {
      const { server } = await renderApp();
      server.setFault('POST /checkin', fault);

      await pressButton('Check in now');

      expect(screen.getByText('Compliant')).toBeOnTheScreen();
      expect(
        screen.getByText('Next retry in under a minute.'),
      ).toBeOnTheScreen();
    },
  );

  it('shows when the data was last synced while offline', async () => {
    const { services } = await renderApp();
    await actAndFlush(() => services.networkMonitor.setOnline(false));

    await pressButton('Check in now');

    expect(screen.getByText('Check-in queued')).toBeOnTheScreen();
    expect(screen.getByText(/^Last synced/)).toBeOnTheScreen();
  });

  it("is no longer queued after the toast's retry succeeds", async () => {
    const { server } = await renderApp();
    server.setFault('POST /checkin', 500, 1);
    await pressButton('Check in now');

    await pressButton('Retry');

    expect(screen.queryByText('Check-in queued')).not.toBeOnTheScreen();
  });

  it('can be retried when nothing is cached', async () => {
    const tablet = await createTabletWithItem();
    tablet.server.setFault('POST /checkin', 500);
    await renderApp(tablet);
    tablet.server.clearFaults();

    await pressButton('Try again');

    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});
