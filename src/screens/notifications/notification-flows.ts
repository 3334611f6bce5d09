import { router, type Href } from 'expo-router';
import { navigateToChat, navigateToTab } from '@/components/layout/navigation';
import { showPermissionRefusal } from '@/components/popups/show-permission-refusal';
import { requestNotificationPermission } from '@/platform/notifications/system-notifications';
import {
  banner$,
  hasAnsweredPermissionOffer$,
  notificationPermission$,
  refreshNotificationPermission,
} from '@/state/notifications/notification-store';

export function parseConversationId(path: string): string | null {
  return /^\/chat\/([^/]+)$/.exec(path)?.[1] ?? null;
}

export function openNotification(path: string): void {
  banner$.set(null);
  const conversationId = parseConversationId(path);
  if (conversationId) return navigateToChat(conversationId);
  if (path === '/calls') return navigateToTab(path);
  router.navigate(path as Href);
}

export async function enableSystemNotifications(): Promise<void> {
  hasAnsweredPermissionOffer$.set(true);
  await requestNotificationPermission();
  await refreshNotificationPermission();
  if (notificationPermission$.peek() !== 'granted') {
    await showPermissionRefusal(
      'notifications',
      "You won't hear about messages or missed calls while Fernline is in the background.",
    );
  }
}
