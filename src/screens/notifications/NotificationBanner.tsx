import { useValue } from '@legendapp/state/react';
import { SECOND_MS } from '@protocol/limits';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/primitives/Button';
import { Icon } from '@/components/primitives/Icon';
import { IconButton } from '@/components/primitives/IconButton';
import { Text } from '@/components/primitives/Text';
import { TextScaleLimit } from '@/components/primitives/TextScaleLimit';
import { Touchable } from '@/components/primitives/Touchable';
import { LEAF_CORNERS, SIZES } from '@/constants/layout';
import { MAX_COMPACT_SCALE } from '@/constants/typography';
import type { AppNotification } from '@/lib/notifications/app-notification';
import { isAppFocused$ } from '@/state/app-focus';
import {
  banner$,
  hasAnsweredPermissionOffer$,
  notificationPermission$,
} from '@/state/notifications/notification-store';
import { enableSystemNotifications, openNotification } from './notification-flows';

const DISPLAY_DURATION_MS = 5 * SECOND_MS;

function dismissBanner(): void {
  banner$.set(null);
}

function PermissionOffer(): ReactNode {
  const isOffered = useValue(
    () => notificationPermission$.get() === 'undetermined' && !hasAnsweredPermissionOffer$.get(),
  );
  if (!isOffered) return null;
  return (
    <View style={styles.offer}>
      <Button label="No thanks" variant="text" onPress={() => hasAnsweredPermissionOffer$.set(true)} />
      <Button label="Turn on notifications" variant="text" onPress={enableSystemNotifications} />
    </View>
  );
}

export function NotificationBanner({ notification }: { notification: AppNotification }): ReactNode {
  const isAppFocused = useValue(isAppFocused$);
  useEffect(() => {
    if (!isAppFocused) return undefined;
    AccessibilityInfo.announceForAccessibility(`${notification.title}: ${notification.body}`);
    const timer = setTimeout(dismissBanner, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification, isAppFocused]);

  return (
    <View role="region" aria-label="Notification" style={styles.banner}>
      <TextScaleLimit value={MAX_COMPACT_SCALE}>
        <View role="status" style={styles.row}>
          <Touchable role="link" onPress={() => openNotification(notification.path)} style={styles.content}>
            <View style={styles.iconFrame}>
              <Icon glyph={Bell} size={20} color="onAccent" />
            </View>
            <View style={styles.texts}>
              <Text variant="smallStrong" numberOfLines={1}>
                {notification.title}
                <Text variant="small" color="secondaryText">
                  {' · now'}
                </Text>
              </Text>
              <Text variant="small" numberOfLines={2}>
                {notification.body}
              </Text>
            </View>
          </Touchable>
          <IconButton label="Dismiss notification" icon={X} color="secondaryText" onPress={dismissBanner} />
        </View>
        <PermissionOffer />
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  banner: {
    position: 'absolute',
    zIndex: 2,
    top: runtime.insets.top,
    right: '2%',
    width: '96%',
    maxWidth: 420,
    marginTop: { compact: 8, sidebar: SIZES.header },
    padding: 4,
    borderRadius: SIZES.popupRadius,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.popup,
    boxShadow: '0 4px 20px rgba(0, 0, 0, 0.18)',
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 8, borderRadius: 8 },
  iconFrame: { ...LEAF_CORNERS, padding: 10, backgroundColor: theme.colors.accent },
  texts: { flex: 1 },
  offer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
}));
