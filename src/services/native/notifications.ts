import notifee, {
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
} from 'react-native-notify-kit';
import {darkColors} from 'theme/colors';
import type {NotificationService} from '../types';

const ANDROID_CHANNEL = {
  id: 'default',
  name: 'Carreau',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

export function createNotifications(): NotificationService {
  const listeners = new Set<(url: string) => void>();
  let openedNotificationId: string | undefined;

  /** A tap that starts the app is reported twice: as an event and as the initial notification. */
  function consumeUrl(notification: Notification | undefined): string | undefined {
    const url = notification?.data?.url;
    if (typeof url !== 'string' || notification?.id === openedNotificationId) {
      return undefined;
    }
    openedNotificationId = notification?.id;
    return url;
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    // Until the app subscribes, the tap is left to `getInitialUrl`.
    const url = type === EventType.PRESS && listeners.size > 0 && consumeUrl(detail.notification);
    if (url) {
      listeners.forEach(listener => listener(url));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getInitialUrl: async () => consumeUrl((await notifee.getInitialNotification())?.notification),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async show({id, title, body, url}) {
      if (id === openedNotificationId) {
        openedNotificationId = undefined;
      }
      await notifee.createChannel(ANDROID_CHANNEL);
      await notifee.displayNotification({
        id,
        title,
        body,
        data: {url},
        android: {
          channelId: ANDROID_CHANNEL.id,
          smallIcon: 'ic_notification',
          color: darkColors.primary,
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      });
    },
  };
}
