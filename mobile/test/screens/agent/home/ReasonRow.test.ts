import type { ComplianceReason } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { buildComplianceReason, buildDevice } from '../../../support/builders';
import { createTabletWithItem, ITEM_NAME } from '../../../support/installSteps';
import {
  PHONE_WINDOW,
  pressButton,
  resizeWindow,
} from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

jest.useFakeTimers();

beforeEach(() => resizeWindow(PHONE_WINDOW));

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
