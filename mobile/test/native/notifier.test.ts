import notifee, {
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { notifier } from '../../src/native/notifier';
import { setPlatform } from './setPlatform';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = {
  id: 'message-1',
  title: 'Gate 4 is closed',
  body: 'Use gate 2.',
  isUrgent: false,
  target: { screen: 'message', messageId: '1' },
};

function setAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

function getDisplayedNotification() {
  return notifee.displayNotification.mock.lastCall[0];
}

afterEach(() => jest.clearAllMocks());

beforeEach(() => {
  jest.useFakeTimers({ now: 1_000_000 });
  setPlatform('android');
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
});

it.each(['ios', 'android'])(
  'shows a notification that carries its target on %s',
  async platform => {
    setPlatform(platform);

    await notifier.showNotification(NOTIFICATION);

    expect(getDisplayedNotification()).toMatchObject({
      id: 'message-1',
      title: 'Gate 4 is closed',
      body: 'Use gate 2.',
      data: NOTIFICATION.target,
    });
  },
);

it.each([
  ['urgent', true],
  ['general', false],
])('uses the %s channel when isUrgent is %p', async (channelId, isUrgent) => {
  await notifier.showNotification({ ...NOTIFICATION, isUrgent });

  expect(getDisplayedNotification().android.channelId).toBe(channelId);
});

it.each([
  ['android', 'R&amp;D &lt;Süd><br>Bay 2'],
  ['ios', 'R&D <Süd>\nBay 2'],
])('keeps markup characters as text on %s', async (platform, expectedText) => {
  setPlatform(platform);
  const text = 'R&D <Süd>\nBay 2';

  await notifier.showNotification({ ...NOTIFICATION, title: text, body: text });

  expect(getDisplayedNotification()).toMatchObject({
    title: expectedText,
    body: expectedText,
  });
});

it('schedules a notification after the delay, without an exact alarm', async () => {
  await notifier.scheduleNotification(NOTIFICATION, 5000);

  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: 1_005_000,
  });
});

describe.each(['DENIED', 'NOT_DETERMINED'])('when permission is %s', status => {
  beforeEach(() => setAuthorizationStatus(AuthorizationStatus[status]));

  it('shows nothing', async () => {
    await notifier.showNotification(NOTIFICATION);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it('schedules nothing', async () => {
    await notifier.scheduleNotification(NOTIFICATION, 5000);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});

it.each(['requestPermission', 'cancelAllNotifications'])(
  '%s calls Notifee',
  async method => {
    await notifier[method]();

    expect(notifee[method]).toHaveBeenCalledWith();
  },
);
