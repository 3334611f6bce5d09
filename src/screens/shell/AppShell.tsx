import { Stack, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MainRegion } from '@/components/layout/MainRegion';
import { usePathnameTracking } from '@/components/layout/navigate-on-success';
import { useLayoutMode } from '@/components/layout/use-layout-mode';
import { SIZES } from '@/constants/layout';
import { HistoryPromptHost } from '../backup/HistoryPromptHost';
import { CallHost } from '../call/CallHost';
import { ChatListPane } from '../chats/ChatListPane';
import { NotificationHost } from '../notifications/NotificationHost';
import { Sidebar } from './Sidebar';
import { getSection } from './tabs';

/** The frame around every signed-in screen. */
export function AppShell(): ReactNode {
  const { hasSidebar, hasSplitView } = useLayoutMode();
  const pathname = usePathname();
  usePathnameTracking(pathname);
  const section = getSection(pathname);
  const conversationId = pathname.split('/')[2];
  const hasChatListPane = hasSplitView && (section === '' || section === 'chat');
  return (
    <>
      <CallHost />
      <View style={styles.shell}>
        {hasSidebar && <Sidebar />}
        <MainRegion>
          {hasChatListPane && (
            <View style={styles.chatListPane}>
              <ChatListPane selectedId={conversationId} />
            </View>
          )}
          <View style={styles.stack}>
            <Stack
              screenOptions={{
                headerShown: false,
                // iOS would otherwise take a swipe to reply as Back.
                fullScreenGestureEnabled: false,
                animation: hasSidebar ? 'none' : 'default',
              }}
            />
          </View>
        </MainRegion>
      </View>
      <HistoryPromptHost />
      <NotificationHost />
    </>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  shell: { flex: 1, flexDirection: 'row' },
  chatListPane: {
    width: SIZES.chatListPane,
    paddingTop: runtime.insets.top,
    borderRightWidth: 1,
    borderColor: theme.colors.hairline,
  },
  // For one frame after a window shrinks, the side panes are still there. At zero width a list would lose its position.
  stack: { flex: 1, minWidth: 240 },
}));
