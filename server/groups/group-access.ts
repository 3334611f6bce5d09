import { CONVERSATION_ERRORS, type GroupType, type MemberRole } from '@protocol/conversations';
import { ApiError } from '@protocol/errors';
import { GROUP_ERRORS } from '@protocol/groups';
import { lockConversations } from '../conversations/locks';
import type { Database } from '../database/schema';
import { lockUsers } from '../users/profiles';

/** An operation of the user `actorId` on a group. */
export interface GroupAction {
  groupId: string;
  actorId: string;
}

/** An operation of the user `actorId` on the user `userId`. */
export interface MemberAction extends GroupAction {
  userId: string;
}

export interface LockedGroup {
  id: string;
  name: string;
  type: GroupType;
  ownerId: string;
  memberCount: number;
  sharesHistory: boolean;
}

/** `changingUserId` is the user whose membership the transaction may change. Users are locked before groups. */
export async function lockGroup(
  database: Database,
  groupId: string,
  changingUserId?: string,
): Promise<LockedGroup> {
  if (changingUserId) await lockUsers(database, [changingUserId]);
  await lockConversations(database, [groupId]);
  const group = await database
    .selectFrom('groups')
    .select(['id', 'name', 'type', 'ownerId', 'memberCount', 'sharesHistory'])
    .where((where) => where.and({ id: groupId, deletedAt: null }))
    .executeTakeFirst();
  if (!group) throw new ApiError(GROUP_ERRORS.groupNotFound);
  return group;
}

/** Null unless the user is a current member. */
export async function findMemberRole(
  database: Database,
  groupId: string,
  userId: string,
): Promise<MemberRole | null> {
  const member = await database
    .selectFrom('conversationMembers')
    .select('role')
    .where((where) => where.and({ conversationId: groupId, userId, leftSeq: null }))
    .executeTakeFirst();
  return member?.role ?? null;
}

export async function requireMemberRole(
  database: Database,
  { groupId, actorId }: GroupAction,
): Promise<MemberRole> {
  const role = await findMemberRole(database, groupId, actorId);
  if (role === null) throw new ApiError(CONVERSATION_ERRORS.notMember);
  return role;
}

export async function lockGroupAsAdmin(
  database: Database,
  action: GroupAction,
  changingUserId?: string,
): Promise<LockedGroup> {
  const group = await lockGroup(database, action.groupId, changingUserId);
  if ((await requireMemberRole(database, action)) !== 'admin') throw new ApiError(GROUP_ERRORS.adminOnly);
  return group;
}

/** Longest-standing first. */
export async function listAdminIds(database: Database, groupId: string): Promise<string[]> {
  const admins = await database
    .selectFrom('conversationMembers')
    .select('userId')
    .where((where) => where.and({ conversationId: groupId, role: 'admin', leftSeq: null }))
    .orderBy('joinedSeq')
    .execute();
  return admins.map(({ userId }) => userId);
}

export async function isUserBanned(database: Database, groupId: string, userId: string): Promise<boolean> {
  const ban = await database
    .selectFrom('groupBans')
    .select('userId')
    .where((where) => where.and({ groupId, userId }))
    .executeTakeFirst();
  return ban !== undefined;
}
