import { useValue } from '@legendapp/state/react';
import type { CallRecord } from '@protocol/calls';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListRow } from '@/components/layout/ListRow';
import { ConversationAvatar } from '@/components/people/Avatar';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { describeCall } from '@/lib/calls/describe-call';
import { getConversationTitle } from '@/lib/conversations/conversation-status';
import { formatListTime } from '@/lib/text/time-labels';
import { useConversation } from '@/state/chats';
import { coarseNow$ } from '@/state/connection';
import { placeCall } from '../call/call-flows';
import { CALL_MEDIA_ICONS } from '../call/CallButtons';

export function CallHistoryRow({ record }: { record: CallRecord }): ReactNode {
  const conversation = useConversation(record.conversationId);
  const now = useValue(coarseNow$);
  if (!conversation) return null;
  return (
    <ListRow
      title={getConversationTitle(conversation)}
      subtitle={describeCall(record)}
      isDestructive={record.outcome === 'missed' && record.direction === 'incoming'}
      leading={<ConversationAvatar conversation={conversation} />}
      trailing={
        <View style={styles.trailing}>
          <Text variant="caption" color="secondaryText">
            {formatListTime(record.startedAt, now)}
          </Text>
          <Icon glyph={CALL_MEDIA_ICONS[record.media]} size={20} color="accentText" />
        </View>
      }
      accessibilityHint="Calls back"
      onPress={() => placeCall(conversation.id, record.media)}
    />
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-end', gap: 6 } });
