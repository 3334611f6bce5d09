import { LegendList } from '@legendapp/list/react-native';
import type { StoryAuthor } from '@protocol/feed';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ProfileAvatar } from '@/components/people/Avatar';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { MAX_COMPACT_SCALE } from '@/constants/typography';
import { useStoryAuthors } from '@/state/feed/feed-queries';
import { getClient } from '@/state/session/session-state';
import { navigateToComposer, navigateToStories } from './feed-navigation';

const ITEM_WIDTH = 80;
const RING_SIZE = 64;
const LIST_STYLE = { height: 104 };
const LIST_CONTENT_STYLE = { paddingLeft: 12, paddingRight: 12 };

interface StripItemProps {
  caption: string;
  /** Screen readers speak it before the caption. */
  ringLabel?: string;
  ring: 'unseen' | 'seen' | 'action';
  children: ReactNode;
  onPress(): void;
}

function StripItem({ caption, ringLabel, ring, children, onPress }: StripItemProps): ReactNode {
  return (
    <Touchable feedback="fade" onPress={onPress} style={styles.item}>
      <View role={ringLabel ? 'img' : undefined} aria-label={ringLabel} style={[styles.ring, styles[ring]]}>
        {children}
      </View>
      <Text
        variant={ring === 'unseen' ? 'captionStrong' : 'caption'}
        color={ring === 'unseen' ? 'text' : 'secondaryText'}
        numberOfLines={1}
        maxScale={MAX_COMPACT_SCALE}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

function AuthorItem({ author, hasUnseen }: StoryAuthor): ReactNode {
  const isOwn = author.id === getClient().userId;
  return (
    <StripItem
      caption={isOwn ? 'Your story' : author.displayName}
      ringLabel={isOwn ? undefined : `${hasUnseen ? 'Unseen' : 'Seen'} story by`}
      ring={hasUnseen ? 'unseen' : 'seen'}
      onPress={() => navigateToStories(author.id)}
    >
      <ProfileAvatar profile={author} size={RING_SIZE - 12} />
    </StripItem>
  );
}

export function StoriesStrip(): ReactNode {
  const storyAuthors = useStoryAuthors();
  return (
    <View role="group" aria-label="Stories" style={styles.strip}>
      <LegendList
        horizontal
        data={storyAuthors}
        keyExtractor={({ author }) => author.id}
        renderItem={({ item }) => <AuthorItem {...item} />}
        estimatedItemSize={ITEM_WIDTH}
        recycleItems={false}
        ListHeaderComponent={
          <StripItem caption="New story" ring="action" onPress={() => navigateToComposer('story')}>
            <Icon glyph={Plus} size={26} color="accentText" />
          </StripItem>
        }
        showsHorizontalScrollIndicator={false}
        style={LIST_STYLE}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: { borderBottomWidth: 1, borderColor: theme.colors.hairline },
  item: { width: ITEM_WIDTH, alignItems: 'center', gap: 4, padding: 4 },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unseen: { borderWidth: 3, borderColor: theme.colors.accent },
  seen: { borderWidth: 1, borderColor: theme.colors.secondaryText },
  action: { backgroundColor: theme.colors.highlight },
}));
