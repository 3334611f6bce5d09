import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useConversationState } from '@/state/conversation/conversation-state';
import { GroupHistoryLine } from '../../group-chat/GroupHistoryLine';
import { NoticeLine } from '../NoticeLine';

/** Stands above the first message. */
export function ConversationIntro(): ReactNode {
  const state = useConversationState();
  const conversation = useValue(() => state.getConversation());
  if (conversation.kind === 'group') return <GroupHistoryLine conversation={conversation} />;
  return <NoticeLine>Messages here are end-to-end encrypted.</NoticeLine>;
}
