import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type NotificationSettings,
} from 'react-native-notify-kit';

import type { NotificationAccess, Notifier } from '../alerts/notifier';

// The library requires a handler at module scope. A press only opens the app.
notifee.onBackgroundEvent(async () => {});

function toAccess({ authorizationStatus }: NotificationSettings): NotificationAccess {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export function createNotifier(): Notifier {
  return {
    getAccess: async () => toAccess(await notifee.getNotificationSettings()),

    requestAccess: async () =>
      toAccess(await notifee.requestPermission({ badge: false, carPlay: false })),

    async showAlert({ kind, title, message }) {
      const channelId = await notifee.createChannel({
        id: 'alerts',
        name: 'Ride and battery alerts',
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id: kind,
        title,
        body: message,
        android: {
          channelId,
          smallIcon: 'notification_icon',
          visibility: AndroidVisibility.PUBLIC,
        },
        ios: { sound: 'default' },
      });
    },
  };
}
