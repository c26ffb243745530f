import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { actAndFlush } from '../support/actAndFlush';
import { buildInboxMessage } from '../support/builders';
import { returnToApp } from '../support/returnToApp';
import { enrollTablet, PLATFORMS } from './NativeTablet';

jest.useFakeTimers();

const NOTIFICATION_EVENT = 'app.notifee.notification-event';
const PRESS_EVENT_TYPE = 1;

async function receiveMessage(platform) {
  const tablet = await enrollTablet(platform);
  const message = buildInboxMessage({ title: 'Stocktake' });
  tablet.server.state.view.messages.push(message);
  await returnToApp();
  const [notification] = tablet.system.notifications.values();
  return {
    tablet,
    message,
    pressEvent: { type: PRESS_EVENT_TYPE, detail: { notification } },
  };
}

function expectMessageOpened(message) {
  expect(
    screen.getByRole('heading', { name: message.title }),
  ).toBeOnTheScreen();
  expect(message.read_at).not.toBeNull();
}

it.each(PLATFORMS)(
  'opens the message of a pressed notification on %s',
  async platform => {
    const { message, pressEvent } = await receiveMessage(platform);

    await actAndFlush(() =>
      DeviceEventEmitter.emit(NOTIFICATION_EVENT, pressEvent),
    );

    expectMessageOpened(message);
  },
);

it('opens the message of a press that Android delivers in the background', async () => {
  const { tablet, message, pressEvent } = await receiveMessage('android');

  await actAndFlush(() =>
    tablet.runHeadlessTask(NOTIFICATION_EVENT, pressEvent),
  );

  expectMessageOpened(message);
});

it('opens the message of the press that launched the app', async () => {
  const { tablet, message, pressEvent } = await receiveMessage('android');
  tablet.system.launchNotification = pressEvent.detail.notification;

  await tablet.restartApp();

  expectMessageOpened(message);
});

it('does not repeat the press that launched the app when the tabs mount again', async () => {
  const { tablet, message, pressEvent } = await receiveMessage('android');
  tablet.system.launchNotification = pressEvent.detail.notification;
  await tablet.restartApp();

  screen.unmount();
  await tablet.mountRoot();

  expect(
    screen.queryByRole('heading', { name: message.title }),
  ).not.toBeOnTheScreen();
});

it.each(PLATFORMS)(
  'removes a displayed check-in reminder at the next check-in on %s',
  async platform => {
    const { system } = await enrollTablet(platform);
    const [reminder] = system.scheduledNotifications.values();
    system.notifications.set(reminder.id, reminder);
    system.scheduledNotifications.clear();

    await returnToApp();

    expect(system.notifications.size).toBe(0);
    expect([...system.scheduledNotifications.keys()]).toEqual([reminder.id]);
  },
);
