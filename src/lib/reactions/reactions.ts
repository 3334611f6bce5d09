import { groupBy } from '@protocol/collections';
import type { ClientCore } from '../client/client-core';
import { changeMessage } from '../messages/message-actions';
import type { Message } from '../storage/stored-message';

export interface ReactionGroup {
  emoji: string;
  /** In the order in which they reacted. */
  userIds: string[];
}

/** The most used emoji first; on a tie, the one that was used earlier. */
export function groupReactions({ reactions = {} }: Message): ReactionGroup[] {
  const activeReactions = Object.entries(reactions)
    .flatMap(([userId, { emoji, seq }]) => (emoji === null ? [] : [{ userId, emoji, seq }]))
    .sort((first, second) => first.seq - second.seq);
  return [...groupBy(activeReactions, ({ emoji }) => emoji)]
    .map(([emoji, group]) => ({ emoji, userIds: group.map(({ userId }) => userId) }))
    .sort((first, second) => second.userIds.length - first.userIds.length);
}

export function getReactionOfUser({ reactions }: Message, userId: string): string | null {
  return reactions?.[userId]?.emoji ?? null;
}

/** Replaces the user's reaction to the message. A null `emoji` withdraws it. */
export function setReaction(core: ClientCore, messageId: string, emoji: string | null): Promise<void> {
  return changeMessage(core, messageId, { kind: 'reaction', emoji });
}
