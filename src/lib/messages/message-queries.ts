import type { ClientCore } from '../client/client-core';
import type { SqlValue } from '../storage/sql-database';
import type { Message } from '../storage/stored-message';
import { applyPendingChanges } from './message-changes';

/** Messages as the user sees them. `condition` is the SQL after `where`. */
export async function queryMessages(
  core: ClientCore,
  condition: string,
  parameters: SqlValue[],
): Promise<Message[]> {
  const messages = await core.store.tables.queryMessages(condition, parameters);
  return messages.map((message) => applyPendingChanges(message, core.userId));
}

/** In conversation order. Unknown ids are left out. */
export function loadMessages(core: ClientCore, messageIds: string[]): Promise<Message[]> {
  return queryMessages(core, 'id in (select value from json_each(?)) order by sort_key', [
    JSON.stringify(messageIds),
  ]);
}

/** The last `limit` messages before `sortKey`, oldest first. */
export async function loadMessagesBefore(
  core: ClientCore,
  conversationId: string,
  limit: number,
  sortKey = Number.MAX_SAFE_INTEGER,
): Promise<Message[]> {
  const condition = 'conversation_id = ? and sort_key < ? order by sort_key desc limit ?';
  return (await queryMessages(core, condition, [conversationId, sortKey, limit])).reverse();
}
