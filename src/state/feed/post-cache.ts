import { getPostEndpoint, listFeedEndpoint, listUserPostsEndpoint, type Post } from '@protocol/feed';
import type { Page } from '@protocol/paging';
import type { InfiniteData, QueryFilters } from '@tanstack/react-query';
import { getEndpointQueryKey } from '../queries/endpoint-queries';
import { flattenPages } from '../queries/paged-queries';
import { queryClient } from '../queries/query-client';

type PostPages = InfiniteData<Page<Post>>;

const POST_LIST_FILTER: QueryFilters = {
  predicate: ({ queryKey: [path] }) => path === listFeedEndpoint.path || path === listUserPostsEndpoint.path,
};

export function findCachedPost(postId: string): Post | undefined {
  return queryClient
    .getQueriesData<PostPages>(POST_LIST_FILTER)
    .flatMap(([, pages]) => (pages ? flattenPages(pages) : []))
    .find(({ id }) => id === postId);
}

/** Shows a saved change at once, where refetching a long list would take a request per page. Null removes the post. */
export function updateCachedPost(postId: string, updatePost: (post: Post) => Post | null): void {
  queryClient.setQueryData<Post | null>(
    getEndpointQueryKey(getPostEndpoint, { postId }),
    (post) => post && updatePost(post),
  );
  const updatePage = (page: Page<Post>): Page<Post> => ({
    ...page,
    items: page.items.flatMap((post) => (post.id === postId ? (updatePost(post) ?? []) : post)),
  });
  queryClient.setQueriesData<PostPages>(
    POST_LIST_FILTER,
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}
