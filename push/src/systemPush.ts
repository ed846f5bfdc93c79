import type { PushService } from '@haulgate/mobile/src/services/pushService';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

const catchUpTask = 'haulgate-catch-up';
const channelId = 'shipments';

/**
 * Local notifications on a phone: no token is fetched from Apple, Google or Expo.
 * Call it as the bundle loads, since the system can start the app for the background task alone.
 */
export function systemPush(catchUp: () => Promise<void>): PushService {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(catchUpTask, () =>
    catchUp().then(
      () => Success,
      () => Failed,
    ),
  );
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync(channelId, {
        name: 'Shipments',
        importance: Notifications.AndroidImportance.HIGH,
      });
      return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },

    readPermission: async () =>
      (await Notifications.getPermissionsAsync()).granted ? 'granted' : 'denied',

    async register() {
      await BackgroundTask.registerTaskAsync(catchUpTask, { minimumInterval: 15 });
      // The backend delivers to the sign-in itself, so the token need only say what kind of device it is.
      return Platform.OS;
    },

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await BackgroundTask.unregisterTaskAsync(catchUpTask);
    },

    async show({ id, title, body, shipmentId }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { shipmentId } },
        trigger: { channelId },
      });
    },

    onOpen(handler) {
      function follow(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const shipmentId = response.notification.request.content.data?.shipmentId;
        handler(typeof shipmentId === 'string' ? shipmentId : null);
      }
      follow(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(follow);
      return () => subscription.remove();
    },
  };
}
