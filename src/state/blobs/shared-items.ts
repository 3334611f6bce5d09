import { useEffect, useRef, useState } from 'react';
import { coalesceCalls } from '@/lib/async/coalesce-calls';
import {
  openFilteredMessageList,
  type FilteredMessageList,
  type FilteredMessages,
} from '@/lib/attachments/filtered-message-list';
import { loadMessageWithNeighbours, type MessageFilter } from '@/lib/attachments/message-scan';
import { listSharedMedia, type SharedAttachment, type SharedItem } from '@/lib/attachments/shared-items';
import type { Message } from '@/lib/storage/stored-message';
import { account$ } from '../account';
import { chats$ } from '../chats';
import { getClient } from '../session/session-state';

export interface SharedItemSource<Item extends SharedItem> {
  requiresBlobs: boolean;
  listItems(message: Message): Item[];
}

export const MEDIA_SOURCE: SharedItemSource<SharedAttachment> = {
  requiresBlobs: true,
  listItems: listSharedMedia,
};

/** A group folds away the messages of blocked people, so what they shared is left out too. */
function createFilter(
  conversationId: string,
  { requiresBlobs, listItems }: SharedItemSource<SharedItem>,
): MessageFilter {
  const isGroup = chats$.peek()[conversationId]?.conversation.kind === 'group';
  const hiddenSenderIds = new Set(isGroup ? account$.peek()?.blockedUserIds : []);
  return {
    conversationId,
    requiresBlobs,
    isMatch: (message) => !hiddenSenderIds.has(message.senderId) && listItems(message).length > 0,
  };
}

/** What a chat's messages carry, newest message first. */
export function useSharedItems<Item extends SharedItem>(
  conversationId: string,
  source: SharedItemSource<Item>,
): { items: Item[]; isComplete: boolean; loadOlderItems(): void } {
  const listRef = useRef<FilteredMessageList>(null);
  const [{ messages, isComplete }, setList] = useState<FilteredMessages>({ messages: [], isComplete: false });
  useEffect(() => {
    const client = getClient();
    const list = openFilteredMessageList(client, createFilter(conversationId, source), setList);
    listRef.current = list;
    client.runInBackground(list.loadOlderMessages());
    return list.close;
  }, [conversationId, source]);

  return {
    items: messages.flatMap(source.listItems),
    isComplete,
    loadOlderItems() {
      if (listRef.current) getClient().runInBackground(listRef.current.loadOlderMessages());
    },
  };
}

/** The photos and videos of `message` and of its neighbours, oldest first. A deleted message has none. */
export function useMediaAround(message: Message): SharedAttachment[] {
  const { id, conversationId } = message;
  const [messages, setMessages] = useState([message]);
  useEffect(() => {
    const client = getClient();
    const filter = createFilter(conversationId, MEDIA_SOURCE);
    let isCurrent = true;
    const reloadMessages = coalesceCalls(async () => {
      const loaded = await loadMessageWithNeighbours(client, filter, id);
      if (isCurrent) setMessages(loaded);
    });
    client.runInBackground(reloadMessages());
    const unsubscribe = client.events.storeChanged.addListener((changes) => {
      if (changes.listMessageConversationIds().includes(conversationId))
        client.runInBackground(reloadMessages());
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [id, conversationId]);
  return messages.flatMap(listSharedMedia);
}
