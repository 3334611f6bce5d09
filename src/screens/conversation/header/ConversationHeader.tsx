import { useValue } from '@legendapp/state/react';
import type { Conversation } from '@protocol/conversations';
import type { Profile } from '@protocol/users';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BackButton, HeaderBar } from '@/components/layout/Header';
import { useLayoutMode } from '@/components/layout/use-layout-mode';
import { ConversationAvatar } from '@/components/people/Avatar';
import { formatHandle } from '@/components/people/ProfileRow';
import { IconButton } from '@/components/primitives/IconButton';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { SIZES } from '@/constants/layout';
import { getConversationTitle } from '@/lib/conversations/conversation-status';
import { describeGroupSize } from '@/lib/groups/group-labels';
import { useConversationState } from '@/state/conversation/conversation-state';
import { useLastSeenLabel } from '@/state/feed/last-seen';
import { CallButtons } from '../../call/CallButtons';

// On narrower screens the title needs the avatar's room.
const MIN_WIDTH_FOR_AVATAR = 360;

function Subtitle({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="secondaryText" numberOfLines={1}>
      {children}
    </Text>
  );
}

function PeerSubtitle({ peer }: { peer: Profile }): ReactNode {
  const lastSeenLabel = useLastSeenLabel(peer.id);
  // A deleted account has no handle.
  return peer.handle === '' ? null : <Subtitle>{lastSeenLabel ?? formatHandle(peer)}</Subtitle>;
}

export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const state = useConversationState();
  const isWritable = useValue(() => state.getReadOnlyReason() === null);
  const { hasSplitView } = useLayoutMode();
  const { width } = useWindowDimensions();
  const { id, kind } = conversation;
  return (
    <HeaderBar>
      {!hasSplitView && <BackButton fallbackHref="/" />}
      <View style={[styles.identity, hasSplitView && styles.identityAtGutter]}>
        {/* Behind the title instead of around it, so that screen readers still reach the heading. */}
        <Touchable
          aria-label="Chat info"
          onPress={() => router.push(kind === 'group' ? `/group/${id}/info` : `/chat/${id}/info`)}
          style={styles.infoButton}
        />
        <View style={styles.identityContent}>
          {width >= MIN_WIDTH_FOR_AVATAR && <ConversationAvatar conversation={conversation} size={40} />}
          <View style={styles.texts}>
            <Text headingLevel={1} variant="compactTitle" numberOfLines={1}>
              {getConversationTitle(conversation)}
            </Text>
            {conversation.kind === 'direct' ? (
              <PeerSubtitle peer={conversation.peer} />
            ) : (
              <Subtitle>{describeGroupSize(conversation.group)}</Subtitle>
            )}
          </View>
        </View>
      </View>
      <IconButton label="Search in chat" icon={Search} onPress={() => state.searchQuery$.set('')} />
      {isWritable && <CallButtons conversation={conversation} />}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
  identityAtGutter: { marginLeft: 12 },
  infoButton: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, borderRadius: SIZES.popupRadius },
  identityContent: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 4, pointerEvents: 'none' },
  texts: { flexShrink: 1 },
});
