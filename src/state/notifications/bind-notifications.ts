import { observe } from '@legendapp/state';
import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  type NotificationPreferences,
} from '@/lib/notifications/app-notification';
import { connectPushGateway } from '@/lib/notifications/connect-push-gateway';
import { Notifier } from '@/lib/notifications/notifier';
import { dismissAllSystemNotifications } from '@/platform/notifications/system-notifications';
import { isAppFocused$ } from '../app-focus';
import { unseenMissedCallCount$ } from '../calls/call-store';
import { unreadTotal$ } from '../chats';
import { pageTitle$ } from '../page-title';
import { combineCleanups, type StoreBinding } from '../session/store-binding';
import {
  banner$,
  dismissNotification,
  hasAnsweredPermissionOffer$,
  notificationPreferences$,
  openConversationId$,
  refreshNotificationPermission,
  showNotification,
} from './notification-store';

const PREFERENCES_KEY = 'notificationPreferences';
const HAS_ANSWERED_OFFER_KEY = 'hasAnsweredNotificationOffer';

export const bindNotifications: StoreBinding = (client, { pushGateway }) => {
  const { keyValues } = client;
  notificationPreferences$.set(
    keyValues.getValue<NotificationPreferences>(PREFERENCES_KEY) ?? DEFAULT_NOTIFICATION_PREFERENCES,
  );
  hasAnsweredPermissionOffer$.set(keyValues.getValue<boolean>(HAS_ANSWERED_OFFER_KEY) ?? false);
  client.runInBackground(refreshNotificationPermission());

  const notifier = new Notifier(client, {
    getPreferences: () => notificationPreferences$.peek(),
    getVisibleConversationId: () => (isAppFocused$.peek() ? openConversationId$.peek() : null),
    showNotification,
    dismissNotification,
  });
  if (pushGateway) connectPushGateway(client, pushGateway, notifier);

  return combineCleanups(
    notificationPreferences$.onChange(({ value }) => keyValues.setValue(PREFERENCES_KEY, value)),
    hasAnsweredPermissionOffer$.onChange(({ value }) => keyValues.setValue(HAS_ANSWERED_OFFER_KEY, value)),
    // The permission can be changed in the system's settings.
    isAppFocused$.onChange(() => client.runInBackground(refreshNotificationPermission())),
    observe(() => pageTitle$.unreadCount.set(unreadTotal$.get() + unseenMissedCallCount$.get())),
    () => pageTitle$.unreadCount.set(0),
    () => banner$.set(null),
    () => client.runInBackground(dismissAllSystemNotifications()),
  );
};
