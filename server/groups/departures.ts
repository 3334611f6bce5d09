import { ApiError } from '@protocol/errors';
import { GROUP_ERRORS } from '@protocol/groups';
import { sql } from 'kysely';
import type { ServerHooks } from '../context';
import { lockConversations } from '../conversations/locks';
import type { Transaction } from '../database/transaction';
import { lockUsers } from '../users/profiles';
import { findMemberRole, listAdminIds, lockGroup, type GroupAction } from './group-access';
import { deleteGroup } from './group-lifecycle';
import { endMembership, promoteMember } from './membership';

export async function leaveGroup(
  transaction: Transaction,
  action: GroupAction,
  hooks: ServerHooks,
): Promise<void> {
  const { database } = transaction;
  const { groupId, actorId } = action;
  const group = await lockGroup(database, groupId, actorId);
  if (!(await findMemberRole(database, groupId, actorId))) return;
  if (group.memberCount === 1) return deleteGroup(transaction, action, hooks);

  const successorId = (await listAdminIds(database, groupId)).find((adminId) => adminId !== actorId);
  if (!successorId) throw new ApiError(GROUP_ERRORS.lastAdmin);
  if (group.ownerId === actorId)
    await database.updateTable('groups').set({ ownerId: successorId }).where('id', '=', groupId).execute();
  await endMembership(transaction, { ...action, userId: actorId });
}

/** Promotes the longest-standing other member if `actorId` is the only admin. */
async function ensureOtherAdmin(transaction: Transaction, action: GroupAction): Promise<void> {
  const otherMembers = await transaction.database
    .selectFrom('conversationMembers')
    .select(['userId', 'role'])
    .where((where) => where.and({ conversationId: action.groupId, leftSeq: null }))
    .where('userId', '!=', action.actorId)
    .orderBy('joinedSeq')
    .execute();
  const [successor] = otherMembers;
  if (successor && !otherMembers.some(({ role }) => role === 'admin'))
    await promoteMember(transaction, { ...action, userId: successor.userId });
}

/** A deleted group keeps its name only for former members, so the name goes with the last of their accounts. */
async function eraseOrphanedGroupNames({ database }: Transaction, deletedUserId: string): Promise<void> {
  await sql`
    update groups set name = ''
    where deleted_at is not null
      and id in (select conversation_id from conversation_members where user_id = ${deletedUserId})
      and not exists (
        select from conversation_members join users on users.id = user_id
        where conversation_id = groups.id and user_id <> ${deletedUserId} and users.deleted_at is null)`.execute(
    database,
  );
}

/** For account deletion, which the last-admin rule must not block. */
export async function removeUserFromGroups(
  transaction: Transaction,
  userId: string,
  hooks: ServerHooks,
): Promise<void> {
  const { database } = transaction;
  await lockUsers(database, [userId]);
  const memberships = await database
    .selectFrom('conversationMembers')
    .innerJoin('groups', 'groups.id', 'conversationId')
    .select('groups.id')
    .where((where) => where.and({ userId, leftSeq: null }))
    .execute();
  const groupIds = memberships.map(({ id }) => id);
  await lockConversations(database, groupIds);

  for (const groupId of groupIds) {
    // The group may have been deleted while this transaction waited for its lock.
    if (!(await findMemberRole(database, groupId, userId))) continue;
    await ensureOtherAdmin(transaction, { groupId, actorId: userId });
    await leaveGroup(transaction, { groupId, actorId: userId }, hooks);
  }
  await database
    .deleteFrom('groupInvitations')
    .where((where) => where.or({ inviterId: userId, inviteeId: userId }))
    .execute();
  await database.deleteFrom('groupJoinRequests').where('userId', '=', userId).execute();
  await database.deleteFrom('groupBans').where('userId', '=', userId).execute();
  await database
    .updateTable('conversationMembers')
    .set({ formerGroup: null })
    .where('userId', '=', userId)
    .execute();
  await eraseOrphanedGroupNames(transaction, userId);
}
