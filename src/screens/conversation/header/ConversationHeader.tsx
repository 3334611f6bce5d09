import type { Conversation } from '@protocol/conversations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BackButton, HeaderBar } from '@/components/layout/Header';
import { useLayoutMode } from '@/components/layout/use-layout-mode';
import { ConversationAvatar } from '@/components/people/Avatar';
import { formatHandle } from '@/components/people/ProfileRow';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { SIZES } from '@/constants/layout';
import { getConversationTitle } from '@/lib/conversations/conversation-status';

export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { hasSplitView } = useLayoutMode();
  return (
    <HeaderBar>
      {!hasSplitView && <BackButton fallbackHref="/" />}
      <View style={styles.identity}>
        {/* Behind the title instead of around it, so that screen readers still reach the heading. */}
        <Touchable
          aria-label="Chat info"
          onPress={() => router.push(`/chat/${conversation.id}/info`)}
          style={styles.infoButton}
        />
        <View style={styles.identityContent}>
          <ConversationAvatar conversation={conversation} size={40} />
          <View style={styles.texts}>
            <Text headingLevel={1} variant="title" numberOfLines={1}>
              {getConversationTitle(conversation)}
            </Text>
            {conversation.kind === 'direct' && (
              <Text variant="caption" color="secondaryText" numberOfLines={1}>
                {formatHandle(conversation.peer)}
              </Text>
            )}
          </View>
        </View>
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
  infoButton: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, borderRadius: SIZES.popupRadius },
  identityContent: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 4, pointerEvents: 'none' },
  texts: { flexShrink: 1 },
});
