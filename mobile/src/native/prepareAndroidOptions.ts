import notifee, {
  AndroidImportance,
  type NotificationAndroid,
} from '@notifee/react-native';

// Users see these names in the system's notification settings.
const CHANNELS = {
  general: {
    name: 'Messages, alerts and reminders',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
  urgent: {
    name: 'Urgent messages',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  location: { name: 'Location reporting', importance: AndroidImportance.LOW },
};

/** Creates the channel if it is missing, and returns the options that post a notification to it. */
export async function prepareAndroidOptions(
  channelId: keyof typeof CHANNELS,
): Promise<NotificationAndroid> {
  await notifee.createChannel({ id: channelId, ...CHANNELS[channelId] });
  return {
    channelId,
    smallIcon: 'ic_notification',
    // Without a press action, pressing the notification does not open the app.
    pressAction: { id: 'default' },
  };
}
