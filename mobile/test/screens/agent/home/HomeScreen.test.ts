import { screen } from '@testing-library/react-native';
import {
  buildActionItem,
  buildAssignedPolicy,
  buildComplianceReason,
  buildDevice,
  buildInboxMessage,
  buildPayload,
} from '../../../support/builders';
import {
  PHONE_WINDOW,
  pressButton,
  resizeWindow,
} from '../../../support/interactions';
import { launchHeadlessApp } from '../../../support/launchHeadlessApp';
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
