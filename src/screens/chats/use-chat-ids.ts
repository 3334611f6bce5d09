import { useValue } from '@legendapp/state/react';
import { compareChats, isChatListed } from '@/lib/conversations/chat-list';
import type { ChatSummary } from '@/lib/conversations/chat-summaries';
import { chats$ } from '@/state/chats';
import { getDraft, isDraftEmpty } from '@/state/conversation/drafts';

function hasDraft({ conversation }: ChatSummary): boolean {
  return !isDraftEmpty(getDraft(conversation.id));
}

/** The ids of the listed chats that match `predicate`, in list order. */
export function useChatIds(predicate: (summary: ChatSummary) => boolean): string[] {
  // Selected as one string, so that a change which leaves the order alone does not re-render the list.
  const joinedIds = useValue(() =>
    Object.values(chats$.get())
      .filter((summary) => isChatListed(summary) || hasDraft(summary))
      .filter(predicate)
      .sort(compareChats)
      .map(({ conversation }) => conversation.id)
      .join(),
  );
  return joinedIds === '' ? [] : joinedIds.split(',');
}
