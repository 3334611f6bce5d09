import { isTransientError } from '@protocol/errors';
import { DAY_MS } from '@protocol/limits';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

const MAX_RETRIES = 2;
const BASE_RETRY_DELAY_MS = 500;

const retryOptions = {
  // Failing fast while offline lets a screen say so, where a paused request would show a spinner.
  networkMode: 'always',
  retry: (failureCount: number, error: Error) => failureCount < MAX_RETRIES && isTransientError(error),
  retryDelay: (failureCount: number) => BASE_RETRY_DELAY_MS * 2 ** failureCount,
} as const;

export const queryClient = new QueryClient({
  defaultOptions: { queries: { ...retryOptions, gcTime: DAY_MS }, mutations: { ...retryOptions, gcTime: 0 } },
});

/** Marks the queries under `queryKey`, or all of them, as stale and refetches those in use. */
export async function refreshQueries(queryKey?: QueryKey): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });
  // `invalidateQueries` only awaits a running first fetch, whose response may predate the change.
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}
