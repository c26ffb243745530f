import type { AuditEvent } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { StandInResponse } from '../../../fakes/standIn/http';
import { generateId } from '../../../support/builders';
import { buildMember, buildPage } from '../../../support/consoleBuilders';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00Z') });

const ADMIN = buildMember({ display_name: 'Priya Nair', role: 'admin' });

async function openActivity(overrides: Partial<AuditEvent> = {}) {
  const app = await renderApp({ session: 'admin' });
  const event: AuditEvent = {
    id: 1,
    actor: ADMIN,
    action: 'policy.update',
    kind: 'policy',
    subject: { type: 'policy', id: generateId(), name: 'Drivers' },
    changes: [],
    command_counts: null,
    created_at: '2027-03-10T09:30:00.000Z',
    ...overrides,
  };
  app.server.setResponse('GET /members', buildPage([ADMIN]));
  app.server.setResponse('GET /audit-events', buildPage([event]));
  await pressControl('tab', 'Members');
  await pressButton(/Priya Nair/);
  await pressButton('Activity');
  return {
    ...app,
    getLastQuery: (route = 'GET /audit-events') =>
      app.server.getRequests(route).at(-1)?.query,
  };
}

async function chooseFilter(chipLabel: string, optionLabel: string | RegExp) {
  await pressButton(chipLabel);
  await pressControl('radio', optionLabel);
}

async function submitDateRange(firstDay: string, lastDay: string) {
  await chooseFilter('Date', 'Choose dates');
  await fillField('First day', firstDay);
  await fillField('Last day', lastDay);
  await pressButton('Show these days');
}

it('lists the events of the record that opened it', async () => {
  const { getLastQuery } = await openActivity();

  expect(getLastQuery()).toEqual({ subject_id: ADMIN.user_id });
});

it('says who did what', async () => {
  await openActivity();

  expect(screen.getByText('Edited a policy: Drivers')).toBeOnTheScreen();
  expect(screen.getByText(/· Priya Nair$/)).toBeOnTheScreen();
});

it('attributes an event without an actor to the command line', async () => {
  await openActivity({ actor: null });

  expect(screen.getByText(/· Command line$/)).toBeOnTheScreen();
});

it('shows old and new values', async () => {
  await openActivity({
    changes: [{ field: 'name', old_value: 'Vans', new_value: 'Drivers' }],
  });

  expect(screen.getByLabelText('Name from Vans to Drivers')).toBeOnTheScreen();
});

it('shows the rest of many changes on request', async () => {
  await openActivity({
    changes: [...'abcde'].map(field => ({
      field,
      old_value: null,
      new_value: '1',
    })),
  });

  await pressButton('Show 2 more');

  expect(screen.getByLabelText('E: 1')).toBeOnTheScreen();
});

it("counts a bulk command's states", async () => {
  await openActivity({
    command_counts: {
      queued: 0,
      delivered: 4,
      done: 1200,
      failed: 2,
      cancelled: 0,
    },
  });

  const badges = screen.getAllByText(/^[\d,]+ [a-z]+$/);

  expect(badges.map(badge => badge.props.children)).toEqual([
    '1,200 done',
    '4 delivered',
    '2 failed',
  ]);
});

it.each([
  ['Person', /Priya Nair/, { actor_id: ADMIN.user_id }],
  ['Kind', 'Enrollment codes', { kind: 'enrollment_code' }],
  ['Date', 'Last 7 days', { from: '2027-03-04' }],
])('filters by %s', async (chipLabel, optionLabel, expectedQuery) => {
  const { getLastQuery } = await openActivity();

  await chooseFilter(chipLabel, optionLabel);

  expect(getLastQuery()).toMatchObject(expectedQuery);
});

it('filters by a typed range of days', async () => {
  const { getLastQuery } = await openActivity();

  await submitDateRange('2027-01-01', '2027-01-31');

  expect(getLastQuery()).toMatchObject({
    from: '2027-01-01',
    to: '2027-01-31',
  });
});

it('refuses a range that ends before it starts', async () => {
  await openActivity();

  await submitDateRange('2027-02-01', '2027-01-31');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter the first day or a later one',
  );
});

it('exports the events that match the filter', async () => {
  const { server, getLastQuery } = await openActivity();
  server.setResponse(
    'GET /audit-events/export',
    new StandInResponse(200, 'Time\n', 'text/csv'),
  );
  await chooseFilter('Kind', 'Policies');

  await pressButton('Export as CSV');

  expect(getLastQuery('GET /audit-events/export')).toEqual({
    subject_id: ADMIN.user_id,
    kind: 'policy',
  });
  expect(screen.getByText('Exported')).toBeOnTheScreen();
});

describe('a member import', () => {
  const changes = Object.entries({
    added: '1',
    changed: '2',
    unchanged: '40',
    refused: '0',
    new_administrators: 'ana@example.com',
    deactivated: 'joe@example.com',
  }).map(([field, new_value]) => ({ field, old_value: null, new_value }));

  it('shows its access changes without a press', async () => {
    await openActivity({ action: 'member.import', changes });

    expect(
      screen.getByLabelText('New administrators: ana@example.com'),
    ).toBeOnTheScreen();
  });

  it('omits a count of zero', async () => {
    await openActivity({ action: 'member.import', changes });

    expect(screen.queryByText('Refused')).not.toBeOnTheScreen();
  });
});
