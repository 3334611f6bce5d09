import { useValue } from '@legendapp/state/react';
import type { Conversation } from '@protocol/conversations';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from '@/components/layout/keyboard-views';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { FILL_STYLE } from '@/constants/layout';
import { getConversationTitle } from '@/lib/conversations/conversation-status';
import { useConversation } from '@/state/chats';
import {
  ConversationState,
  ConversationStateContext,
  useConversationState,
} from '@/state/conversation/conversation-state';
import { JoinCallBar } from '../call/JoinCallBar';
import { ChatNotFound } from './ChatNotFound';
import { Composer } from './composer/Composer';
import { ReadOnlyBar } from './composer/ReadOnlyBar';
import { ConversationHeader } from './header/ConversationHeader';
import { SearchHeader } from './header/SearchHeader';
import { SelectionHeader } from './header/SelectionHeader';
import { TimelineView } from './list/TimelineView';
import { DeletePromptProvider } from './menu/delete-prompt';
import { useCancelKey } from './use-cancel-key';

function ActiveHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { selectedIds$, searchQuery$ } = useConversationState();
  const isSelecting = useValue(() => selectedIds$.get().length > 0);
  const isSearching = useValue(() => searchQuery$.get() !== null);
  if (!isSelecting && !isSearching) return <ConversationHeader conversation={conversation} />;
  return (
    <>
      {isSelecting && <SelectionHeader />}
      {isSearching && (
        // It stays mounted during a selection, to keep its position among the matches.
        <View style={{ display: isSelecting ? 'none' : 'flex' }}>
          <SearchHeader />
        </View>
      )}
    </>
  );
}

function OpenConversation({
  conversation,
  messageId,
}: {
  conversation: Conversation;
  messageId?: string;
}): ReactNode {
  const [state] = useState(() => new ConversationState(conversation));
  const readOnlyReason = useValue(() => state.getReadOnlyReason());
  useCancelKey(state);
  return (
    <ConversationStateContext value={state}>
      <DeletePromptProvider>
        <Screen
          title={getConversationTitle(conversation)}
          header={<ActiveHeader conversation={conversation} />}
          isFullWidth
          hasBottomInset
        >
          <OfflineBanner />
          <JoinCallBar conversation={conversation} />
          <KeyboardAvoidingView behavior="padding" automaticOffset style={FILL_STYLE}>
            <TimelineView messageId={messageId} />
            {readOnlyReason ? (
              <ReadOnlyBar conversation={conversation} reason={readOnlyReason} />
            ) : (
              <Composer />
            )}
          </KeyboardAvoidingView>
        </Screen>
      </DeletePromptProvider>
    </ConversationStateContext>
  );
}

export function ConversationScreen(): ReactNode {
  const { id, messageId } = useLocalSearchParams<{ id: string; messageId?: string }>();
  const conversation = useConversation(id);
  if (!conversation) return <ChatNotFound />;
  return <OpenConversation key={id} conversation={conversation} messageId={messageId} />;
}
