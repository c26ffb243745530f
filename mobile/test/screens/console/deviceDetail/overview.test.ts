import { screen } from '@testing-library/react-native';
import {
  buildActionItem,
  buildAssignedPolicy,
  buildComplianceReason,
  buildUsage,
} from '../../../support/builders';
import { buildGroup } from '../../../support/consoleBuilders';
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

it('shows a warning above "No compliance issues"', async () => {
  await openDeviceDetail({
    warnings: [
      {
        code: 'limit_reached',
        message: 'Home data limit reached',
        remediation: 'Raise it.',
      },
    ],
  });

  const texts = screen.getAllByText(
    /^(Home data limit reached|No compliance issues)$/,
  );

  expect(texts.map(text => text.props.children)).toEqual([
    'Home data limit reached',
    'No compliance issues',
  ]);
});

it('offers to retire the device from the warning that its user is deactivated', async () => {
  await openDeviceDetail({
    warnings: [
      {
        code: 'user_deactivated',
        message: 'Its user is deactivated',
        remediation: 'Retire it.',
      },
    ],
  });

  await pressButton(/Its user is deactivated/);

  expect(screen.getByText('Retire Bay 2?')).toBeOnTheScreen();
});

it.each([
  ['device', /^Assigned to this device/],
  ['group', /^From the group Leeds/],
  ['all_devices', /^For all devices/],
] as const)(
  'explains a policy whose source is %s',
  async (source, expectedText) => {
    await openDeviceDetail({
      group: buildGroup({ name: 'Leeds' }),
      policies: [buildAssignedPolicy({ source })],
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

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

  await enterUsage('850', '20');

  expect(server.getLastBody(USAGE_ROUTE)).toMatchObject({
    home_mb: 850,
    roaming_mb: 20,
  });
});

it('takes a blank roaming field as 0', async () => {
  const { server, device } = await openDeviceDetail();
  server.setResponse(USAGE_ROUTE, device.usage);

  await enterUsage('850', '');

  expect(server.getLastBody(USAGE_ROUTE)).toMatchObject({ roaming_mb: 0 });
});

it('dates data use that was entered before the period started', async () => {
  await openDeviceDetail({
    usage: buildUsage({
      home_mb: 4500,
      recorded_at: buildLocalTimestamp('2026-03-03T12:00'),
      period_starts_at: buildLocalTimestamp('2026-03-05T00:00'),
    }),
  });

  expect(screen.getByText(/3 Mar 2026.*before this period/)).toBeOnTheScreen();
});

it('refuses data use that is not a whole number', async () => {
  const { server } = await openDeviceDetail();

  await enterUsage('12,5', '0');

  expect(screen.getByText(/Enter a whole number/)).toBeOnTheScreen();
  expect(server.getRequests(USAGE_ROUTE)).toHaveLength(0);
});
