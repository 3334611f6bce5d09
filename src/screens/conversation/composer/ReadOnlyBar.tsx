import type { Conversation } from '@protocol/conversations';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/primitives/Button';
import { Text } from '@/components/primitives/Text';
import { SIZES } from '@/constants/layout';
import type { ReadOnlyReason } from '@/state/conversation/conversation-state';
import { unblockUser } from '../../blocking/block-flows';
import { LeftGroupBar } from '../../group-chat/LeftGroupBar';

/** Replaces the composer where the user cannot write. */
export function ReadOnlyBar({
  conversation,
  reason,
}: {
  conversation: Conversation;
  reason: ReadOnlyReason;
}): ReactNode {
  if (conversation.kind === 'group') return <LeftGroupBar conversation={conversation} />;
  const { id, displayName } = conversation.peer;
  const isBlocked = reason === 'peerBlocked';
  return (
    <View style={styles.bar}>
      <Text variant="small" color="secondaryText" isCentered>
        {isBlocked
          ? `You blocked ${displayName}. Unblock them to send a message.`
          : "This account was deleted, so it can't receive messages."}
      </Text>
      {isBlocked && <Button label="Unblock" variant="leaf" onPress={() => unblockUser(id)} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 16,
    borderTopWidth: 1,
    borderColor: theme.colors.hairline,
  },
}));
