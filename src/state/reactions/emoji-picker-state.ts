import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { loadEmojiCatalog, type CatalogEmoji } from '@/lib/reactions/emoji-catalog';
import { getClient } from '../session/session-state';

const SKIN_TONE_KEY = 'emojiSkinTone';

/** Apart from the REST cache, which is persisted. */
const catalogCache = new QueryClient({
  defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity, networkMode: 'always', retry: false } },
});

export function useEmojiCatalog(): UseQueryResult<CatalogEmoji[]> {
  return useQuery({ queryKey: ['emojiCatalog'], queryFn: loadEmojiCatalog }, catalogCache);
}

/** The index into `CatalogEmoji.variants` that the user last chose on this device. */
export function useSkinTone(): [skinTone: number, saveSkinTone: (skinTone: number) => void] {
  const [skinTone, setSkinTone] = useState(() => getClient().keyValues.getValue<number>(SKIN_TONE_KEY) ?? 0);

  function saveSkinTone(nextSkinTone: number): void {
    getClient().keyValues.setValue(SKIN_TONE_KEY, nextSkinTone);
    setSkinTone(nextSkinTone);
  }

  return [skinTone, saveSkinTone];
}
