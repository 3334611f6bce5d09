import { CONVERSATION_ERRORS, type ConversationSettings } from '@protocol/conversations';
import { ApiError } from '@protocol/errors';
import { LIMITS } from '@protocol/limits';
import { sql, type Updateable } from 'kysely';
import type { DatabaseSchema } from '../database/schema';
import type { Transaction } from '../database/transaction';
import { getUserRoom } from '../infrastructure/realtime';
import { lockUsers } from '../users/profiles';

/** Former members of a group keep these settings, since the chat stays in their list. */
export async function updateMemberSettings(
  { database, now, afterCommit }: Transaction,
  member: { conversationId: string; userId: string },
  { isPinned, isArchived, mutedUntil, clearedSeq }: ConversationSettings,
): Promise<void> {
  await lockUsers(database, [member.userId]);
  const current = await database
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .select(['pinnedAt', 'clearedSeq', 'lastSeq'])
    .select(
      sql<number>`(select count(*) from conversation_members where user_id = ${member.userId} and pinned_at is not null)`.as(
        'pinnedCount',
      ),
    )
    .where((where) => where.and(member))
    .executeTakeFirst();
  if (!current) throw new ApiError(CONVERSATION_ERRORS.notMember);

  const changes: Updateable<DatabaseSchema['conversationMembers']> = { hasOpened: true, isArchived };
  if (isPinned && !current.pinnedAt) {
    if (current.pinnedCount >= LIMITS.pinnedChats) throw new ApiError(CONVERSATION_ERRORS.pinLimitReached);
    changes.pinnedAt = now;
    changes.isArchived = false;
  }
  // A chat that leaves the list gives up its pin, which could otherwise not be removed.
  if (isPinned === false || isArchived || clearedSeq !== undefined) changes.pinnedAt = null;
  if (mutedUntil !== undefined) changes.mutedUntil = mutedUntil === null ? null : new Date(mutedUntil);
  if (clearedSeq !== undefined) {
    changes.clearedSeq = Math.max(current.clearedSeq, Math.min(clearedSeq, current.lastSeq));
    changes.isArchived = false;
  }

  await database
    .updateTable('conversationMembers')
    .set(changes)
    .where((where) => where.and(member))
    .execute();
  afterCommit((realtime) => realtime.requestSync(getUserRoom(member.userId)));
}
