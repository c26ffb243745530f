import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../fakes/standIn/http';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../support/interactions';
import { openPolicies } from '../policies/openPolicies';

jest.useFakeTimers();

const PREVIEW_ROUTE = 'POST /policies/:id/preview';
const SAVE_ROUTE = 'PUT /policies/:id';
const SAVE_LABEL = 'Save for 600 devices';

function buildCounts(installCount: number) {
  return { install_count: installCount, device_count: 600, payload_names: [] };
}

/** Saves an edit of a policy that 600 devices have 3,000 installs of. */
async function saveEdit(changedInstallCount: number) {
  const { server, policy } = await openPolicies({ device_count: 600 });
  server.setResponse(PREVIEW_ROUTE, {
    is_changed: true,
    all: buildCounts(3000),
    changed: buildCounts(changedInstallCount),
  });
  server.setResponse(SAVE_ROUTE, { ...policy, version: 2 });
  await pressButton(/^Warehouse/);
  await fillField('Policy name', 'Depot');
  await pressButton(SAVE_LABEL);
  return server;
}

it('gives both counts before anything is saved', async () => {
  const server = await saveEdit(600);

  expect(screen.getByText('600 installs on 600 devices')).toBeOnTheScreen();
  expect(screen.getByText('3,000 installs on 600 devices')).toBeOnTheScreen();
  expect(server.getRequests(SAVE_ROUTE)).toEqual([]);
});

it('sends only what changed by default', async () => {
  const server = await saveEdit(0);

  await pressButton('Save');

  expect(server.getLastBody(SAVE_ROUTE)).toMatchObject({
    name: 'Depot',
    requeue: 'changed',
  });
});

it('sends everything when that is selected', async () => {
  const server = await saveEdit(0);

  await pressControl('radio', /Everything again/);
  await pressButton('Save');

  expect(server.getLastBody(SAVE_ROUTE)).toMatchObject({ requeue: 'all' });
});

it('saves without asking when every payload changed', async () => {
  await saveEdit(3000);

  expect(screen.getByText('Saved as version 2')).toBeOnTheScreen();
});

describe('after a lost response', () => {
  async function loseSaveResponse() {
    const server = await saveEdit(0);
    server.setFault(SAVE_ROUTE, 'lost_response', 1);
    await pressControl('radio', /Everything again/);
    await pressButton('Save');
    server.setResponse(
      PREVIEW_ROUTE,
      buildErrorResponse(409, 'version_conflict', 'Changed'),
    );
    return server;
  }

  it('reports success on Retry', async () => {
    await loseSaveResponse();

    await pressButton('Retry');

    expect(screen.getByText('Saved as version 2')).toBeOnTheScreen();
  });

  it('repeats the same request when the form is saved again', async () => {
    const server = await loseSaveResponse();

    await pressButton('Cancel');
    await pressButton(SAVE_LABEL);

    const [first, second] = server.getRequests(SAVE_ROUTE);
    expect(second?.body).toEqual(first?.body);
  });
});
