import { useEffect, useState } from 'react';
import { coalesceCalls } from '@/lib/async/coalesce-calls';
import { resolveQuote, toQuoteResolution, type QuoteResolution } from '@/lib/messages/quotes';
import { getClient } from '../session/session-state';
import { useConversationState } from './conversation-state';

/** Follows edits and deletions of the quoted message. Undefined while it loads. Key the caller by `messageId`. */
export function useQuote(messageId: string): QuoteResolution | undefined {
  const { conversationId, timeline } = useConversationState();
  const [quote, setQuote] = useState(() => {
    const message = timeline.getLoadedMessage(messageId);
    return message && toQuoteResolution(message);
  });

  useEffect(() => {
    const client = getClient();
    const reloadQuote = coalesceCalls(async () =>
      setQuote(await resolveQuote(client, conversationId, messageId)),
    );
    client.runInBackground(reloadQuote());
    return client.events.storeChanged.addListener(({ messages, removedMessages, clearedBeforeSortKey }) => {
      if (
        messages.has(messageId) ||
        removedMessages.has(messageId) ||
        clearedBeforeSortKey.has(conversationId)
      )
        client.runInBackground(reloadQuote());
    });
  }, [conversationId, messageId]);

  return quote;
}
