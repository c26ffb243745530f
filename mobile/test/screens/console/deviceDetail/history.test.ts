import type {
  ComplianceHistoryEntry,
  DeviceEnrollment,
  DeviceEvent,
} from '@tabard/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import { buildComplianceReason, generateId } from '../../../support/builders';
import { buildDeviceEvent, buildPage } from '../../../support/consoleBuilders';
import { pressButton, pressControl } from '../../../support/interactions';
import { buildLocalTimestamp, openDeviceDetail } from './openDeviceDetail';

jest.useFakeTimers({ now: new Date('2026-03-10T12:00') });

const EVENTS_ROUTE = 'GET /devices/:id/events';
const ENROLLMENTS_ROUTE = 'GET /devices/:id/enrollments';

async function openHistory(
  route: string,
  items: unknown[],
  nextCursor?: string,
) {
  const context = await openDeviceDetail();
  context.server.setResponse(route, buildPage(items, nextCursor));
  await pressControl('tab', 'History');
  return context;
}

function buildEnrollment(
  displayName: string,
  endedAt: string | null = null,
): DeviceEnrollment {
  return {
    id: generateId(),
    member: { user_id: generateId(), display_name: displayName },
    started_at: buildLocalTimestamp('2026-03-01T09:00'),
    ended_at: endedAt,
  };
}

it.each([
  ['os_version', '18.1', '18.2', 'OS version from 18.1 to 18.2'],
  ['storage_total_mb', '64000', '128000', 'Storage from 64 GB to 128 GB'],
  ['is_passcode_set', 'true', 'false', 'Passcode from Set to Not set'],
  [
    'status',
    'enrolled',
    'retire_requested',
    'Status from Enrolled to Unenroll requested',
  ],
  ['asset_tag', null, 'AT-0042', 'Asset tag from None to AT-0042'],
  [
    'asset_state',
    'in_use',
    'in_repair',
    'Asset state from In use to In repair',
  ],
  [
    'warranty_end_date',
    null,
    '2027-03-01',
    'Warranty end date from None to 1 Mar 2027',
  ],
  ['group', 'Leeds', null, 'Group from Leeds to None'],
] as const)(
  'formats the old and new %s',
  async (field, oldValue, newValue, expectedLabel) => {
    await openHistory(EVENTS_ROUTE, [
      buildDeviceEvent({ field, old_value: oldValue, new_value: newValue }),
    ]);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

it.each<[DeviceEvent['type'], string, string | null, string]>([
  ['enrolled', 'Li Wei', null, 'Enrolled by Li Wei'],
  ['asset_linked', 'AS-1017', null, 'Linked to the asset AS-1017'],
  ['policy_assigned', 'Drivers', null, "Policy 'Drivers' assigned"],
  ['policy_unassigned', 'Drivers', null, "Policy 'Drivers' removed"],
  [
    'payload_installed',
    "Wi-Fi profile 'Depot'",
    'user',
    'Confirmed by the user',
  ],
  [
    'payload_failed',
    "Wi-Fi profile 'Depot'",
    'hash_mismatch',
    'File damaged, retry',
  ],
])(
  'describes the event type %s',
  async (type, subject, newValue, expectedText) => {
    await openHistory(EVENTS_ROUTE, [
      buildDeviceEvent({ type, subject, field: null, new_value: newValue }),
    ]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it.each([
  ['09:30 · Priya Nair', { user_id: generateId(), display_name: 'Priya Nair' }],
  ['09:30 · Reported by the tablet', null],
])('attributes a change as "%s"', async (expectedText, actor) => {
  await openHistory(EVENTS_ROUTE, [
    buildDeviceEvent({
      actor,
      created_at: buildLocalTimestamp('2026-03-10T09:30'),
    }),
  ]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('does not attribute an imported asset value to the tablet', async () => {
  await openHistory(EVENTS_ROUTE, [
    buildDeviceEvent({
      field: 'cost_centre',
      created_at: buildLocalTimestamp('2026-03-10T09:30'),
    }),
  ]);

  expect(screen.getByText('09:30')).toBeOnTheScreen();
});

it('gives each day one heading', async () => {
  const localTimes = [
    '2026-03-10T09:00',
    '2026-03-10T08:00',
    '2026-03-09T23:59',
    '2026-03-02T08:00',
  ];

  await openHistory(
    EVENTS_ROUTE,
    localTimes.map((localTime, id) =>
      buildDeviceEvent({ id, created_at: buildLocalTimestamp(localTime) }),
    ),
  );

  expect(screen.getAllByRole('heading', { name: 'Today' })).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: 'Monday, 2 Mar 2026' }),
  ).toBeOnTheScreen();
});

it('loads older changes at the end of the list', async () => {
  const { server } = await openHistory(
    EVENTS_ROUTE,
    [buildDeviceEvent({ id: 2 })],
    'cursor',
  );
  server.setResponse(
    EVENTS_ROUTE,
    buildPage([buildDeviceEvent({ id: 1, field: 'app_version' })]),
  );

  await actAndFlush(() =>
    fireEvent(screen.getByText('OS version changed'), 'endReached'),
  );

  expect(screen.getAllByText(/version changed/)).toHaveLength(2);
});

it.each([
  ['Since 1 Mar 2026 · 9 days', null],
  ['1 Mar 2026 – 4 Mar 2026 · 3 days', buildLocalTimestamp('2026-03-04T12:00')],
])('shows a period of use as "%s"', async (expectedText, endedAt) => {
  await openHistory(ENROLLMENTS_ROUTE, [buildEnrollment('Li Wei', endedAt)]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('lists earlier users on request', async () => {
  const displayNames = ['Amara Okafor', 'Jörg Weber', 'Sam Hill', 'Li Wei'];
  await openHistory(
    ENROLLMENTS_ROUTE,
    displayNames.map(displayName => buildEnrollment(displayName)),
  );

  await pressButton('Show all users');

  expect(screen.getByText('Li Wei')).toBeOnTheScreen();
});

it('loads the users on a retry after a timeout', async () => {
  const { server } = await openDeviceDetail();
  server.setResponse(ENROLLMENTS_ROUTE, buildPage([buildEnrollment('Li Wei')]));
  server.setFault(ENROLLMENTS_ROUTE, 'timeout', 1);
  await pressControl('tab', 'History');

  await pressButton(/The users could not be loaded/);

  expect(screen.getByText('Li Wei')).toBeOnTheScreen();
});

describe('a compliance reason', () => {
  async function openReason(
    end: Pick<ComplianceHistoryEntry, 'resolved_at' | 'resolution'>,
  ) {
    const reason = buildComplianceReason({
      started_at: buildLocalTimestamp('2026-03-07T09:00'),
    });
    await openHistory('GET /devices/:id/compliance-history', [
      { ...reason, id: 1, ...end },
    ]);
    await pressControl('radio', 'Compliance');
  }

  it('says how long it has been open', async () => {
    await openReason({ resolved_at: null, resolution: null });

    expect(screen.getByText('Open for 3 days')).toBeOnTheScreen();
  });

  it.each([
    ['fixed', 'Fixed after 2 hours'],
    ['not_required', 'No longer required after 2 hours'],
    ['retired', 'Ended by retirement after 2 hours'],
    ['superseded', 'Replaced after 2 hours'],
    [null, 'Ended after 2 hours'],
  ] as const)(
    'with the resolution %s reads "%s"',
    async (resolution, expectedText) => {
      await openReason({
        resolved_at: buildLocalTimestamp('2026-03-07T11:00'),
        resolution,
      });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});
