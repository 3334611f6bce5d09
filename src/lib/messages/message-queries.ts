import type { Conversation } from '@protocol/conversations';
import type { ClientCore } from '../client/client-core';
import { getUnreadBoundarySeq } from '../conversations/conversation-status';
import { accountStates } from '../conversations/stored-conversations';
import { SINGLETON_ID } from '../storage/collection';
import type { MessageRow } from '../storage/sealed-tables';
import type { SqlValue } from '../storage/sql-database';
import { getSortKeyOfSeq, type Message } from '../storage/stored-message';
import { applyPendingChanges } from './message-changes';

const SQL_NO_LIMIT = -1;

/** The message as the user sees it. */
export function decodeMessageRow(core: ClientCore, row: MessageRow): Message {
  return applyPendingChanges(core.store.tables.unsealMessage(row), core.userId);
}

/** `condition` is the SQL after `where`. */
export async function queryMessages(
  core: ClientCore,
  condition: string,
  parameters: SqlValue[],
): Promise<Message[]> {
  const rows = await core.store.tables.queryMessageRows(condition, parameters);
  return rows.map((row) => decodeMessageRow(core, row));
}

/** In conversation order. Unknown ids are left out. */
export function loadMessages(core: ClientCore, messageIds: string[]): Promise<Message[]> {
  return queryMessages(core, 'id in (select value from json_each(?)) order by sort_key', [
    JSON.stringify(messageIds),
  ]);
}

/** The last `limit` rows before `sortKey`, newest first. */
export function loadMessageRowsBefore(
  core: ClientCore,
  conversationId: string,
  limit: number,
  sortKey = Number.MAX_SAFE_INTEGER,
): Promise<MessageRow[]> {
  const condition = 'conversation_id = ? and sort_key < ? order by sort_key desc limit ?';
  return core.store.tables.queryMessageRows(condition, [conversationId, sortKey, limit]);
}

/** The last `limit` messages before `sortKey`, oldest first. */
export async function loadMessagesBefore(
  core: ClientCore,
  conversationId: string,
  limit: number,
  sortKey?: number,
): Promise<Message[]> {
  const rows = await loadMessageRowsBefore(core, conversationId, limit, sortKey);
  return rows.map((row) => decodeMessageRow(core, row)).reverse();
}

/** The first `limit` messages from `sortKey` on, oldest first. */
export function loadMessagesFrom(
  core: ClientCore,
  conversationId: string,
  sortKey: number,
  limit = SQL_NO_LIMIT,
): Promise<Message[]> {
  return queryMessages(core, 'conversation_id = ? and sort_key >= ? order by sort_key limit ?', [
    conversationId,
    sortKey,
    limit,
  ]);
}

/** Undefined when `messageId` is unknown, or belongs to another conversation. */
export async function loadConversationMessage(
  core: ClientCore,
  conversationId: string,
  messageId: string,
): Promise<Message | undefined> {
  const [message] = await loadMessages(core, [messageId]);
  return message?.conversationId === conversationId ? message : undefined;
}

export async function findFirstUnreadMessage(
  core: ClientCore,
  conversation: Conversation,
): Promise<Message | undefined> {
  const account = await core.store.getRecord(accountStates, SINGLETON_ID);
  const [message] = await queryMessages(
    core,
    `conversation_id = ? and sort_key > ? and category = 'message'
     and sender_id not in (select value from json_each(?)) order by sort_key limit 1`,
    [
      conversation.id,
      getSortKeyOfSeq(getUnreadBoundarySeq(conversation)),
      JSON.stringify([core.userId, ...(account?.blockedUserIds ?? [])]),
    ],
  );
  return message;
}
