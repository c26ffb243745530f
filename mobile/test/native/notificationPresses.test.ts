import { EventType } from '@notifee/react-native';
import { flushPromises } from '../support/flushPromises';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const listener = jest.fn();
let notifee;
let handleNotificationEvent;
let subscribeToPresses;
let unsubscribe;

function emitEvent(type, data) {
  return handleNotificationEvent({ type, detail: { notification: { data } } });
}

// The module keeps state for the life of the process.
beforeEach(() => {
  jest.resetModules();
  notifee = jest.requireMock('@notifee/react-native').default;
  ({ handleNotificationEvent, subscribeToPresses } = jest.requireActual(
    '../../src/native/notificationPresses',
  ));
  notifee.getInitialNotification.mockResolvedValue(null);
});

afterEach(() => {
  unsubscribe();
  jest.clearAllMocks();
});

it.each([
  { screen: 'message', messageId: '1' },
  { screen: 'home' },
  { screen: 'dataUse' },
  { screen: 'alerts' },
])('delivers a press that targets $screen', async target => {
  unsubscribe = subscribeToPresses(listener);

  await emitEvent(EventType.PRESS, target);

  expect(listener.mock.calls).toEqual([[target]]);
});

it('delivers the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: { data: { screen: 'alerts' } },
  });

  unsubscribe = subscribeToPresses(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[{ screen: 'alerts' }]]);
});

it('delivers a press that arrived before the subscription', async () => {
  await emitEvent(EventType.PRESS, { screen: 'alerts' });

  unsubscribe = subscribeToPresses(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[{ screen: 'alerts' }]]);
});

it('delivers one press when Android reports the launch in both ways', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: { data: { screen: 'alerts' } },
  });
  await emitEvent(EventType.PRESS, { screen: 'alerts' });

  unsubscribe = subscribeToPresses(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not repeat a pending press for a later subscription', async () => {
  await emitEvent(EventType.PRESS, { screen: 'alerts' });
  const unsubscribeFirst = subscribeToPresses(jest.fn());
  await flushPromises();
  unsubscribeFirst();

  unsubscribe = subscribeToPresses(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

it('delivers a press that arrived between two subscriptions', async () => {
  const unsubscribeFirst = subscribeToPresses(jest.fn());
  await flushPromises();
  unsubscribeFirst();
  await emitEvent(EventType.PRESS, { screen: 'alerts' });

  unsubscribe = subscribeToPresses(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[{ screen: 'alerts' }]]);
});

it.each([
  ['a dismissal', EventType.DISMISSED, { screen: 'home' }],
  ['a press without a target', EventType.PRESS, {}],
])('ignores %s', async (_description, type, data) => {
  unsubscribe = subscribeToPresses(listener);

  await emitEvent(type, data);

  expect(listener).not.toHaveBeenCalled();
});

it('delivers nothing after unsubscribing', async () => {
  unsubscribe = subscribeToPresses(listener);

  unsubscribe();
  await emitEvent(EventType.PRESS, { screen: 'home' });

  expect(listener).not.toHaveBeenCalled();
});
