import { EventChannel, type Unsubscribe } from '@/lib/async/event-channel';
import type { AppNotification } from '@/lib/notifications/app-notification';
import type { NotificationPermission } from './notification-permission';

const shownNotifications = new Map<string, Notification>();
const taps = new EventChannel<string>();

export async function getNotificationPermission(): Promise<NotificationPermission> {
  // Browsers on iOS have no Notification constructor, and on Android it throws.
  if (!('Notification' in window) || /Android/.test(navigator.userAgent)) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Call it from a press: browsers ignore a request that no gesture caused. */
export async function requestNotificationPermission(): Promise<void> {
  await Notification.requestPermission();
}

export async function showSystemNotification({ id, title, body, path }: AppNotification): Promise<void> {
  // Replacing by `tag` would be silent, and only Chromium has `renotify`.
  shownNotifications.get(id)?.close();
  const notification = new Notification(title, { body });
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    taps.emitEvent(path);
  });
  shownNotifications.set(id, notification);
}

export async function dismissSystemNotification(id: string): Promise<void> {
  shownNotifications.get(id)?.close();
  shownNotifications.delete(id);
}

export async function dismissAllSystemNotifications(): Promise<void> {
  await Promise.all([...shownNotifications.keys()].map(dismissSystemNotification));
}

export function addNotificationTapListener(listener: (path: string) => void): Unsubscribe {
  return taps.addListener(listener);
}
