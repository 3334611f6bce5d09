import { useValue } from '@legendapp/state/react';
import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { addNotificationTapListener } from '@/platform/notifications/system-notifications';
import { banner$, openConversationId$ } from '@/state/notifications/notification-store';
import { openNotification, parseConversationId } from './notification-flows';
import { NotificationBanner } from './NotificationBanner';

export function NotificationHost(): ReactNode {
  const pathname = usePathname();
  const banner = useValue(banner$);
  useEffect(() => addNotificationTapListener(openNotification), []);
  useEffect(() => openConversationId$.set(parseConversationId(pathname)), [pathname]);
  useEffect(() => {
    if (banner$.peek()?.path === pathname) banner$.set(null);
  }, [pathname]);
  return banner && <NotificationBanner notification={banner} />;
}
