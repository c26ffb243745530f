import type { Member } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../fakes/standIn/http';
import { generateId } from '../../../support/builders';
import { buildMember, buildPage } from '../../../support/consoleBuilders';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

jest.useFakeTimers();

async function openMembers(overrides: Partial<Member> = {}) {
  const { server } = await renderApp({ session: 'admin' });
  const member = buildMember({
    display_name: 'Li Wei',
    role: 'employee',
    ...overrides,
  });
  server.setResponse('GET /members', buildPage([member]));
  server.setResponse('PATCH /members/:id', member);
  await pressControl('tab', 'Members');
  return { server, member };
}

async function chooseAction(name: string | RegExp) {
  await pressButton(/Li Wei/);
  await pressButton(name);
}

async function submitNewMember() {
  await pressButton('New member');
  await fillField('Name', 'Ana Silva');
  await fillField('Work e-mail', 'ana@example.com');
  await fillField('Password', generateId());
  await pressButton('Add member');
}

it.each([
  [{ role: 'admin' }, 'Administrator'],
  [{ is_active: false }, 'Deactivated'],
  [{ device_count: 2 }, '2 devices'],
] as const)(
  'shows a member with %j as "%s"',
  async (overrides, expectedText) => {
    await openMembers(overrides);

    expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
  },
);

it('shows "No matches" when the server finds nobody for the search', async () => {
  const { server } = await openMembers();
  server.setResponse('GET /members', buildPage([]));

  await fillField('Search members', 'zoe');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
  expect(server.getRequests('GET /members').at(-1)?.query).toEqual({
    search: 'zoe',
  });
});

it('lists a new member after adding it', async () => {
  const { server } = await openMembers();
  const newMember = buildMember({ display_name: 'Ana Silva' });
  server.setResponse('POST /members', newMember);
  server.setResponse('GET /members', buildPage([newMember]));

  await submitNewMember();

  expect(screen.getByText('Ana Silva')).toBeOnTheScreen();
});

it('keeps the input when the e-mail address is taken', async () => {
  const { server } = await openMembers();
  const message = 'This e-mail address is already in use';
  server.setResponse(
    'POST /members',
    buildErrorResponse(409, 'conflict', message, { email: message }),
  );

  await submitNewMember();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Ana Silva')).toBeOnTheScreen();
});

it.each([
  ['Make administrator', { role: 'admin' }, {}, 'Change role'],
  ['Make employee', { role: 'employee' }, { role: 'admin' }, 'Change role'],
  ['Deactivate', { is_active: false }, {}, 'Deactivate'],
  ['Reactivate', { is_active: true }, { is_active: false }, 'Reactivate'],
] as const)(
  '"%s" sends %j once confirmed',
  async (actionName, expectedUpdate, overrides, confirmLabel) => {
    const { server } = await openMembers(overrides);
    await chooseAction(actionName);

    await pressButton(confirmLabel);

    expect(server.getLastBody('PATCH /members/:id')).toEqual({
      ...expectedUpdate,
      request_id: expect.any(String),
    });
  },
);

it('says how many devices a deactivation stops', async () => {
  await openMembers({ device_count: 3 });

  await chooseAction('Deactivate');

  expect(screen.getByText(/3 devices will stop checking in/)).toBeOnTheScreen();
});

it('warns an admin who deactivates their own account', async () => {
  const { server, member } = await renderApp({ session: 'admin' });
  server.setResponse(
    'GET /members',
    buildPage([buildMember({ user_id: member.user_id })]),
  );
  await pressControl('tab', 'Members');

  await pressButton(/\(you\)/);
  await pressButton('Deactivate');

  expect(screen.getByText(/You are signed out at once/)).toBeOnTheScreen();
});

