import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/layout/ListRow';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ProfileSummary } from '@/components/people/ProfileSummary';
import { useConversation } from '@/state/chats';
import { BlockRow } from '../blocking/BlockRow';
import { confirmAndDeleteChat } from '../chats/chat-actions';
import { ChatNotFound } from '../conversation/ChatNotFound';
import { MuteRow } from './MuteRow';
import { SafetyNumber } from './SafetyNumber';

export function ChatInfoScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const conversation = useConversation(id);
  if (conversation?.kind !== 'direct') return <ChatNotFound />;
  return (
    <ScrollScreen title="Chat info" backHref={`/chat/${id}`}>
      <ProfileSummary profile={conversation.peer} />
      <MuteRow conversation={conversation} />
      <BlockRow profile={conversation.peer} />
      <ListRow
        icon={Trash}
        title="Delete for me"
        isDestructive
        onPress={async () => {
          if (await confirmAndDeleteChat(conversation)) router.dismissTo('/');
        }}
      />
      <SafetyNumber conversation={conversation} />
    </ScrollScreen>
  );
}
