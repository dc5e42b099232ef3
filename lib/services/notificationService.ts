import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotification, NotificationService, PermissionState } from './services';

const CHANNEL_ID = 'beach-alerts';

/** Android 13 shows no permission prompt until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Status alerts and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function getPermissionState(
  response: Notifications.NotificationPermissionsStatus,
): PermissionState {
  if (response.status === 'granted') return 'granted';
  // Android 13 reports `denied` before its first prompt, so `status` cannot tell the two apart.
  return response.canAskAgain ? 'undetermined' : 'denied';
}

function buildContent({
  title,
  body,
  path,
}: LocalNotification): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: { path } };
}

/** Local notifications only: no push token is requested. */
export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android hides the banner of a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(getPermissionState),

    async requestPermission() {
      await createChannel();
      const { status } = await Notifications.requestPermissionsAsync();
      return status === 'granted' ? 'granted' : 'denied';
    },

    async presentNotification(notification) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        content: buildContent(notification),
        trigger: { channelId: CHANNEL_ID },
      });
    },

    async scheduleNotification(id, timeMs, notification) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: buildContent(notification),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: timeMs,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async getScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    watchTaps(listener) {
      const handleResponse = (response: Notifications.NotificationResponse | null): void => {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(path);
      };
      // The tap that launched the app precedes any listener.
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
