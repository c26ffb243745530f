import { screen } from '@testing-library/react-native';
import {
  buildActionItem,
  buildComplianceReason,
} from '../../../support/builders';
import { fillField, pressButton } from '../../../support/interactions';
import { buildLocalTimestamp, openDeviceDetail } from './openDeviceDetail';

jest.useFakeTimers({ now: new Date('2026-03-10T12:00') });

const USAGE_ROUTE = 'PUT /devices/:id/usage';

async function enterUsage(homeText: string, roamingText: string) {
  await pressButton('Enter data use');
  await fillField('Used at home', homeText);
  await fillField('Used while roaming', roamingText);
  await pressButton('Save');
}

it('shows a reason with its start and remediation', async () => {
  const reason = buildComplianceReason({
    started_at: buildLocalTimestamp('2026-03-07T09:30'),
  });

  await openDeviceDetail({ compliance_details: [reason] });

  expect(screen.getByText(reason.message)).toBeOnTheScreen();
  expect(
    screen.getByText('Since 7 Mar 2026, 09:30 · 3 days'),
  ).toBeOnTheScreen();
  expect(screen.getByText(reason.remediation)).toBeOnTheScreen();
});

it('opens the policy picker from the warning that no policy is assigned', async () => {
  await openDeviceDetail({
    warnings: [
      {
        code: 'no_policy_assigned',
        message: 'No policy is assigned',
        remediation: 'Assign one.',
      },
    ],
  });

  await pressButton(/No policy is assigned/);

  expect(screen.getByText('Policies for Bay 2')).toBeOnTheScreen();
});

it('says who confirmed an installed profile', async () => {
  await openDeviceDetail({
    action_items: [
      buildActionItem({ state: 'installed', confirmed_by: 'system' }),
    ],
  });

  expect(screen.getByText('Confirmed by the system')).toBeOnTheScreen();
});

it('shows the last location on the map and as text', async () => {
  await openDeviceDetail({
    location_enabled: true,
    last_location: {
      lat: 53.8,
      lng: -1.55,
      accuracy_m: 24.6,
      recorded_at: buildLocalTimestamp('2026-03-10T09:30'),
    },
  });

  expect(screen.getByLabelText('Map of 53.8, -1.55')).toBeOnTheScreen();
  expect(screen.getByText('53.80000, -1.55000')).toBeOnTheScreen();
  expect(screen.getByText('25 m')).toBeOnTheScreen();
  expect(screen.getByText(/^2 hours ago · /)).toBeOnTheScreen();
});

it.each([
  [false, 'granted', 'Location is off'],
  [true, 'denied', 'Location off – permission denied'],
  [true, 'undetermined', 'Waiting for permission'],
  [true, 'granted', 'No location yet'],
] as const)(
  'explains a missing location when location_enabled is %s and the permission is %s',
  async (isEnabled, permission, expectedText) => {
    await openDeviceDetail({
      location_enabled: isEnabled,
      location_permission: permission,
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('saves data use that the admin enters', async () => {
  const { server, device } = await openDeviceDetail();
  server.setResponse(USAGE_ROUTE, device.usage);

  await enterUsage('850', '0');

  expect(server.getLastBody(USAGE_ROUTE)).toEqual({
    home_mb: 850,
    roaming_mb: 0,
  });
});

it('refuses data use that is not a whole number', async () => {
  const { server } = await openDeviceDetail();

  await enterUsage('12,5', '0');

  expect(screen.getByText(/Enter a whole number/)).toBeOnTheScreen();
  expect(server.getRequests(USAGE_ROUTE)).toHaveLength(0);
});
