import { screen } from '@testing-library/react-native';
import { NOT_FOUND } from '../../../fakes/standIn/http';
import { actAndFlush } from '../../../support/actAndFlush';
import { createTablet } from '../../../support/createTablet';
import {
  PHONE_WINDOW,
  pressButton,
  resizeWindow,
} from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import type { ConsoleForm } from './ConsoleForm';
import { DEVICE_FORMS } from './deviceForms';
import { MEMBER_FORMS } from './memberForms';
import { POLICY_FORMS } from './policyForms';
import { buildRecords, serveRecords } from './records';

jest.useFakeTimers();

const FORMS = [...DEVICE_FORMS, ...POLICY_FORMS, ...MEMBER_FORMS];

async function openForm(form: ConsoleForm) {
  const tablet = await createTablet({ session: 'admin' });
  const records = { ...buildRecords(), ...form.before };
  let isApplied = false;
  serveRecords(tablet.server, records);
  tablet.server.setHandler(form.route, ({ method, body }) => {
    const isRepeatedDeletion = isApplied && method === 'DELETE' && !body;
    isApplied = true;
    Object.assign(records, form.after);
    return isRepeatedDeletion ? NOT_FOUND : form.response;
  });
  await resizeWindow(PHONE_WINDOW);
  await renderApp(tablet);
  await actAndFlush();
  for (const runStep of form.steps) {
    await runStep(tablet);
  }
  return tablet.server;
}

describe.each(FORMS)('$name', form => {
  it('saves on Retry once the server is back', async () => {
    const server = await openForm(form);
    server.setFault('*', 'timeout');
    await pressButton(form.submitLabel);
    server.clearFaults();
    server.clearRequests();

    await pressButton('Retry');

    expect(server.getRequests(form.route)).toHaveLength(1);
    expect(screen.queryAllByText(form.successText)).not.toHaveLength(0);
  });

  it('repeats the same request on Retry after a lost response', async () => {
    const server = await openForm(form);
    server.setFault(form.route, 'lost_response', 1);
    await pressButton(form.submitLabel);
    await actAndFlush(() => jest.advanceTimersByTime(5000));

    await pressButton('Retry');

    const [firstRequest, ...repeatedRequests] = server.getRequests(form.route);
    expect(repeatedRequests).toEqual([firstRequest]);
    expect(form.isIdempotent ?? firstRequest.body.request_id).toBeTruthy();
    expect(screen.queryAllByText(form.successText)).not.toHaveLength(0);
  });

  it('offers no Retry once it is discarded after a failure', async () => {
    const server = await openForm(form);
    server.setFault(form.route, 'timeout', 1);
    await pressButton(form.submitLabel);
    expect(screen.getByText('Retry')).toBeOnTheScreen();

    for (const label of form.discardLabels) {
      await pressButton(label);
    }
    // A sheet unmounts after its closing animation.
    await actAndFlush(() => jest.advanceTimersByTime(500));

    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
    expect(server.getRequests(form.route)).toHaveLength(1);
  });
});

// The other forms parse a response body, which an HTML page fails.
it.each(FORMS.filter(form => form.response === undefined))(
  "$name does not take a captive portal's status 200 for success",
  async form => {
    const server = await openForm(form);
    server.setFault(form.route, 'captive_portal');

    await pressButton(form.submitLabel);

    expect(screen.queryByText(form.successText)).not.toBeOnTheScreen();
    expect(screen.getByText('Retry')).toBeOnTheScreen();
  },
);
