import { ApiError } from '@protocol/errors';
import { GROUP_ERRORS } from '@protocol/groups';
import type { Transaction } from '../database/transaction';
import { eraseMessages } from '../delivery/erasure';
import { appendNotice } from '../delivery/notices';
import { lockGroupAsAdmin, type LockedGroup, type MemberAction } from './group-access';
import { endMembership } from './membership';
import { closeInvitations, deleteJoinRequest } from './pending-admissions';
import { invalidateGroupQueries } from './query-invalidation';

/** Succeeds for a former member too, so that leaving is no way to avoid a ban. */
async function endMembershipAsAdmin(transaction: Transaction, action: MemberAction): Promise<LockedGroup> {
  const { database } = transaction;
  const { groupId, actorId, userId } = action;
  const group = await lockGroupAsAdmin(database, action, userId);
  if (userId === actorId) throw new ApiError(GROUP_ERRORS.selfRemoval);
  if (userId === group.ownerId) throw new ApiError(GROUP_ERRORS.ownerProtected);

  const member = await database
    .selectFrom('conversationMembers')
    .select('leftSeq')
    .where((where) => where.and({ conversationId: groupId, userId }))
    .executeTakeFirst();
  if (!member) throw new ApiError(GROUP_ERRORS.memberNotFound);
  if (member.leftSeq === null) await endMembership(transaction, action);
  return group;
}

async function insertBan(transaction: Transaction, { groupId, userId }: MemberAction): Promise<void> {
  const { database, now } = transaction;
  await database
    .insertInto('groupBans')
    .values({ groupId, userId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await closeInvitations(transaction, { groupId, inviteeId: userId }, 'revoked');
  await deleteJoinRequest(transaction, groupId, userId);
  invalidateGroupQueries(transaction, groupId, [userId]);
}

export async function removeMember(transaction: Transaction, action: MemberAction): Promise<void> {
  const group = await endMembershipAsAdmin(transaction, action);
  // Without a ban, the user could rejoin a public group at once.
  if (group.type === 'public') await insertBan(transaction, action);
}

export async function banMember(transaction: Transaction, action: MemberAction): Promise<void> {
  await endMembershipAsAdmin(transaction, action);
  await insertBan(transaction, action);
}

export async function unbanMember(transaction: Transaction, action: MemberAction): Promise<void> {
  const { groupId, userId } = action;
  await lockGroupAsAdmin(transaction.database, action);
  await transaction.database
    .deleteFrom('groupBans')
    .where((where) => where.and({ groupId, userId }))
    .execute();
  invalidateGroupQueries(transaction, groupId, [userId]);
}

export async function deleteMemberMessages(transaction: Transaction, action: MemberAction): Promise<void> {
  const { database } = transaction;
  const { groupId, actorId, userId } = action;
  await lockGroupAsAdmin(database, action);
  const messages = await database
    .selectFrom('entries')
    .select('id')
    .where((where) =>
      where.and({ conversationId: groupId, senderId: userId, kind: 'message', isDeleted: false }),
    )
    .execute();
  if (messages.length === 0) return;

  await eraseMessages(
    database,
    groupId,
    messages.map(({ id }) => id),
  );
  await appendNotice(transaction, groupId, {
    type: 'group',
    action: 'messagesRemoved',
    actorId,
    subjectId: userId,
  });
}
