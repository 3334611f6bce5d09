import { randomUUID } from 'node:crypto';
import { CONVERSATION_ERRORS } from '@protocol/conversations';
import { ApiError, ERRORS } from '@protocol/errors';
import { INVITATION_ERRORS, type Invitation } from '@protocol/group-invitations';
import { canInviteToGroup, GROUP_ERRORS } from '@protocol/groups';
import { LIMITS } from '@protocol/limits';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';
import { buildAcceptsContact, buildIsBlockedEitherWay, evaluatePredicate } from '../privacy/relationships';
import { announceActivity } from '../push/announce-activity';
import { buildIsActiveUser, buildProfileJson } from '../users/profiles';
import {
  findMemberRole,
  isUserBanned,
  lockGroup,
  requireMemberRole,
  type GroupAction,
  type MemberAction,
} from './group-access';
import { buildGroupSummaryJson } from './group-summaries';
import { admitMember } from './membership';
import { closeInvitations } from './pending-admissions';
import { invalidateGroupQueries } from './query-invalidation';

/** False for a `group_invitations` row whose inviter has since been blocked or suspended. */
const IS_INVITATION_VISIBLE = sql<boolean>`(
  select ${buildIsActiveUser('inviter')}
    and not ${buildIsBlockedEitherWay(sql.ref('inviter.id'), sql.ref('groupInvitations.inviteeId'))}
  from users inviter where inviter.id = group_invitations.inviter_id)`;

/** Returns false when a block or the invitee's message policy excludes the inviter. */
export async function sendInvitation(
  transaction: Transaction,
  { groupId, actorId, userId }: MemberAction,
  groupName: string,
): Promise<boolean> {
  const { database, now } = transaction;
  if (!(await evaluatePredicate(database, buildAcceptsContact(userId, actorId, 'message')))) return false;
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('groupInvitations')
    .values({
      id: randomUUID(),
      groupId,
      inviterId: actorId,
      inviteeId: userId,
      status: 'pending',
      createdAt: now,
    })
    // An invitee has one pending invitation per group, so a hidden one is replaced.
    .onConflict((conflict) =>
      conflict
        .columns(['groupId', 'inviteeId'])
        .where('status', '=', sql.lit('pending'))
        .doUpdateSet({ inviterId: actorId, createdAt: now })
        .where(({ not }) => not(IS_INVITATION_VISIBLE)),
    )
    .executeTakeFirst();
  if (numInsertedOrUpdatedRows === 1n) {
    invalidateGroupQueries(transaction, groupId, [userId]);
    await announceActivity(transaction, {
      actorId,
      recipientIds: [userId],
      subject: { kind: 'invitation', groupId, groupName },
    });
  }
  return true;
}

export async function inviteUser(transaction: Transaction, action: MemberAction): Promise<void> {
  const { database } = transaction;
  const { groupId, userId } = action;
  const group = await lockGroup(database, groupId);
  if (!canInviteToGroup(group.type, await requireMemberRole(database, action)))
    throw new ApiError(GROUP_ERRORS.adminOnly);
  if (await findMemberRole(database, groupId, userId)) return;
  if (group.memberCount >= LIMITS.groupMembers) throw new ApiError(CONVERSATION_ERRORS.groupFull);
  if (await isUserBanned(database, groupId, userId)) throw new ApiError(INVITATION_ERRORS.inviteeBanned);
  if (!(await sendInvitation(transaction, action, group.name))) throw new ApiError(ERRORS.messagesRefused);
}

export async function revokeInvitation(transaction: Transaction, action: MemberAction): Promise<void> {
  const { database } = transaction;
  const { groupId, actorId, userId } = action;
  await lockGroup(database, groupId);
  const role = await requireMemberRole(database, action);
  const invitation = await database
    .selectFrom('groupInvitations')
    .select('inviterId')
    .where((where) => where.and({ groupId, inviteeId: userId, status: 'pending' }))
    .executeTakeFirst();
  if (!invitation) return;
  if (role !== 'admin' && invitation.inviterId !== actorId) throw new ApiError(GROUP_ERRORS.adminOnly);
  await closeInvitations(transaction, { groupId, inviteeId: userId }, 'revoked');
}

export async function acceptInvitation(
  transaction: Transaction,
  { groupId, actorId }: GroupAction,
): Promise<void> {
  await lockGroup(transaction.database, groupId, actorId);
  if (await findMemberRole(transaction.database, groupId, actorId)) return;
  const acceptedCount = await closeInvitations(transaction, { groupId, inviteeId: actorId }, 'accepted');
  if (acceptedCount === 0) throw new ApiError(INVITATION_ERRORS.invitationNotFound);
  await admitMember(transaction, groupId, actorId);
}

export async function declineInvitation(
  transaction: Transaction,
  { groupId, actorId }: GroupAction,
): Promise<void> {
  await closeInvitations(transaction, { groupId, inviteeId: actorId }, 'declined');
}

export function listInvitations(database: Database, userId: string): Promise<Invitation[]> {
  return database
    .selectFrom('groupInvitations')
    .innerJoin('users', 'users.id', 'inviterId')
    .select([
      buildGroupSummaryJson(sql.ref('groupInvitations.groupId'), userId).as('group'),
      buildProfileJson('users', userId).as('inviter'),
    ])
    .where((where) => where.and({ inviteeId: userId, status: 'pending' }))
    .where(IS_INVITATION_VISIBLE)
    .orderBy('groupInvitations.createdAt', 'desc')
    .execute();
}
