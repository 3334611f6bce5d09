import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { getConversationTitle } from '@/lib/conversations/conversation-status';
import { useConversation } from '@/state/chats';
import { ChatNotFound } from './ChatNotFound';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { MessageList } from './MessageList';

const FILL_STYLE = { flex: 1 };

export function ConversationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const conversation = useConversation(id);
  if (!conversation) return <ChatNotFound />;
  return (
    <Screen
      title={getConversationTitle(conversation)}
      header={<ConversationHeader conversation={conversation} />}
      isFullWidth
      hasBottomInset
    >
      <OfflineBanner />
      <KeyboardAvoidingView key={id} behavior="padding" automaticOffset style={FILL_STYLE}>
        <MessageList conversation={conversation} />
        <Composer conversationId={id} />
      </KeyboardAvoidingView>
    </Screen>
  );
}
