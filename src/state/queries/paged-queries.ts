import type { Endpoint } from '@protocol/contract';
import type { Page } from '@protocol/paging';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { z } from 'zod';
import { getClient } from '../session/session-state';
import { getEndpointQueryKey } from './endpoint-queries';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** The items of every page loaded so far. A covered screen does not refetch until it regains focus. */
export function usePagedQuery<Input extends { cursor?: string }, Item>(
  endpoint: Endpoint<z.ZodType<unknown, Input>, z.ZodType<Page<Item>>>,
  input: NoInfer<Input>,
  { isEnabled = true, keepsPreviousData = false } = {},
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey: getEndpointQueryKey(endpoint, input),
    queryFn: ({ pageParam: cursor, signal }) =>
      getClient().rest.callEndpoint(endpoint, { ...input, cursor }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages<Item>,
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
  });
}

export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}
