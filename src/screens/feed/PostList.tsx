import { listStoryAuthorsEndpoint, type Post } from '@protocol/feed';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { NextPageButton } from '@/components/layout/NextPageButton';
import { QueryView } from '@/components/layout/QueryView';
import { VirtualList } from '@/components/layout/VirtualList';
import { invalidateEndpoints } from '@/state/queries/endpoint-queries';
import { loadNextPage, type PagedQuery } from '@/state/queries/paged-queries';
import { navigateToPost } from './feed-navigation';
import { PostCard } from './PostCard';

const ESTIMATED_POST_HEIGHT = 220;

interface PostListProps {
  query: PagedQuery<Post>;
  header: ReactElement;
  emptyState: ReactNode;
}

export function PostList({ query, header, emptyState }: PostListProps): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);

  async function refreshPosts(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([query.refetch(), invalidateEndpoints(listStoryAuthorsEndpoint)]);
    setIsRefreshing(false);
  }

  return (
    <VirtualList
      data={query.data ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PostCard post={item} onCommentsPress={() => navigateToPost(item.id)} />}
      estimatedItemSize={ESTIMATED_POST_HEIGHT}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={styles.status}>
          <QueryView query={query}>{() => emptyState}</QueryView>
        </View>
      }
      ListFooterComponent={<NextPageButton query={query} label="Show older posts" />}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      // A new post appears at the top, but must not move the one that is being read further down.
      maintainVisibleContentPosition={{ data: isScrolled, size: true }}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > ESTIMATED_POST_HEIGHT)}
      refreshing={isRefreshing}
      onRefresh={refreshPosts}
    />
  );
}

const styles = StyleSheet.create({ status: { minHeight: 360 } });
