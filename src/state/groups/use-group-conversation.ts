import type { GroupConversation } from '@protocol/conversations';
import { useConversation } from '../chats';

/** Defined for current and former members. */
export function useGroupConversation(groupId: string): GroupConversation | undefined {
  const conversation = useConversation(groupId);
  return conversation?.kind === 'group' ? conversation : undefined;
}
