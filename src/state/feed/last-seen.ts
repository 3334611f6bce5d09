import { useValue } from '@legendapp/state/react';
import { SECOND_MS } from '@protocol/limits';
import { getPresenceEndpoint } from '@protocol/social';
import { formatPresence } from '@/lib/feed/presence-label';
import { coarseNow$, isOnline$ } from '../connection';
import { useEndpointQuery } from '../queries/endpoint-queries';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** "online" or "last seen …". Null when the person hides it, or when it is not known to be current. */
export function useLastSeenLabel(userId: string): string | null {
  const isOnline = useValue(isOnline$);
  const now = useValue(coarseNow$);
  const { data: presence, isFetchedAfterMount } = useEndpointQuery(
    getPresenceEndpoint,
    { userId },
    { enabled: isOnline, refetchInterval: POLL_INTERVAL_MS, gcTime: 0 },
  );
  return presence && isOnline && isFetchedAfterMount ? formatPresence(presence, now) : null;
}
