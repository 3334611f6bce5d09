import { STORY_QUERY_ENDPOINTS } from '@protocol/feed';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { deleteExpiredStoryMedia } from '@/lib/feed/story-media';
import { coarseNow$ } from '../connection';
import { queryClient } from '../queries/query-client';

interface Expiring {
  expiresAt: number;
}

export function filterUnexpired<Item extends Expiring>(items: Item[], now: number): Item[] {
  return items.filter(({ expiresAt }) => expiresAt > now);
}

function evictExpiredStories(now: number): void {
  for (const { path } of STORY_QUERY_ENDPOINTS) {
    for (const [queryKey, items = []] of queryClient.getQueriesData<Expiring[]>({ queryKey: [path] })) {
      const unexpiredItems = filterUnexpired(items, now);
      if (unexpiredItems.length < items.length) queryClient.setQueryData(queryKey, unexpiredItems);
    }
  }
}

/** Removes expired stories from the query cache, and their media from storage. Works offline too. */
export function bindStoryExpiry(client: Client): Unsubscribe {
  return coarseNow$.onChange(({ value: now }) => {
    evictExpiredStories(now);
    client.runInBackground(deleteExpiredStoryMedia(client));
  });
}
