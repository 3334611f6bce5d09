import { ENTRY_ERRORS } from '@protocol/entries';
import { ApiError, ERRORS } from '@protocol/errors';
import { canInviteToGroup, GROUP_ERRORS, type GroupDetails, type MemberReceipt } from '@protocol/groups';
import type { Profile } from '@protocol/users';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { buildProfileJson } from '../users/profiles';
import { requireMemberRole, type GroupAction } from './group-access';

async function listUserProfiles(
  database: Database,
  table: 'groupJoinRequests' | 'groupBans',
  { groupId, actorId }: GroupAction,
): Promise<Profile[]> {
  const rows = await database
    .selectFrom(database.dynamic.table(table).as('listed'))
    .innerJoin('users', 'users.id', 'listed.userId')
    .select(buildProfileJson('users', actorId).as('profile'))
    .where('listed.groupId', '=', groupId)
    .orderBy('listed.createdAt')
    .execute();
  return rows.map(({ profile }) => profile);
}

async function listInvitees(
  database: Database,
  { groupId, actorId }: GroupAction,
  isAdmin: boolean,
): Promise<Profile[]> {
  const rows = await database
    .selectFrom('groupInvitations')
    .innerJoin('users', 'users.id', 'inviteeId')
    .select(buildProfileJson('users', actorId).as('profile'))
    .where((where) => where.and({ groupId, status: 'pending' }))
    .$if(!isAdmin, (query) => query.where('inviterId', '=', actorId))
    .orderBy('groupInvitations.createdAt')
    .execute();
  return rows.map(({ profile }) => profile);
}

export async function loadGroupDetails(database: Database, action: GroupAction): Promise<GroupDetails> {
  const { groupId, actorId } = action;
  const role = await requireMemberRole(database, action);
  const isAdmin = role === 'admin';
  const { description, ownerId, type, code } = await database
    .selectFrom('groups')
    .leftJoin('groupInviteLinks', 'groupId', 'id')
    .select(['description', 'ownerId', 'type', 'code'])
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow(() => new ApiError(GROUP_ERRORS.groupNotFound));
  const members = await database
    .selectFrom('conversationMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select([buildProfileJson('users', actorId).as('profile'), 'role'])
    .where((where) => where.and({ conversationId: groupId, leftSeq: null }))
    .orderBy(sql`role = 'admin'`, 'desc')
    .orderBy('joinedSeq')
    .execute();
  return {
    description,
    ownerId,
    members,
    inviteCode: canInviteToGroup(type, role) ? code : null,
    invitees: await listInvitees(database, action, isAdmin),
    joinRequesters: isAdmin ? await listUserProfiles(database, 'groupJoinRequests', action) : [],
    bannedUsers: isAdmin ? await listUserProfiles(database, 'groupBans', action) : [],
  };
}

export async function listMessageReceipts(
  database: Database,
  action: GroupAction,
  messageId: string,
): Promise<MemberReceipt[]> {
  const { groupId, actorId } = action;
  await requireMemberRole(database, action);
  const { seq, senderId } = await database
    .selectFrom('entries')
    .select(['seq', 'senderId'])
    .where((where) => where.and({ id: messageId, conversationId: groupId }))
    .executeTakeFirstOrThrow(() => new ApiError(ENTRY_ERRORS.targetNotFound));
  if (senderId !== actorId) throw new ApiError(ERRORS.forbidden);

  const state = sql<MemberReceipt['state']>`
    case when read_seq >= ${seq} then 'read' when delivered_seq >= ${seq} then 'delivered' else 'sent' end`;
  return database
    .selectFrom('conversationMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select([buildProfileJson('users', actorId).as('profile'), state.as('state')])
    .where((where) => where.and({ conversationId: groupId, leftSeq: null }))
    .where('joinedSeq', '<', seq)
    .where('userId', '!=', actorId)
    .orderBy('displayName')
    .execute();
}
