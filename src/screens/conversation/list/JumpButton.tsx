import { useValue } from '@legendapp/state/react';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '@/components/primitives/Badge';
import { IconButton } from '@/components/primitives/IconButton';
import { SIZES } from '@/constants/layout';
import { useChatSummary } from '@/state/chats';
import { useConversationState } from '@/state/conversation/conversation-state';
import { showErrorToast } from '@/state/toast';

/** Retraces followed quotes, then leads to the latest message. */
export function JumpButton(): ReactNode {
  const { conversationId, timeline } = useConversationState();
  const unreadCount = useChatSummary(conversationId)?.unreadCount ?? 0;
  const hasReturnTarget = useValue(() => timeline.returnStack$.get().length > 0);
  return (
    <View style={styles.container}>
      <IconButton
        label={hasReturnTarget ? 'Return to reply' : 'Jump to latest'}
        icon={ChevronDown}
        onPress={() => timeline.jumpBack().catch(showErrorToast)}
        style={styles.button}
      />
      <View style={styles.badge}>
        <Badge count={unreadCount} label={`${unreadCount} unread below`} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { position: 'absolute', right: SIZES.conversationGutter, bottom: 12, alignItems: 'center' },
  button: {
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.popup,
    boxShadow: '0 2px 10px rgba(0, 0, 0, 0.18)',
  },
  badge: { position: 'absolute', top: -12, pointerEvents: 'none' },
}));
