import { useValue } from '@legendapp/state/react';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ConversationAvatar } from '@/components/people/Avatar';
import { Badge } from '@/components/primitives/Badge';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { MAX_COMPACT_SCALE } from '@/constants/typography';
import { getLastActivityTime } from '@/lib/conversations/chat-list';
import type { ChatSummary } from '@/lib/conversations/chat-summaries';
import { getConversationTitle, isConversationMuted } from '@/lib/conversations/conversation-status';
import { formatListTime } from '@/lib/text/time-labels';
import { coarseNow$ } from '@/state/connection';
import { ChatPreview } from './ChatPreview';

export function ChatRowContent({ summary }: { summary: ChatSummary }): ReactNode {
  const now = useValue(coarseNow$);
  const { conversation, unreadCount } = summary;
  return (
    <>
      <ConversationAvatar conversation={conversation} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text numberOfLines={1} style={styles.title}>
            {getConversationTitle(conversation)}
          </Text>
          <Text variant="caption" color="secondaryText" maxScale={MAX_COMPACT_SCALE}>
            {formatListTime(getLastActivityTime(summary), now)}
          </Text>
        </View>
        <View style={styles.line}>
          <View style={styles.preview}>
            <ChatPreview summary={summary} />
          </View>
          {isConversationMuted(conversation, now) && (
            <Icon glyph={BellOff} label="Muted" size={15} color="secondaryText" />
          )}
          {conversation.pinnedAt !== null && (
            <Icon glyph={Pin} label="Pinned" size={15} color="secondaryText" />
          )}
          <Badge count={unreadCount} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, textAlign: 'left' },
  preview: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
