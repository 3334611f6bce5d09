import type { Endpoint } from '@protocol/contract';
import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { getClient } from '../session/session-state';
import { refreshQueries } from './query-client';

/** Keys start with the endpoint's path, which is what the server's invalidations name. */
export function getEndpointQueryKey<Input extends z.ZodType>(
  endpoint: Endpoint<Input>,
  input: z.input<Input>,
): QueryKey {
  return [endpoint.path, input];
}

export function useEndpointQuery<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
  options?: Omit<UseQueryOptions<z.output<Output>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<z.output<Output>> {
  return useQuery({
    queryKey: getEndpointQueryKey(endpoint, input),
    queryFn: ({ signal }) => getClient().rest.callEndpoint(endpoint, input, signal),
    ...options,
  });
}

export async function invalidateEndpoints(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(endpoints.map(({ path }) => refreshQueries([path])));
}