it('shows why the last admin cannot be demoted', async () => {
  const { server } = await openMembers({ role: 'admin' });
  const message = 'The organisation needs an active administrator.';
  server.setResponse(
    'PATCH /members/:id',
    buildErrorResponse(409, 'last_admin', message),
  );
  await chooseAction('Make employee');

  await pressButton('Change role');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('resets a password', async () => {
  const { server } = await openMembers();
  const password = generateId();
  await chooseAction('Reset password');

  await fillField('New password', password);
  await pressButton('Reset password');

  expect(server.getLastBody('PATCH /members/:id')).toMatchObject({ password });
});

it('sends only the changed field, with the value that it replaces', async () => {
  const { server, member } = await openMembers();
  await chooseAction('Edit name and e-mail');

  await fillField('Work e-mail', 'li.wei@example.com');
  await pressButton('Save');

  expect(server.getLastBody('PATCH /members/:id')).toEqual({
    email: 'li.wei@example.com',
    expected_values: { email: member.email },
    request_id: expect.any(String),
  });
});

it('opens the devices of a member', async () => {
  const { server, member } = await openMembers({ device_count: 1 });

  await chooseAction(/View devices/);

  expect(server.getRequests('GET /devices').at(-1)?.query).toMatchObject({
    user_id: member.user_id,
  });
});

it('shows a new enrollment on return to the tab', async () => {
  const { server, member } = await openMembers();
  await pressControl('tab', 'Enrollment');
  server.setResponse(
    'GET /members',
    buildPage([{ ...member, device_count: 1 }]),
  );

  await pressControl('tab', 'Members');

  expect(screen.getByText('1 device')).toBeOnTheScreen();
});

describe('when another admin has changed the same field', () => {
  const CONFLICT_MESSAGE = 'Another administrator changed this to "Li W."';

  async function saveConflictingName() {
    const { server } = await openMembers();
    server.setFault(
      'PATCH /members/:id',
      buildErrorResponse(409, 'version_conflict', 'Not saved', {
        display_name: CONFLICT_MESSAGE,
      }),
      1,
    );
    await chooseAction('Edit name and e-mail');
    await fillField('Name', 'Wei Li');
    await pressButton('Save');
    return server;
  }

  it('shows their value beside the input', async () => {
    await saveConflictingName();

    expect(screen.getByRole('alert')).toHaveTextContent(
      `${CONFLICT_MESSAGE} Save again to replace it.`,
    );
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wei Li');
  });

  it('replaces their value at the next save', async () => {
    const server = await saveConflictingName();

    await pressButton('Save');

    expect(server.getLastBody('PATCH /members/:id')).toEqual({
      display_name: 'Wei Li',
      expected_values: {},
      request_id: expect.any(String),
    });
  });
});

describe('after a deactivation', () => {
  async function deactivateMember(deviceCount: number) {
    const context = await openMembers({ device_count: deviceCount });
    await chooseAction('Deactivate');
    await pressButton('Deactivate');
    return context;
  }

  it("opens the retirement of the member's tablets", async () => {
    const { server, member } = await deactivateMember(2);

    await pressButton('Retire tablets');

    expect(
      server.getLastBody('POST /devices/retirement-preview'),
    ).toMatchObject({ filter: { user_id: member.user_id } });
  });

  it('offers no retirement for a member without tablets', async () => {
    await deactivateMember(0);

    expect(screen.queryByText(/still has/)).not.toBeOnTheScreen();
  });
});

it('erases a deactivated member once confirmed', async () => {
  const { server, member } = await openMembers({ is_active: false });
  server.setResponse('POST /members/:id/erase', member);
  await chooseAction('Erase personal data');

  await pressButton('Erase');

  expect(
    server.getRequests(`POST /members/${member.user_id}/erase`),
  ).toHaveLength(1);
});

it.each([{ is_active: true }, { is_active: false, device_count: 1 }])(
  'does not offer to erase a member with %j',
  async overrides => {
    await openMembers(overrides);

    await pressButton(/Li Wei/);

    expect(screen.queryByText('Erase personal data')).not.toBeOnTheScreen();
  },
);
