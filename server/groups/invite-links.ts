import { randomBytes } from 'node:crypto';
import { ApiError, ERRORS } from '@protocol/errors';
import { INVITATION_ERRORS } from '@protocol/group-invitations';
import { GROUP_ERRORS } from '@protocol/groups';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';
import { announceActivity } from '../push/announce-activity';
import {
  findMemberRole,
  isUserBanned,
  listAdminIds,
  lockGroup,
  lockGroupAsAdmin,
  type GroupAction,
  type MemberAction,
} from './group-access';
import { admitMember } from './membership';
import { deleteJoinRequest } from './pending-admissions';
import { invalidateGroupQueries } from './query-invalidation';

const INVITE_CODE_BYTES = 12;

export async function saveNewInviteCode(database: Database, groupId: string): Promise<void> {
  const code = randomBytes(INVITE_CODE_BYTES).toString('hex');
  await database
    .insertInto('groupInviteLinks')
    .values({ groupId, code })
    .onConflict((conflict) => conflict.column('groupId').doUpdateSet({ code }))
    .execute();
}

export async function resetInviteLink(transaction: Transaction, action: GroupAction): Promise<void> {
  const group = await lockGroupAsAdmin(transaction.database, action);
  if (group.type === 'public') throw new ApiError(ERRORS.forbidden);
  await saveNewInviteCode(transaction.database, group.id);
  invalidateGroupQueries(transaction, group.id);
}

/** Returns the id of the group that `code` belongs to. */
export async function resolveInviteCode(database: Database, code: string): Promise<string> {
  const link = await database
    .selectFrom('groupInviteLinks')
    .select('groupId')
    .where('code', '=', code)
    .executeTakeFirst();
  if (!link) throw new ApiError(INVITATION_ERRORS.inviteLinkNotFound);
  return link.groupId;
}

export async function requestToJoin(
  transaction: Transaction,
  { code, actorId }: { code: string; actorId: string },
): Promise<void> {
  const { database, now } = transaction;
  const groupId = await resolveInviteCode(database, code);
  const { name: groupName } = await lockGroup(database, groupId);
  if (await findMemberRole(database, groupId, actorId)) return;
  if (await isUserBanned(database, groupId, actorId)) throw new ApiError(GROUP_ERRORS.bannedFromGroup);

  const { numInsertedOrUpdatedRows } = await database
    .insertInto('groupJoinRequests')
    .values({ groupId, userId: actorId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (numInsertedOrUpdatedRows === 0n) return;
  invalidateGroupQueries(transaction, groupId, [actorId]);
  await announceActivity(transaction, {
    actorId,
    recipientIds: await listAdminIds(database, groupId),
    subject: { kind: 'joinRequest', groupId, groupName },
  });
}

export async function approveJoinRequest(transaction: Transaction, action: MemberAction): Promise<void> {
  const { groupId, userId } = action;
  await lockGroupAsAdmin(transaction.database, action, userId);
  if (await findMemberRole(transaction.database, groupId, userId)) return;
  if (!(await deleteJoinRequest(transaction, groupId, userId)))
    throw new ApiError(INVITATION_ERRORS.joinRequestNotFound);
  await admitMember(transaction, groupId, userId);
}

export async function declineJoinRequest(transaction: Transaction, action: MemberAction): Promise<void> {
  await lockGroupAsAdmin(transaction.database, action);
  await deleteJoinRequest(transaction, action.groupId, action.userId);
}
