import type { Conversation } from '@protocol/conversations';
import type { ClientCore } from '../client/client-core';
import { queryMessages } from '../messages/message-queries';
import { SINGLETON_ID } from '../storage/collection';
import { getSortKeyOfSeq, type Message } from '../storage/stored-message';
import { getUnreadBoundarySeq } from './conversation-status';
import { accountStates, conversations } from './stored-conversations';

export interface ChatSummary {
  conversation: Conversation;
  /** The latest message that is not a notice. */
  lastMessage: Message | null;
  unreadCount: number;
}

/** Summaries are derived on demand and never stored, so they cannot disagree with the messages. */
export async function loadChatSummaries(
  core: ClientCore,
  conversationIds?: string[],
): Promise<ChatSummary[]> {
  const { store } = core;
  const records = await (conversationIds
    ? store.getRecords(conversations, conversationIds)
    : store.listRecords(conversations));
  const account = await store.getRecord(accountStates, SINGLETON_ID);
  const unreadBoundaries = JSON.stringify(
    Object.fromEntries(
      [...records].map(([id, conversation]) => [id, getSortKeyOfSeq(getUnreadBoundarySeq(conversation))]),
    ),
  );

  const lastMessages = await queryMessages(
    core,
    `rowid in (
      select (select rowid from messages where conversation_id = chat.key and category <> 'notice' order by sort_key desc limit 1)
      from json_each(?) chat)`,
    [unreadBoundaries],
  );
  const unreadCounts = await store.tables.queryRows<{ id: string; count: number }>(
    `select chat.key as id, count(*) as count
     from json_each(?) chat cross join messages on conversation_id = chat.key and sort_key > chat.value
     where category = 'message' and sender_id not in (select value from json_each(?))
     group by chat.key`,
    [unreadBoundaries, JSON.stringify([core.userId, ...(account?.blockedUserIds ?? [])])],
  );

  const lastMessageById = new Map(lastMessages.map((message) => [message.conversationId, message]));
  const unreadCountById = new Map(unreadCounts.map(({ id, count }) => [id, count]));
  return [...records].map(([id, conversation]) => ({
    conversation,
    lastMessage: lastMessageById.get(id) ?? null,
    unreadCount: unreadCountById.get(id) ?? 0,
  }));
}
