import { foldSearchText } from '@protocol/search-text';
import { normalizeHandle } from '@protocol/users';
import type { ChatSummary } from './chat-summaries';
import { getConversationTitle } from './conversation-status';

export function getLastActivityTime({ conversation, lastMessage }: ChatSummary): number {
  return Math.max(lastMessage?.sentAt ?? 0, conversation.joinedAt);
}

/** A chat that is empty, or deleted with nothing after the deletion, stays out of the list. */
export function isChatListed({ conversation, lastMessage }: ChatSummary): boolean {
  if (lastMessage !== null || conversation.pinnedAt !== null) return true;
  // On a new device, a chat whose history is elsewhere is listed too.
  return (
    conversation.clearedSeq === 0 &&
    (conversation.kind === 'group' ? conversation.isMember : conversation.lastSeq > 0)
  );
}

/** Pinned chats first, the latest pin on top; then by latest message. */
export function compareChats(first: ChatSummary, second: ChatSummary): number {
  const pinOrder = (second.conversation.pinnedAt ?? 0) - (first.conversation.pinnedAt ?? 0);
  return pinOrder || getLastActivityTime(second) - getLastActivityTime(first);
}

export function matchesChatQuery({ conversation }: ChatSummary, query: string): boolean {
  const title = foldSearchText(getConversationTitle(conversation));
  if (
    foldSearchText(query)
      .split(/\s+/)
      .every((word) => title.includes(word))
  )
    return true;
  return conversation.kind === 'direct' && conversation.peer.handle.includes(normalizeHandle(query));
}
