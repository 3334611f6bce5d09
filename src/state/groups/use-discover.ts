import { discoverGroupsEndpoint, type DiscoverPage, type GroupSummary } from '@protocol/groups';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getEndpointQueryKey } from '../queries/endpoint-queries';
import { getClient } from '../session/session-state';

/** A group whose rank changes between two requests can be on both pages. */
function listUniqueGroups({ pages }: InfiniteData<DiscoverPage>): GroupSummary[] {
  return [...new Map(pages.flatMap(({ groups }) => groups).map((group) => [group.id, group])).values()];
}

export function useDiscover(query: string): UseInfiniteQueryResult<GroupSummary[]> {
  return useInfiniteQuery({
    queryKey: getEndpointQueryKey(discoverGroupsEndpoint, { query }),
    queryFn: ({ pageParam, signal }) =>
      getClient().rest.callEndpoint(
        discoverGroupsEndpoint,
        { query, cursor: pageParam || undefined },
        signal,
      ),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: listUniqueGroups,
    placeholderData: keepPreviousData,
    // The tab stays mounted, so this is what refreshes the list on returning to it.
    subscribed: useIsFocused(),
  });
}
