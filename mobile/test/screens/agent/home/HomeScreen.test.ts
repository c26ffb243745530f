import type { ComplianceReason } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import {
  buildActionItem,
  buildAssignedPolicy,
  buildComplianceReason,
  buildDevice,
  buildInboxMessage,
  buildPayload,
  buildUsage,
} from '../../../support/builders';
import { createTablet } from '../../../support/createTablet';
import { MINUTE_MS } from '../../../support/durations';
import { createTabletWithItem, ITEM_NAME } from '../../../support/installSteps';
import {
  PHONE_WINDOW,
  pressButton,
  resizeWindow,
} from '../../../support/interactions';
import { launchHeadlessApp } from '../../../support/launchHeadlessApp';
import { offerPayload } from '../../../support/payloads';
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
  ['in_grace_period', 'In grace period'],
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

  expect(screen.getByText('Last check-in 12 min ago')).toBeOnTheScreen();
});

it('counts the items that are not installed', async () => {
  const items = (['pending', 'failed', 'installed'] as const).map(state =>
    buildActionItem({ state }),
  );

  await renderApp({ view: { action_items: items } });

  expect(screen.getByText('2 pending actions')).toBeOnTheScreen();
});

it('asks for an update for a payload of an unknown type', async () => {
  const item = buildActionItem({ payload: buildPayload({ type: 'web_clip' }) });

  await renderApp({ view: { action_items: [item] } });

  expect(screen.getByText('Update Tabard to install this')).toBeOnTheScreen();
});

it('lists the three latest messages', async () => {
  const messages = ['Note 4', 'Note 3', 'Note 2', 'Note 1'].map(title =>
    buildInboxMessage({ title }),
  );

  await renderApp({ view: { messages } });

  const titles = screen.getAllByText(/^Note/).map(text => text.props.children);
  expect(titles).toEqual(['Note 4', 'Note 3', 'Note 2']);
});

describe('"Start setup"', () => {
  it('opens the first item in setup order', async () => {
    const tablet = await createTablet();
    offerPayload(tablet.server, 'mail', { type: 'mail' });
    const { payload } = offerPayload(tablet.server, 'passcode', {
      type: 'passcode',
    });
    await renderApp(tablet);

    await pressButton('Start setup');

    expect(tablet.server.getRequests('GET /payloads/:id/file')).toMatchObject([
      { path: `/payloads/${payload.id}/file` },
    ]);
  });

  it('is absent when everything is installed', async () => {
    await renderApp({
      view: { action_items: [buildActionItem({ state: 'installed' })] },
    });

    expect(screen.queryByText('Start setup')).not.toBeOnTheScreen();
  });
});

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

  it('at its limit is not called "all set"', async () => {
    await renderWithRoamingUse(100);

    expect(screen.queryByText('You are all set')).not.toBeOnTheScreen();
  });
});

describe('after the last item is confirmed offline', () => {
  async function confirmItemOffline() {
    const item = buildActionItem({ state: 'awaiting_confirmation' });
    const device = buildDevice({
      compliance: 'pending',
      compliance_details: [buildComplianceReason({ action_item_id: item.id })],
    });
    const firstRun = await launchHeadlessApp({
      view: { device, action_items: [item] },
    });
    firstRun.services.networkMonitor.setOnline(false);
    await firstRun
      .getAgent()
      .actions.setActionState(item.id, { state: 'installed' });
    await renderApp(firstRun);
  }

  it('shows a status that agrees with the count', async () => {
    await confirmItemOffline();

    expect(screen.getByText('Compliant')).toBeOnTheScreen();
    expect(screen.getByText('No pending actions')).toBeOnTheScreen();
  });

  it('marks the change as waiting to send', async () => {
    await confirmItemOffline();

    expect(screen.getByText(/waiting to send/)).toBeOnTheScreen();
  });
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

      expect(tablet.server.getRequests('GET /payloads/:id/file')).toHaveLength(
        1,
      );
    },
  );

  it('about denied location opens system settings', async () => {
    const device = buildDeviceWithReason({
      code: 'location_permission_denied',
    });
    const { services } = await renderApp({ view: { device } });

    await pressButton(/permission denied/);

    expect(services.locationTracker.settingsOpenCount).toBe(1);
  });

  it.each([
    ['ios', /General > Software Update/],
    ['android', /install the system update/],
  ] as const)(
    'about an outdated OS says how to update on %s',
    async (platform, expectedText) => {
      const device = {
        ...buildDeviceWithReason({ code: 'os_outdated' }),
        platform,
      };

      await renderApp({ view: { device } });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it("with an unknown code is shown in the server's words", async () => {
    const device = buildDeviceWithReason({
      code: 'storage_unencrypted',
      remediation: 'Encrypt the tablet.',
    });

    await renderApp({ view: { device } });

    expect(screen.getByText('Open reason')).toBeOnTheScreen();
    expect(screen.getByText('Encrypt the tablet.')).toBeOnTheScreen();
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
    server.state.view.device = buildDevice({
      compliance: 'pending',
      compliance_details: [buildComplianceReason({ code: 'action_pending' })],
    });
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

  it('names location as the next step', async () => {
    await assignLocationPolicy();

    expect(screen.getByText('Next: turn on location')).toBeOnTheScreen();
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

  it('shows when the data was last synced while the server is down', async () => {
    const { server, restartApp } = await renderApp();
    server.setFault('*', 'timeout');

    await restartApp();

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
