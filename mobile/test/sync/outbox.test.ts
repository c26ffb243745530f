import { loadOutbox } from '../../src/sync/outbox';
import { buildErrorResponse, buildHtmlResponse } from '../fakes/standIn/http';
import {
  buildActionItem,
  buildDevice,
  buildInboxMessage,
} from '../support/builders';
import { flushPromises } from '../support/flushPromises';
import { launchHeadlessApp } from '../support/launchHeadlessApp';

jest.useFakeTimers();

const STATE_ROUTE = 'POST /actions/:id/state';

async function launchWithItem(initialState = 'awaiting_confirmation') {
  const item = buildActionItem({ state: initialState });
  const message = buildInboxMessage();
  const app = await launchHeadlessApp({
    view: {
      device: buildDevice({ compliance: 'pending' }),
      action_items: [item],
      messages: [message],
    },
  });
  const { setActionState, markMessageRead } = app.getAgent().actions;
  app.server.clearRequests();
  return {
    ...app,
    setItemState: state =>
      setActionState(item.id, { state }).then(flushPromises),
    readMessage: () => markMessageRead(message.id).then(flushPromises),
  };
}

it('shows queued changes while offline, also after a restart', async () => {
  const firstRun = await launchWithItem();
  firstRun.services.networkMonitor.setOnline(false);
  await firstRun.setItemState('installed');
  await firstRun.readMessage();

  const app = await launchHeadlessApp(firstRun);

  expect(app.getView()).toMatchObject({
    action_items: [{ state: 'installed' }],
    messages: [{ read_at: expect.any(String) }],
  });
});

it('keeps the other entries when a stored one is invalid', async () => {
  const firstRun = await launchWithItem();
  firstRun.services.networkMonitor.setOnline(false);
  await firstRun.readMessage();
  await firstRun.setItemState('installed');
  const { items } = firstRun.services.keyValueStore;
  items.set('outbox', items.get('outbox').replace('read_receipt', 'unknown'));

  const app = await launchHeadlessApp(firstRun);

  expect(app.getView().action_items[0].state).toBe('installed');
});

it('sends entries in order, then checks in', async () => {
  const app = await launchWithItem('pending');
  app.services.networkMonitor.setOnline(false);
  await app.setItemState('awaiting_confirmation');
  await app.readMessage();
  await app.setItemState('installed');

  app.services.networkMonitor.setOnline(true);
  await flushPromises();

  expect(app.server.getRequests()).toMatchObject([
    { body: { state: 'awaiting_confirmation' } },
    { path: expect.stringMatching(/read$/) },
    { body: { state: 'installed' } },
    { path: '/checkin' },
  ]);
});

it('updates compliance after a confirmation', async () => {
  const app = await launchWithItem();

  await app.setItemState('installed');

  expect(app.getView().device.compliance).toBe('compliant');
});

it('never shows an earlier state while the queue drains', async () => {
  const app = await launchWithItem('pending');
  // The change makes the held response contain a whole view, in which the item is still pending.
  app.server.state.view.device.name = 'Dock 4';
  const releaseResponses = app.server.holdResponses('POST /checkin');
  const checkin = app.checkIn();
  await flushPromises();
  await app.setItemState('downloaded');
  await app.setItemState('awaiting_confirmation');
  await app.setItemState('installed');
  const shownStates = new Set();
  app
    .getAgent()
    .view.subscribe(() => shownStates.add(app.getView().action_items[0].state));

  releaseResponses();
  await checkin;

  expect([...shownStates]).toEqual(['installed']);
});

it.each([
  ['500', 500],
  ['408', buildErrorResponse(408, 'invalid_input', 'Request timeout')],
  ['429', buildErrorResponse(429, 'rate_limited', 'Try again later')],
  ['a timeout', 'timeout'],
  ["a captive portal's 200", 'captive_portal'],
  ["a captive portal's 403", buildHtmlResponse(403)],
])('sends an entry again after %s', async (_description, fault) => {
  const app = await launchWithItem();
  app.server.setFault(STATE_ROUTE, fault, 1);
  await app.setItemState('installed');

  await app.checkIn();

  expect(app.server.state.view.action_items[0].state).toBe('installed');
});

it('keeps an entry through a 401 and a new sign-in', async () => {
  const app = await launchWithItem();
  app.server.state.revokeSessions();
  await app.setItemState('installed');

  await app.signIn();

  expect(app.server.state.view.action_items[0].state).toBe('installed');
});

it('drops only the entry that the server refuses', async () => {
  const app = await launchWithItem();
  app.server.setFault(STATE_ROUTE, 409);

  await Promise.all([app.setItemState('installed'), app.readMessage()]);
  await app.checkIn();

  expect(app.server.getRequests(STATE_ROUTE)).toHaveLength(1);
  expect(app.getView()).toMatchObject({
    action_items: [{ state: 'awaiting_confirmation' }],
    messages: [{ read_at: expect.any(String) }],
  });
});

it('tells the user why a change was refused', async () => {
  const app = await launchWithItem();
  app.server.setFault(STATE_ROUTE, 409);

  await app.setItemState('installed');

  expect(app.toasts).toEqual([{ message: 'Someone else changed this' }]);
});

it('sends one receipt for a message that is opened twice', async () => {
  const app = await launchWithItem();

  await Promise.all([app.readMessage(), app.readMessage()]);

  expect(app.server.getRequests('POST /messages/:id/read')).toHaveLength(1);
});

it('sends a confirmation that was in flight at termination', async () => {
  const firstRun = await launchWithItem();
  firstRun.server.setFault(STATE_ROUTE, 'silence', 1);
  await firstRun.setItemState('installed');

  const app = await launchHeadlessApp(firstRun);

  expect(app.getView().device.compliance).toBe('compliant');
});

it('confirms on the third attempt after a lost request, a restart and a lost response', async () => {
  const firstRun = await launchWithItem();
  firstRun.server.setFault(STATE_ROUTE, 'timeout', 1);
  await firstRun.setItemState('installed');
  firstRun.server.setFault(STATE_ROUTE, 'lost_response', 1);
  const app = await launchHeadlessApp(firstRun);

  await app.checkIn();
  await app.checkIn();

  expect(app.server.getRequests(STATE_ROUTE)).toHaveLength(3);
  expect(app.getView().device.compliance).toBe('compliant');
});

it('evicts only the oldest location sample beyond 2,000', async () => {
  const confirmation = { type: 'action_state', update: { state: 'installed' } };
  const locations = Array.from({ length: 2001 }, (_, index) => ({
    type: 'location',
    sample: { recorded_at: new Date(index).toISOString() },
  }));
  const outbox = await loadOutbox({
    readRecord: async () => [confirmation, ...locations.slice(0, 2000)],
    writeRecord: async () => {},
  });

  await outbox.addEntry(locations[2000]);

  expect(outbox.getState().entries).toEqual([
    confirmation,
    ...locations.slice(1),
  ]);
});
