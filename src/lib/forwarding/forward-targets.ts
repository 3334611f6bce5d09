import type { Conversation } from '@protocol/conversations';
import type { Profile } from '@protocol/users';
import { getLastActivityTime, isChatListed, matchesChatQuery } from '../conversations/chat-list';
import type { ChatSummary } from '../conversations/chat-summaries';
import { getConversationTitle } from '../conversations/conversation-status';

export type ForwardTarget =
  | { kind: 'chat'; conversation: Conversation }
  /** Someone found by handle, with whom there may be no chat yet. */
  | { kind: 'person'; profile: Profile };

/** A person and the direct chat with them have the same key. */
export function getTargetKey(target: ForwardTarget): string {
  if (target.kind === 'person') return target.profile.id;
  return target.conversation.kind === 'direct' ? target.conversation.peer.id : target.conversation.id;
}

export function getTargetName(target: ForwardTarget): string {
  return target.kind === 'person' ? target.profile.displayName : getConversationTitle(target.conversation);
}

/** "A", "A and B" or "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatTargetNames(targets: ForwardTarget[]): string {
  const names = targets.map(getTargetName);
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join();
}

export function isPublicGroup(conversation: Conversation | undefined): boolean {
  return conversation?.kind === 'group' && conversation.group.type === 'public';
}

/** A deleted account has no handle. */
function isWritable(conversation: Conversation): boolean {
  return conversation.isMember && (conversation.kind === 'group' || conversation.peer.handle !== '');
}

/** The matching chats, most recently active first, followed by the `foundProfiles` that are not among them. */
export function listForwardTargets(
  chats: ChatSummary[],
  query: string,
  foundProfiles: Profile[],
): ForwardTarget[] {
  const isSearching = query.trim() !== '';
  const chatTargets = chats
    .filter((chat) => isWritable(chat.conversation))
    .filter((chat) => (isSearching ? matchesChatQuery(chat, query) : isChatListed(chat)))
    .sort((first, second) => getLastActivityTime(second) - getLastActivityTime(first))
    .map(({ conversation }): ForwardTarget => ({ kind: 'chat', conversation }));
  const chatKeys = new Set(chatTargets.map(getTargetKey));
  const personTargets = (isSearching ? foundProfiles : [])
    .filter(({ id }) => !chatKeys.has(id))
    .map((profile): ForwardTarget => ({ kind: 'person', profile }));
  return [...chatTargets, ...personTargets];
}
