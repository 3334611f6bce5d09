import { CONVERSATION_ERRORS, type MemberRole } from '@protocol/conversations';
import { ApiError } from '@protocol/errors';
import { LIMITS } from '@protocol/limits';
import type { GroupNotice } from '@protocol/notices';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';
import { appendNotice } from '../delivery/notices';
import { getGroupRoom, getUserRoom } from '../infrastructure/realtime';

// The delivery side of joining and leaving. The caller has taken `lockUsers` for the user and then
// `lockConversations`, has checked permissions, and knows whether the user is currently a member.

interface MembershipChange {
  groupId: string;
  /** Appended inside the user's readable range. */
  notice: GroupNotice;
}

async function changeRoster(
  database: Database,
  groupId: string,
  memberCountDelta: number,
): Promise<{ lastSeq: number; memberCount: number }> {
  const { lastSeq } = await database
    .updateTable('conversations')
    .set((update) => ({ rosterVersion: update('rosterVersion', '+', 1) }))
    .where('id', '=', groupId)
    .returning('lastSeq')
    .executeTakeFirstOrThrow();
  const { memberCount } = await database
    .updateTable('groups')
    .set((update) => ({ memberCount: update('memberCount', '+', memberCountDelta) }))
    .where('id', '=', groupId)
    .returning('memberCount')
    .executeTakeFirstOrThrow();
  return { lastSeq, memberCount };
}

export async function addGroupMember(
  transaction: Transaction,
  { groupId, userId, role, notice }: MembershipChange & { userId: string; role: MemberRole },
): Promise<void> {
  const { database, now } = transaction;
  const { lastSeq, memberCount } = await changeRoster(database, groupId, 1);
  if (memberCount > LIMITS.groupMembers) throw new ApiError(CONVERSATION_ERRORS.groupFull);

  // Watermarks start at the join, so a newcomer never holds back the ticks of earlier messages.
  const membership = {
    role,
    joinedAt: now,
    joinedSeq: lastSeq,
    leftSeq: null,
    formerGroup: null,
    deliveredSeq: lastSeq,
    readSeq: lastSeq,
  };
  await database
    .insertInto('conversationMembers')
    .values({ conversationId: groupId, userId, ...membership })
    .onConflict((conflict) =>
      conflict.columns(['conversationId', 'userId']).doUpdateSet({ ...membership, isArchived: false }),
    )
    .execute();
  await sql`
    insert into log_grants (conversation_id, device_id, after_seq, cursor_seq)
    select ${groupId}, id, ${lastSeq}, ${lastSeq} from devices where user_id = ${userId} and revoked_at is null
    on conflict (conversation_id, device_id, after_seq) do update set through_seq = null`.execute(database);

  transaction.afterCommit((realtime) => {
    realtime.joinGroupRoom(userId, groupId);
    realtime.requestSync([getGroupRoom(groupId), getUserRoom(userId)]);
  });
  await appendNotice(transaction, groupId, notice);
}

/** Deleting a group removes every member without `lockUsers`: a device linked meanwhile gets no grant. */
export async function removeGroupMembers(
  transaction: Transaction,
  { groupId, userIds, notice }: MembershipChange & { userIds: string[] },
): Promise<void> {
  const { database } = transaction;
  await appendNotice(transaction, groupId, notice);
  const { lastSeq } = await changeRoster(database, groupId, -userIds.length);
  await database
    .updateTable('conversationMembers')
    .set({
      leftSeq: lastSeq,
      role: 'member',
      formerGroup: sql`(select jsonb_build_object('name', name, 'memberCount', member_count) from groups where id = ${groupId})`,
    })
    .where('conversationId', '=', groupId)
    .where('userId', 'in', userIds)
    .execute();
  await database
    .updateTable('logGrants')
    .set({ throughSeq: lastSeq })
    .where('conversationId', '=', groupId)
    .where('throughSeq', 'is', null)
    .where('deviceId', 'in', database.selectFrom('devices').select('id').where('userId', 'in', userIds))
    .execute();

  transaction.afterCommit((realtime) => {
    for (const userId of userIds) realtime.leaveGroupRoom(userId, groupId);
    realtime.requestSync([getGroupRoom(groupId), ...userIds.map(getUserRoom)]);
  });
}
