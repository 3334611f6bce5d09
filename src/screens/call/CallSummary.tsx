import type { Conversation } from '@protocol/conversations';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ConversationAvatar } from '@/components/people/Avatar';
import { Text } from '@/components/primitives/Text';
import { LEAF_CORNERS } from '@/constants/layout';
import type { CallState } from '@/lib/calls/call-state';
import { getConversationTitle } from '@/lib/conversations/conversation-status';
import { CALL_SURFACE_COLOR } from './call-colors';
import { GROUP_ADDRESS_WARNING } from './call-flows';
import { useCallStatus } from './use-call-status';

const AVATAR_SIZE = 112;
const CONTENT_STYLE = {
  flexGrow: 1,
  alignItems: 'center',
  justifyContent: 'center',
  gap: 16,
  padding: 12,
} as const;

interface CallSummaryProps {
  call: CallState;
  conversation: Conversation;
}

function getCallNote({ call, conversation }: CallSummaryProps): string | null {
  const title = getConversationTitle(conversation);
  if (call.endReason === 'failed') return 'Check your connection, then call again.';
  if (call.exposesAddress && (call.phase === 'incoming' || call.phase === 'ringing')) {
    if (conversation.kind === 'group') return GROUP_ADDRESS_WARNING;
    const condition = call.phase === 'incoming' ? 'If you accept' : 'If they answer';
    return `This person isn't one of your contacts. ${condition}, they will see your network address.`;
  }
  return call.peers[0]?.isMuted ? `${title} is muted` : null;
}

export function CallTitle({
  call,
  conversation,
  isCompact = false,
}: CallSummaryProps & { isCompact?: boolean }): ReactNode {
  const status = useCallStatus(call);
  return (
    <View style={styles.title}>
      <Text
        headingLevel={1}
        variant={isCompact ? 'title' : 'wordmark'}
        color="white"
        isCentered
        numberOfLines={isCompact ? 1 : 2}
      >
        {getConversationTitle(conversation)}
      </Text>
      <Text
        role={call.phase === 'active' ? 'timer' : 'status'}
        variant={isCompact ? 'small' : 'body'}
        color="white"
        isCentered
      >
        {status}
      </Text>
    </View>
  );
}

/** Who the call is with, while there is no video or group to show. */
export function CallSummary(props: CallSummaryProps): ReactNode {
  const note = getCallNote(props);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={CONTENT_STYLE}>
      <ConversationAvatar conversation={props.conversation} size={AVATAR_SIZE} />
      <CallTitle {...props} />
      {note !== null && (
        <View style={styles.note}>
          <Text variant="small" color="white" isCentered>
            {note}
          </Text>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'stretch' },
  note: {
    ...LEAF_CORNERS,
    maxWidth: 340,
    paddingHorizontal: 16,
    paddingVertical: 12,
    backgroundColor: CALL_SURFACE_COLOR,
  },
});
