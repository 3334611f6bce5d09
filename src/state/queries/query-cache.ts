import { KIB, SECOND_MS } from '@protocol/limits';
import { queriesInvalidatedEvent } from '@protocol/sync';
import { dehydrate, focusManager, hydrate, type DehydratedState } from '@tanstack/react-query';
import { z } from 'zod';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { isAppFocused$ } from '../app-focus';
import { combineCleanups } from '../session/store-binding';
import { queryClient, refreshQueries } from './query-client';

const STORAGE_KEY = 'queryCache';
// In a browser this shares localStorage's few megabytes with drafts and the outbox queue.
const MAX_CACHE_CHARACTERS = 400 * KIB;
const SAVE_DELAY_MS = SECOND_MS / 2;
const MAX_SAVED_PAGES = 3;

const infiniteDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

/** A list that was scrolled far would otherwise exceed the size limit, and not be saved at all. */
function keepFirstPages(data: unknown): unknown {
  const paged = infiniteDataSchema.safeParse(data).data;
  return paged
    ? { pages: paged.pages.slice(0, MAX_SAVED_PAGES), pageParams: paged.pageParams.slice(0, MAX_SAVED_PAGES) }
    : data;
}

/** The most recently fetched responses that fit the size limit. */
function serializeCache(): DehydratedState {
  const { queries } = dehydrate(queryClient, {
    serializeData: keepFirstPages,
    shouldDehydrateQuery: ({ state }) => state.data !== undefined,
  });
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  const keptQueries: DehydratedState['queries'] = [];
  for (const query of queries.sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  )) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > remainingCharacters) continue;
    remainingCharacters -= characterCount;
    // A failed refetch must not cost the data that it was going to replace.
    keptQueries.push({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    });
  }
  return { queries: keptQueries, mutations: [] };
}

export function bindQueryCache({ keyValues, socket }: Client): Unsubscribe {
  hydrate(queryClient, keyValues.getValue<DehydratedState>(STORAGE_KEY) ?? { queries: [], mutations: [] });

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  function saveCache(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    keyValues.setValue(STORAGE_KEY, serializeCache());
  }

  return combineCleanups(
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success'))
        saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
    }),
    socket.addListener(queriesInvalidatedEvent, ({ paths }) => {
      for (const path of paths) void refreshQueries([path]);
    }),
    // Invalidations are not stored for a device that is offline.
    socket.onlineChanged.addListener((isOnline) => isOnline && void refreshQueries()),
    isAppFocused$.onChange(({ value: isFocused }) => {
      focusManager.setFocused(isFocused);
      // Losing focus is the last event before a page unloads or a phone suspends the app.
      if (!isFocused && saveTimer) saveCache();
    }),
    () => clearTimeout(saveTimer),
    () => queryClient.clear(),
  );
}
