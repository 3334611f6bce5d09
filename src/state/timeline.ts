import { useEffect, useState } from 'react';
import { coalesceCalls } from '@/lib/async/coalesce-calls';
import { loadMessagesBefore } from '@/lib/messages/message-queries';
import type { Message } from '@/lib/storage/stored-message';
import { getClient } from './session/session-state';

const PAGE_SIZE = 60;

interface Timeline {
  /** Oldest first. Null until the first page has loaded. */
  messages: Message[] | null;
  loadOlderMessages(): void;
}

export function useTimeline(conversationId: string): Timeline {
  const [messages, setMessages] = useState<Message[] | null>(null);
  const [limit, setLimit] = useState(PAGE_SIZE);

  useEffect(() => {
    const client = getClient();
    const reloadMessages = coalesceCalls(async () =>
      setMessages(await loadMessagesBefore(client, conversationId, limit)),
    );
    client.runInBackground(reloadMessages());
    return client.events.storeChanged.addListener((changes) => {
      if (changes.listMessageConversationIds().includes(conversationId))
        client.runInBackground(reloadMessages());
    });
  }, [conversationId, limit]);

  return { messages, loadOlderMessages: () => messages?.length === limit && setLimit(limit + PAGE_SIZE) };
}
