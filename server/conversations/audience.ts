import type { Selectable } from 'kysely';
import type { Database, DatabaseSchema } from '../database/schema';
import { getGroupRoom, getUserRoom, type Room } from '../infrastructure/realtime';

type ConversationRow = Selectable<DatabaseSchema['conversations']>;

export function getConversationRooms({
  id,
  lowUserId,
  highUserId,
}: Pick<ConversationRow, 'id' | 'lowUserId' | 'highUserId'>): Room[] {
  return lowUserId && highUserId ? [getUserRoom(lowUserId), getUserRoom(highUserId)] : [getGroupRoom(id)];
}

/** The user's own room, and the rooms of everyone who shares a conversation of the given kinds with them. */
export async function listAudienceRooms(
  database: Database,
  userId: string,
  kinds: ConversationRow['kind'][],
): Promise<Room[]> {
  const conversations = await database
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .select(['id', 'lowUserId', 'highUserId'])
    .where('userId', '=', userId)
    .where('leftSeq', 'is', null)
    .where('kind', 'in', kinds)
    .execute();
  return [...new Set([getUserRoom(userId), ...conversations.flatMap(getConversationRooms)])];
}
