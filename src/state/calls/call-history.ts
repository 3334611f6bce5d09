import { useValue } from '@legendapp/state/react';
import {
  countUnseenMissedCallsEndpoint,
  listCallHistoryEndpoint,
  markMissedCallsSeenEndpoint,
  type CallRecord,
} from '@protocol/calls';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isAppFocused$ } from '../app-focus';
import { isOnline$ } from '../connection';
import { getEndpointQueryKey, useEndpointQuery } from '../queries/endpoint-queries';
import { getClient } from '../session/session-state';
import { unseenMissedCallCount$ } from './call-store';

export function useCallHistory(): UseInfiniteQueryResult<CallRecord[]> {
  return useInfiniteQuery({
    queryKey: getEndpointQueryKey(listCallHistoryEndpoint, {}),
    queryFn: ({ pageParam, signal }) =>
      getClient().rest.callEndpoint(listCallHistoryEndpoint, { cursor: pageParam ?? undefined }, signal),
    initialPageParam: null as number | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ records }) => records),
  });
}

/** Keeps `unseenMissedCallCount$` current while the calling component is mounted. */
export function useMissedCallCountSync(): void {
  const count = useEndpointQuery(countUnseenMissedCallsEndpoint, {}).data?.count ?? 0;
  useEffect(() => {
    unseenMissedCallCount$.set(count);
    return () => unseenMissedCallCount$.set(0);
  }, [count]);
}

export function useMarkMissedCallsSeen(isHistoryVisible: boolean): void {
  const unseenCount = useValue(() =>
    isAppFocused$.get() && isOnline$.get() ? unseenMissedCallCount$.get() : 0,
  );
  useEffect(() => {
    const client = getClient();
    if (isHistoryVisible && unseenCount > 0)
      client.runInBackground(client.rest.callEndpoint(markMissedCallsSeenEndpoint, {}));
  }, [isHistoryVisible, unseenCount]);
}
