import { useEffect, useState } from 'react';
import { searchMessages, type SearchResult } from '@/lib/messages/search-messages';
import { parseSearchTerms } from '@/lib/text/search-matches';
import { getClient } from '../session/session-state';

export function useMessageSearch(conversationId: string, query: string): SearchResult {
  const [latest, setLatest] = useState<{ query: string; result: SearchResult } | null>(null);

  useEffect(() => {
    const terms = parseSearchTerms(query);
    if (terms.length === 0) return undefined;
    const client = getClient();
    const controller = new AbortController();
    const onResult = (result: SearchResult): void => setLatest({ query, result });
    client.runInBackground(
      searchMessages(client, { conversationId, terms, signal: controller.signal, onResult }),
    );
    return () => controller.abort();
  }, [conversationId, query]);

  return latest?.query === query ? latest.result : { matches: [], isComplete: false };
}
