import { router, useLocalSearchParams } from 'expo-router';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/layout/ListRow';
import { navigateOnSuccess } from '@/components/layout/navigate-on-success';
import { NavigationRow } from '@/components/layout/NavigationRow';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ProfileSummary } from '@/components/people/ProfileSummary';
import { showReportDialog } from '@/components/reports/show-report-dialog';
import { useConversation } from '@/state/chats';
import { BlockRow } from '../blocking/BlockRow';
import { ChatMediaRow } from '../chat-media/ChatMediaRow';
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
      <NavigationRow icon={CircleUserRound} title="View profile" href={`/user/${conversation.peer.id}`} />
      <ChatMediaRow conversationId={id} />
      <MuteRow conversation={conversation} />
      <BlockRow profile={conversation.peer} />
      <ListRow
        icon={Flag}
        title="Report"
        isDestructive
        onPress={() => showReportDialog({ kind: 'person', id: conversation.peer.id })}
      />
      <ListRow
        icon={Trash}
        title="Delete for me"
        isDestructive
        onPress={async () => {
          await navigateOnSuccess(confirmAndDeleteChat(conversation), () => router.dismissTo('/'));
        }}
      />
      <SafetyNumber conversation={conversation} />
    </ScrollScreen>
  );
}
