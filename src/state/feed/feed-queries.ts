import { useValue } from '@legendapp/state/react';
import { ApiError, ERRORS } from '@protocol/errors';
import {
  getPostEndpoint,
  listStoryAuthorsEndpoint,
  listUserStoriesEndpoint,
  type Post,
  type Story,
  type StoryAuthor,
} from '@protocol/feed';
import { getProfileDetailsEndpoint, type ProfileDetails } from '@protocol/social';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { trackStoryMedia } from '@/lib/feed/story-media';
import { coarseNow$ } from '../connection';
import { getEndpointQueryKey, useEndpointQuery } from '../queries/endpoint-queries';
import { getClient } from '../session/session-state';
import { findCachedPost } from './post-cache';
import { filterUnexpired } from './story-expiry';

/** As data, null replaces the cached copy of something that is gone. An error would leave that copy on screen. */
function mapNotFoundToNull(error: unknown): null {
  const statuses = [ERRORS.notFound.status, ERRORS.invalidInput.status];
  if (error instanceof ApiError && statuses.includes(error.status)) return null;
  throw error;
}

export function usePost(postId: string): UseQueryResult<Post | null> {
  return useQuery({
    queryKey: getEndpointQueryKey(getPostEndpoint, { postId }),
    queryFn: ({ signal }) =>
      getClient().rest.callEndpoint(getPostEndpoint, { postId }, signal).catch(mapNotFoundToNull),
    initialData: () => findCachedPost(postId),
    subscribed: useIsFocused(),
  });
}

export function useProfileDetails(userId: string): UseQueryResult<ProfileDetails | null> {
  return useQuery({
    queryKey: getEndpointQueryKey(getProfileDetailsEndpoint, { userId }),
    queryFn: ({ signal }) =>
      getClient().rest.callEndpoint(getProfileDetailsEndpoint, { userId }, signal).catch(mapNotFoundToNull),
    subscribed: useIsFocused(),
  });
}

export function useStoryAuthors(): StoryAuthor[] {
  const now = useValue(coarseNow$);
  const { data = [] } = useEndpointQuery(listStoryAuthorsEndpoint, {}, { subscribed: useIsFocused() });
  return filterUnexpired(data, now);
}

export function useUserStories(userId: string): UseQueryResult<Story[]> {
  const now = useValue(coarseNow$);
  return useQuery({
    queryKey: getEndpointQueryKey(listUserStoriesEndpoint, { userId }),
    async queryFn({ signal }) {
      const client = getClient();
      const stories = await client.rest.callEndpoint(listUserStoriesEndpoint, { userId }, signal);
      await Promise.all(stories.map((story) => trackStoryMedia(client, story)));
      return stories;
    },
    select: (stories) => filterUnexpired(stories, now),
    subscribed: useIsFocused(),
  });
}
