import type { GroupConversation } from '@protocol/conversations';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { describeGroupAudience } from '@/lib/groups/group-labels';
import { useIsHistoryAwaited } from '@/state/groups/awaited-history';

/** The top of a group's messages: who can read them, and whether earlier ones are still to come. */
export function GroupHistoryLine({ conversation }: { conversation: GroupConversation }): ReactNode {
  const isHistoryAwaited = useIsHistoryAwaited(conversation);
  return (
    <View style={styles.container}>
      <Icon glyph={Lock} size={14} color="secondaryText" />
      <Text variant="caption" color="secondaryText" isCentered style={styles.text}>
        {describeGroupAudience(conversation.group)}
      </Text>
      {isHistoryAwaited && (
        <Text role="status" variant="small" isCentered style={[styles.text, styles.awaitedText]}>
          Recent messages will appear here once another member is online.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 4, paddingHorizontal: 32, paddingVertical: 10 },
  text: { maxWidth: 300 },
  awaitedText: { marginTop: 12 },
});
