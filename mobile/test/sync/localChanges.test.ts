import {
  buildActionItem,
  buildAssignedPolicy,
  buildComplianceReason,
  buildDevice,
  buildPayload,
} from '../support/builders';
import { createTablet } from '../support/createTablet';
import { launchHeadlessApp } from '../support/launchHeadlessApp';

async function launchAndDisconnect(view) {
  const app = await launchHeadlessApp({ view });
  app.services.networkMonitor.setOnline(false);
  return { ...app, ...app.getAgent().actions };
}

function getStatus(app) {
  const { compliance, compliance_details } = app.getView().device;
  return [compliance, ...compliance_details.map(({ code }) => code)];
}

describe("an item's unsent state", () => {
  function launchWithReason(item, code, deviceFields = {}) {
    const device = buildDevice({
      compliance: code === 'action_pending' ? 'pending' : 'noncompliant',
      compliance_details: [
        buildComplianceReason({ code, action_item_id: item.id }),
      ],
      ...deviceFields,
    });
    return launchAndDisconnect({ device, action_items: [item] });
  }

  it.each([
    ['installed', ['compliant']],
    ['failed', ['noncompliant', 'payload_failed']],
  ])('of %s gives the status %j', async (state, expectedStatus) => {
    const item = buildActionItem({ state: 'awaiting_confirmation' });
    const app = await launchWithReason(item, 'action_pending');

    await app.setActionState(item.id, { state });

    expect(getStatus(app)).toEqual(expectedStatus);
  });

  it('leaves the reasons that are not about the item', async () => {
    const item = buildActionItem({ state: 'awaiting_confirmation' });
    const app = await launchWithReason(item, 'action_pending', {
      compliance: 'noncompliant',
      compliance_details: [buildComplianceReason({ code: 'os_outdated' })],
    });

    await app.setActionState(item.id, { state: 'installed' });

    expect(getStatus(app)).toEqual(['noncompliant', 'os_outdated']);
  });

  it.each([
    ['failed', 'downloaded', false, ['noncompliant', 'payload_failed']],
    ['failed', 'downloaded', true, ['pending', 'action_pending']],
    [
      'awaiting_confirmation',
      'installed',
      false,
      ['noncompliant', 'payload_failed'],
    ],
    ['awaiting_confirmation', 'installed', true, ['compliant']],
  ])(
    'of a passcode, from %s to %s with is_passcode_set %s, gives %j',
    async (oldState, newState, isPasscodeSet, expectedStatus) => {
      const item = buildActionItem({
        state: oldState,
        payload: buildPayload({ type: 'passcode' }),
      });
      const app = await launchWithReason(
        item,
        oldState === 'failed' ? 'payload_failed' : 'action_pending',
      );
      app.services.inventoryCollector.inventory.is_passcode_set = isPasscodeSet;
      await app.checkIn();

      await app.setActionState(item.id, { state: newState });

      expect(getStatus(app)).toEqual(expectedStatus);
    },
  );
});

it('does not call a new passcode missing when the check-in after its confirmation fails', async () => {
  const item = buildActionItem({
    state: 'awaiting_confirmation',
    payload: buildPayload({ type: 'passcode' }),
  });
  const tablet = await createTablet({
    view: {
      device: buildDevice({ is_passcode_set: false }),
      action_items: [item],
    },
  });
  const { inventory } = tablet.services.inventoryCollector;
  inventory.is_passcode_set = false;
  const app = await launchHeadlessApp(tablet);
  inventory.is_passcode_set = true;
  app.server.setFault('POST /checkin', 'timeout');

  await app.getAgent().actions.setActionState(item.id, { state: 'installed' });
  await app.checkIn();

  expect(getStatus(app)).toEqual(['compliant']);
});

describe('a location request', () => {
  const launchWithRequest = () =>
    launchAndDisconnect({
      policies: [buildAssignedPolicy({ location_interval_min: 15 })],
      device: buildDevice({
        compliance: 'pending',
        compliance_details: [buildComplianceReason({ code: 'action_pending' })],
      }),
    });

  it.each([
    [true, ['compliant']],
    [false, ['noncompliant', 'location_permission_denied']],
  ])(
    'answered offline with %s gives the status %j',
    async (isGranted, expectedStatus) => {
      const app = await launchWithRequest();
      app.services.locationTracker.isPermissionGranted = isGranted;

      await app.requestLocationPermission();

      expect(getStatus(app)).toEqual(expectedStatus);
    },
  );

  it('is pending while the server still holds an earlier grant', async () => {
    const app = await launchAndDisconnect({
      policies: [buildAssignedPolicy({ location_interval_min: 15 })],
      device: buildDevice({ location_permission: 'granted' }),
    });

    expect(getStatus(app)).toEqual(['pending', 'action_pending']);
  });
});
