import type { Post } from '@protocol/feed';

/** The counts after the viewer's reaction becomes `emoji`. Applying the same change twice changes nothing. */
export function applyOwnReaction(reactions: Post['reactions'], emoji: string | null): Post['reactions'] {
  const isNewEmoji = emoji !== null && !reactions.some((reaction) => reaction.emoji === emoji);
  return [...reactions, ...(isNewEmoji ? [{ emoji, count: 0, isOwn: false }] : [])]
    .map((reaction) => {
      const isOwn = reaction.emoji === emoji;
      return { emoji: reaction.emoji, count: reaction.count - Number(reaction.isOwn) + Number(isOwn), isOwn };
    })
    .filter(({ count }) => count > 0);
}
