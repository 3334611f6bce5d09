import type { Profile } from '@protocol/users';
import { compareChats } from '@/lib/conversations/chat-list';
import { account$ } from '../account';
import { chats$ } from '../chats';

/** The people of the user's direct chats, in list order, without blocked and deleted accounts. */
export function listRecentPeers(maxCount: number): Profile[] {
  const blockedUserIds = account$.peek()?.blockedUserIds ?? [];
  return Object.values(chats$.peek())
    .sort(compareChats)
    .flatMap(({ conversation }) => (conversation.kind === 'direct' ? [conversation.peer] : []))
    .filter(({ id, handle }) => handle !== '' && !blockedUserIds.includes(id))
    .slice(0, maxCount);
}
