import { useEffect, useState } from 'react';
import { searchMessages } from '@/lib/messages/search-messages';
import { parseSearchTerms } from '@/lib/text/search-matches';
import { getClient } from '../session/session-state';

interface SearchResult {
  query: string;
  /** Newest first. */
  messageIds: string[];
  isComplete: boolean;
}

export function useMessageSearch(conversationId: string, query: string): SearchResult {
  const [result, setResult] = useState<SearchResult | null>(null);
  const [deletedIds, setDeletedIds] = useState<string[]>([]);

  useEffect(
    () =>
      getClient().events.storeChanged.addListener((changes) => {
        const newIds = result?.messageIds.filter((id) => changes.isMessageDeleted(id)) ?? [];
        if (newIds.length > 0) setDeletedIds((ids) => [...ids, ...newIds]);
      }),
    [result],
  );

  useEffect(() => {
    const terms = parseSearchTerms(query);
    if (terms.length === 0) return undefined;
    const client = getClient();
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (messageIds: string[]): void => setResult({ query, messageIds, isComplete: false });
    client.runInBackground(
      searchMessages(client, { conversationId, terms, signal, onProgress }).then((messageIds) => {
        if (!signal.aborted) setResult({ query, messageIds, isComplete: true });
      }),
    );
    return () => controller.abort();
  }, [conversationId, query]);

  if (result?.query !== query) return { query, messageIds: [], isComplete: false };
  return { ...result, messageIds: result.messageIds.filter((id) => !deletedIds.includes(id)) };
}
