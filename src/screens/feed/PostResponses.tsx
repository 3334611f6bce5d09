import type { Post } from '@protocol/feed';
import MessageSquare from 'lucide-react-native/icons/message-square';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { getPressAnchor, type Anchor } from '@/components/popups/menu-trigger';
import { showMenu } from '@/components/popups/show-menu';
import { Button } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { Touchable } from '@/components/primitives/Touchable';
import { QuickEmojiRow } from '@/components/reactions/QuickEmojiRow';
import { ReactionChip } from '@/components/reactions/ReactionChip';
import { SIZES } from '@/constants/layout';
import { reactToPost } from './post-flows';

/** The most used emoji get a chip, and so does the user's own. */
const MAX_CHIP_COUNT = 5;

function showReactionMenu({ id, reactions }: Post, anchor: Anchor): Promise<void> {
  const ownEmoji = reactions.find(({ isOwn }) => isOwn)?.emoji ?? null;
  return showMenu({
    label: 'Reactions',
    anchor,
    actions: [],
    renderHeader: (close) => (
      <QuickEmojiRow ownEmoji={ownEmoji} onReact={(emoji) => reactToPost(id, emoji)} close={close} />
    ),
  });
}

function formatCommentsLabel(commentCount: number): string {
  if (commentCount === 0) return 'Comment';
  return commentCount === 1 ? '1 comment' : `${commentCount.toLocaleString('en')} comments`;
}

export function PostResponses({ post, onCommentsPress }: { post: Post; onCommentsPress(): void }): ReactNode {
  const shownReactions = post.reactions.filter(({ isOwn }, index) => isOwn || index < MAX_CHIP_COUNT);
  return (
    <View style={styles.row}>
      <IconButton
        label="React"
        icon={SmilePlus}
        color="secondaryText"
        onPress={(event) => showReactionMenu(post, getPressAnchor(event))}
      />
      {shownReactions.map(({ emoji, count, isOwn }) => (
        <Touchable
          key={emoji}
          aria-label={`${emoji} ${count}${isOwn ? ', including yours' : ''}`}
          feedback="fade"
          onPress={() => reactToPost(post.id, isOwn ? null : emoji)}
          style={styles.chip}
        >
          <ReactionChip text={`${emoji} ${count}`} isOwn={isOwn} />
        </Touchable>
      ))}
      <Button
        label={formatCommentsLabel(post.commentCount)}
        icon={MessageSquare}
        variant="text"
        onPress={onCommentsPress}
        style={styles.comments}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: 8 },
  chip: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: 2 },
  comments: { marginLeft: 'auto' },
});
