import type { LegendListRef } from '@legendapp/list/react-native';
import { FEED_ERRORS, listCommentsEndpoint, type Post } from '@protocol/feed';
import { useLocalSearchParams } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { KeyboardAvoidingView } from '@/components/layout/keyboard-views';
import { NextPageButton } from '@/components/layout/NextPageButton';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { StatusView } from '@/components/layout/StatusView';
import { VirtualList } from '@/components/layout/VirtualList';
import { Text } from '@/components/primitives/Text';
import { FILL_STYLE } from '@/constants/layout';
import { usePost } from '@/state/feed/feed-queries';
import { usePagedQuery } from '@/state/queries/paged-queries';
import { GO_TO_FEED_BUTTON } from '../feed/feed-navigation';
import { PostCard } from '../feed/PostCard';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';

const LIST_CONTENT_STYLE = { paddingBottom: 12 };
const ESTIMATED_COMMENT_HEIGHT = 72;

function Note({ children }: { children: string }): ReactNode {
  return (
    <Text variant="small" color="secondaryText" isCentered style={styles.note}>
      {children}
    </Text>
  );
}

function PostThread({ post }: { post: Post }): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  const inputRef = useRef<TextInput>(null);
  const comments = usePagedQuery(listCommentsEndpoint, { postId: post.id }, { isEnabled: post.canRespond });
  const oldestFirst = post.canRespond && comments.data ? [...comments.data].reverse() : [];

  async function revealNewestComment(): Promise<void> {
    await comments.refetch();
    requestAnimationFrame(() => listRef.current?.scrollToEnd());
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={FILL_STYLE}>
      <VirtualList
        ref={listRef}
        data={oldestFirst}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CommentRow comment={item} />}
        estimatedItemSize={ESTIMATED_COMMENT_HEIGHT}
        ListHeaderComponent={
          <>
            <PostCard post={post} onCommentsPress={() => inputRef.current?.focus()} />
            <NextPageButton query={comments} label="Show earlier comments" />
          </>
        }
        ListEmptyComponent={
          post.canRespond ? (
            <QueryView query={comments}>{() => <Note>No comments yet. Write the first.</Note>}</QueryView>
          ) : (
            <Note>Only members of the group can read and write comments.</Note>
          )
        }
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
      {post.canRespond && (
        <CommentComposer postId={post.id} inputRef={inputRef} onSent={revealNewestComment} />
      )}
    </KeyboardAvoidingView>
  );
}

export function PostScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const postQuery = usePost(id);
  return (
    <Screen title="Post" backHref="/feed">
      <QueryView query={postQuery}>
        {(post) =>
          post ? (
            <PostThread key={post.id} post={post} />
          ) : (
            <StatusView
              icon={Newspaper}
              title={FEED_ERRORS.postUnavailable.message}
              description="It was deleted, or it isn't shared with you."
              action={GO_TO_FEED_BUTTON}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { padding: 32 } });
