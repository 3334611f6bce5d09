import type { Post } from '@protocol/feed';
import type { Attachment } from '@protocol/message-content';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLayoutMode } from '@/components/layout/use-layout-mode';
import { MediaGrid } from '@/components/media/MediaGrid';
import { MenuButton } from '@/components/popups/MenuButton';
import { openMediaViewer } from '@/components/viewer/open-media-viewer';
import { SIZES } from '@/constants/layout';
import { AuthorLine } from './AuthorLine';
import { listPostActions } from './post-flows';
import { PostResponses } from './PostResponses';
import { PostText } from './PostText';

/** Computes its width instead of measuring it, so that a row has its final height at first render. */
function PostMedia({ attachments }: { attachments: Attachment[] }): ReactNode {
  const { width: windowWidth } = useWindowDimensions();
  const { hasSidebar } = useLayoutMode();
  const columnWidth = Math.min(SIZES.contentMaxWidth, windowWidth - (hasSidebar ? SIZES.sidebar : 0));
  return (
    <MediaGrid
      attachments={attachments}
      width={columnWidth - 2 * SIZES.gutter}
      onOpen={(initialIndex) => openMediaViewer({ attachments, initialIndex })}
    />
  );
}

export function PostCard({ post, onCommentsPress }: { post: Post; onCommentsPress(): void }): ReactNode {
  return (
    <View role="article" aria-label={`Post by ${post.author.displayName}`} style={styles.card}>
      <AuthorLine publication={post}>
        <MenuButton label="Post options" actions={listPostActions('post', post)} />
      </AuthorLine>
      <View style={styles.content}>
        {post.text !== '' && <PostText text={post.text} />}
        {post.media.length > 0 && <PostMedia attachments={post.media} />}
      </View>
      {post.canRespond && <PostResponses post={post} onCommentsPress={onCommentsPress} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { paddingTop: 12, paddingBottom: 4, borderBottomWidth: 1, borderColor: theme.colors.hairline },
  content: { gap: 12, paddingHorizontal: SIZES.gutter, paddingTop: 8, paddingBottom: 4 },
}));
