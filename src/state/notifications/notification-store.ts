import { observable, observablePrimitive } from '@legendapp/state';
import pLimit from 'p-limit';
import { DEFAULT_NOTIFICATION_PREFERENCES, type AppNotification } from '@/lib/notifications/app-notification';
import type { NotificationPermission } from '@/platform/notifications/notification-permission';
import {
  dismissSystemNotification,
  getNotificationPermission,
  showSystemNotification,
} from '@/platform/notifications/system-notifications';
import { isAppFocused$ } from '../app-focus';

/** Per device. */
export const notificationPreferences$ = observablePrimitive(DEFAULT_NOTIFICATION_PREFERENCES);
export const notificationPermission$ = observable<NotificationPermission>('undetermined');
/** Banners offer system notifications until the user has answered the offer once. */
export const hasAnsweredPermissionOffer$ = observable(false);
export const banner$ = observablePrimitive<AppNotification | null>(null);
/** The chat whose screen is on top, whether or not the app has focus. */
export const openConversationId$ = observable<string | null>(null);

// Keeps a dismissal from overtaking the notification that it is for.
const systemQueue = pLimit(1);

export async function refreshNotificationPermission(): Promise<void> {
  notificationPermission$.set(await getNotificationPermission());
}

/** Without permission, a notification that arrives in the background waits as a banner. */
export function showNotification(notification: AppNotification): void {
  if (isAppFocused$.peek() || notificationPermission$.peek() !== 'granted') banner$.set(notification);
  else systemQueue(() => showSystemNotification(notification)).catch(console.error);
}

export function dismissNotification(id: string): void {
  if (banner$.peek()?.id === id) banner$.set(null);
  systemQueue(() => dismissSystemNotification(id)).catch(console.error);
}
