import { observable } from '@legendapp/state';
import { listInvitationsEndpoint } from '@protocol/group-invitations';
import { QueryObserver } from '@tanstack/react-query';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { getEndpointQueryKey } from '../queries/endpoint-queries';
import { queryClient } from '../queries/query-client';
import { combineCleanups } from '../session/store-binding';

export const invitationCount$ = observable(0);

/** Keeps the invitations query active while no screen shows it, for the tab's badge. */
export function bindInvitationCount({ rest, socket }: Client): Unsubscribe {
  const observer = new QueryObserver(queryClient, {
    queryKey: getEndpointQueryKey(listInvitationsEndpoint, {}),
    queryFn: ({ signal }) => rest.callEndpoint(listInvitationsEndpoint, {}, signal),
    // The server refuses the request until this device is linked. Connecting invalidates every query.
    enabled: () => socket.isOnline,
  });
  invitationCount$.set(observer.getCurrentResult().data?.length ?? 0);
  return combineCleanups(
    observer.subscribe(({ data }) => invitationCount$.set(data?.length ?? 0)),
    () => invitationCount$.set(0),
  );
}
