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

/** By conversation id. */
async function loadLastMessages(core: ClientCore, conversationIds: string[]): Promise<Map<string, Message>> {
  const lastMessages = await queryMessages(
    core,
    `rowid in (
      select (select rowid from messages where conversation_id = chat.value and category <> 'notice' order by sort_key desc limit 1)
      from json_each(?) chat)`,
    [JSON.stringify(conversationIds)],
  );
  return new Map(lastMessages.map((message) => [message.conversationId, message]));
}

/** By conversation id. A chat whose last message has been read is left out of the query. */
async function countUnreadMessages(
  { store, userId }: ClientCore,
  chats: Omit<ChatSummary, 'unreadCount'>[],
): Promise<Map<string, number>> {
  const boundaries = chats.flatMap(({ conversation, lastMessage }) => {
    const boundarySortKey = getSortKeyOfSeq(getUnreadBoundarySeq(conversation));
    return lastMessage && lastMessage.sortKey > boundarySortKey ? [[conversation.id, boundarySortKey]] : [];
  });
  if (boundaries.length === 0) return new Map();

  const account = await store.getRecord(accountStates, SINGLETON_ID);
  const rows = await store.tables.queryRows<{ id: string; count: number }>(
    `select chat.key as id, count(*) as count
     from json_each(?) chat cross join messages on conversation_id = chat.key and sort_key > chat.value
     where category = 'message' and sender_id not in (select value from json_each(?))
     group by chat.key`,
    [
      JSON.stringify(Object.fromEntries(boundaries)),
      JSON.stringify([userId, ...(account?.blockedUserIds ?? [])]),
    ],
  );
  return new Map(rows.map(({ id, count }) => [id, count]));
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
  const lastMessages = await loadLastMessages(core, [...records.keys()]);
  const chats = [...records].map(([id, conversation]) => ({
    conversation,
    lastMessage: lastMessages.get(id) ?? null,
  }));
  const unreadCounts = await countUnreadMessages(core, chats);
  return chats.map((chat) => ({ ...chat, unreadCount: unreadCounts.get(chat.conversation.id) ?? 0 }));
}
