import { useValue } from '@legendapp/state/react';
import type { PostComment } from '@protocol/feed';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ProfileAvatar } from '@/components/people/Avatar';
import { navigateToProfile } from '@/components/people/profile-navigation';
import { MenuButton } from '@/components/popups/MenuButton';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { SIZES } from '@/constants/layout';
import { formatListTime } from '@/lib/text/time-labels';
import { coarseNow$ } from '@/state/connection';
import { listCommentActions } from '../feed/post-flows';
import { PostText } from '../feed/PostText';

const AVATAR_SIZE = 32;
const AVATAR_GAP = 12;

export function CommentRow({ comment }: { comment: PostComment }): ReactNode {
  const { author, text, createdAt } = comment;
  const now = useValue(coarseNow$);
  return (
    <View role="article" aria-label={`Comment by ${author.displayName}`} style={styles.comment}>
      <View style={styles.heading}>
        <Touchable feedback="fade" onPress={() => navigateToProfile(author.id)} style={styles.author}>
          <ProfileAvatar profile={author} size={AVATAR_SIZE} />
          <Text variant="smallStrong" numberOfLines={1} style={styles.name}>
            {author.displayName}
          </Text>
        </Touchable>
        <Text variant="caption" color="secondaryText" style={styles.time}>
          {formatListTime(createdAt, now)}
        </Text>
        <MenuButton label="Comment options" actions={listCommentActions(comment)} />
      </View>
      <PostText text={text} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { paddingLeft: SIZES.gutter, paddingRight: 8, paddingVertical: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  author: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: AVATAR_GAP,
    minHeight: SIZES.touchTarget,
  },
  name: { flexShrink: 1 },
  time: { flexGrow: 1, flexShrink: 0 },
  text: { marginTop: -8, marginLeft: AVATAR_SIZE + AVATAR_GAP, marginRight: 12 },
});
