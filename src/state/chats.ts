import { observable, ObservableHint } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import type { Conversation } from '@protocol/conversations';
import { coalesceCalls } from '@/lib/async/coalesce-calls';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { loadChatSummaries, type ChatSummary } from '@/lib/conversations/chat-summaries';
import { isConversationMuted } from '@/lib/conversations/conversation-status';
import { accountStates, conversations } from '@/lib/conversations/stored-conversations';
import { loadTopChatIds, saveTopChatIds } from '@/lib/conversations/top-chats';
import { coarseNow$ } from './connection';
import { areAllChatsLoaded$, sessionStatus$ } from './session/session-state';
import { combineCleanups } from './session/store-binding';

/** By conversation id. A summary is observed as a whole: a node per field would slow a start with many chats. */
export const chats$ = observable<Record<string, ChatSummary>>({});

/** Unread messages outside muted and archived chats. */
export const unreadTotal$ = observable(() => {
  const now = coarseNow$.get();
  return Object.values(chats$.get())
    .filter(({ conversation }) => !conversation.isArchived && !isConversationMuted(conversation, now))
    .reduce((total, { unreadCount }) => total + unreadCount, 0);
});

function indexSummaries(summaries: ChatSummary[]): Record<string, ChatSummary> {
  return Object.fromEntries(
    summaries.map((summary) => [summary.conversation.id, ObservableHint.opaque(summary)]),
  );
}

export async function bindChats(client: Client): Promise<Unsubscribe> {
  const staleIds = new Set<string>();
  const reloadStaleChats = coalesceCalls(async () => {
    const conversationIds = areAllChatsLoaded$.peek() ? [...staleIds] : undefined;
    staleIds.clear();
    const summaries = await loadChatSummaries(client, conversationIds);
    if (client.closeSignal.aborted) return;
    if (conversationIds) chats$.assign(indexSummaries(summaries));
    else chats$.set(indexSummaries(summaries));
    areAllChatsLoaded$.set(true);
    saveTopChatIds(client, Object.values(chats$.peek()));
  });

  const topChatIds = loadTopChatIds(client);
  if (topChatIds) {
    chats$.set(indexSummaries(await loadChatSummaries(client, topChatIds)));
    reloadStaleChats().catch((error: unknown) => {
      client.reportError(error);
      if (!client.closeSignal.aborted) sessionStatus$.set('startupFailed');
    });
  } else await reloadStaleChats();
  return combineCleanups(
    client.events.storeChanged.addListener((changes) => {
      for (const [id, conversation] of changes.getRecordChanges(conversations)) {
        staleIds.add(id);
        // A screen may open a new chat before its summary has loaded.
        if (conversation && !chats$.peek()[id])
          chats$.assign({ [id]: { conversation, lastMessage: null, unreadCount: 0 } });
      }
      for (const id of changes.listMessageConversationIds()) staleIds.add(id);
      // Blocking someone changes the unread count of every shared chat.
      if (changes.getRecordChanges(accountStates).size > 0)
        for (const id of Object.keys(chats$.peek())) staleIds.add(id);
      if (staleIds.size > 0) client.runInBackground(reloadStaleChats());
    }),
    () => areAllChatsLoaded$.set(false),
    () => chats$.set({}),
  );
}

export function useChatSummary(conversationId: string): ChatSummary | undefined {
  return useValue(() => chats$[conversationId]?.get());
}

export function useConversation(conversationId: string): Conversation | undefined {
  return useValue(() => chats$[conversationId]?.get()?.conversation);
}
