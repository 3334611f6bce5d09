import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { AppNotification } from '@/lib/notifications/app-notification';
import type { NotificationPermission } from './notification-permission';

const CHANNEL_ID = 'activity';

// iOS counts an app under the notification centre as foreground, and shows nothing for it by default.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Messages and activity',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function getNotificationPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function requestNotificationPermission(): Promise<void> {
  // Android shows no prompt for an app without a channel.
  await createAndroidChannel();
  await Notifications.requestPermissionsAsync();
}

export async function showSystemNotification({ id, title, body, path }: AppNotification): Promise<void> {
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path }, sound: true },
    trigger: { channelId: CHANNEL_ID },
  });
}

export function dismissSystemNotification(id: string): Promise<void> {
  return Notifications.dismissNotificationAsync(id);
}

export function dismissAllSystemNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

/** Also reports the tap that launched the app. */
export function addNotificationTapListener(listener: (path: string) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(path);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
