import { normalizeHandle, searchUsersEndpoint, type Profile } from '@protocol/users';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useEndpointQuery } from './endpoint-queries';

export const SEARCH_DEBOUNCE_MS = 120;

/** People whose handle starts with what was typed. Idle while `typedHandle` is blank. */
export function useUserSearch(typedHandle: string): UseQueryResult<Profile[]> {
  const [handle] = useDebounce(normalizeHandle(typedHandle), SEARCH_DEBOUNCE_MS);
  return useEndpointQuery(
    searchUsersEndpoint,
    { handle },
    { enabled: handle !== '', placeholderData: keepPreviousData },
  );
}
