import { coalesceCalls } from '../async/coalesce-calls';
import type { ClientCore } from '../client/client-core';
import { applyPendingChanges } from '../messages/message-changes';
import type { StoreChanges } from '../storage/store-changes';
import type { Message } from '../storage/stored-message';
import { scanMessagePage, type MessageFilter } from './message-scan';

const MATCHES_PER_LOAD = 60;

export interface FilteredMessages {
  /** Newest first. */
  messages: Message[];
  /** True once the scan has reached the start of the conversation. */
  isComplete: boolean;
}

export interface FilteredMessageList {
  loadOlderMessages(): Promise<void>;
  close(): void;
}

/** Scans a conversation from its end on demand, and follows the store without scanning again. */
export function openFilteredMessageList(
  core: ClientCore,
  filter: MessageFilter,
  onChange: (list: FilteredMessages) => void,
): FilteredMessageList {
  const matches = new Map<string, Message>();
  let nextSortKey: number | null = Number.MAX_SAFE_INTEGER;
  let isClosed = false;

  function emitList(): void {
    const messages = [...matches.values()].sort((first, second) => second.sortKey - first.sortKey);
    if (!isClosed) onChange({ messages, isComplete: nextSortKey === null });
  }

  function applyStoreChanges(changes: StoreChanges): void {
    if (!changes.listMessageConversationIds().includes(filter.conversationId)) return;
    for (const stored of changes.messages.values()) {
      const message = applyPendingChanges(stored, core.userId);
      const isScanned =
        message.conversationId === filter.conversationId && message.sortKey >= (nextSortKey ?? 0);
      if (isScanned && filter.isMatch(message)) matches.set(message.id, message);
      else matches.delete(message.id);
    }
    const clearedSortKey = changes.clearedBeforeSortKey.get(filter.conversationId) ?? 0;
    for (const { id, sortKey } of matches.values()) {
      if (changes.removedMessages.has(id) || sortKey < clearedSortKey) matches.delete(id);
    }
    emitList();
  }

  async function scanOlderMessages(): Promise<void> {
    const targetCount = matches.size + MATCHES_PER_LOAD;
    while (nextSortKey !== null && matches.size < targetCount && !isClosed) {
      const page = await scanMessagePage(core, filter, 'older', nextSortKey);
      for (const message of page.matches) matches.set(message.id, message);
      nextSortKey = page.nextSortKey;
      if (page.matches.length > 0 || nextSortKey === null) emitList();
    }
  }

  const unsubscribe = core.events.storeChanged.addListener(applyStoreChanges);
  return {
    loadOlderMessages: coalesceCalls(scanOlderMessages),
    close() {
      isClosed = true;
      unsubscribe();
    },
  };
}
