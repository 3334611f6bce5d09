import { ApiError } from '@protocol/errors';
import { GROUP_ERRORS } from '@protocol/groups';
import type { GroupNotice } from '@protocol/notices';
import { addGroupMember, removeGroupMembers } from '../conversations/group-membership';
import type { Transaction } from '../database/transaction';
import { appendNotice } from '../delivery/notices';
import { getUserRoom } from '../infrastructure/realtime';
import { lockOwnAccount } from '../users/profiles';
import { refreshLiveliness } from './directory';
import {
  findMemberRole,
  isUserBanned,
  lockGroup,
  lockGroupAsAdmin,
  type GroupAction,
  type MemberAction,
} from './group-access';
import { cancelHistoryRequests, openHistoryRequests } from './history-requests';
import { closeInvitations, deleteJoinRequest } from './pending-admissions';
import { invalidateGroupQueries } from './query-invalidation';

/** The shared last step of joining, accepting and approving. The caller has locked the user and the group. */
export async function admitMember(transaction: Transaction, groupId: string, userId: string): Promise<void> {
  const { database } = transaction;
  if (await isUserBanned(database, groupId, userId)) throw new ApiError(GROUP_ERRORS.bannedFromGroup);
  const notice: GroupNotice = { type: 'group', action: 'joined', actorId: userId };
  await addGroupMember(transaction, { groupId, userId, role: 'member', notice });
  await refreshLiveliness(database, groupId);
  await openHistoryRequests(transaction, groupId, userId);
  await closeInvitations(transaction, { groupId, inviteeId: userId }, 'accepted');
  await deleteJoinRequest(transaction, groupId, userId);
  invalidateGroupQueries(transaction, groupId, [userId]);
}

/** The shared last step of leaving and removal. The caller has locked the user and the group. */
export async function endMembership(
  transaction: Transaction,
  { groupId, actorId, userId }: MemberAction,
): Promise<void> {
  const notice: GroupNotice =
    actorId === userId
      ? { type: 'group', action: 'left', actorId }
      : { type: 'group', action: 'removed', actorId, subjectId: userId };
  await removeGroupMembers(transaction, { groupId, userIds: [userId], notice });
  await cancelHistoryRequests(transaction.database, { groupId, userId });
  // Otherwise a former member could still admit someone.
  await closeInvitations(transaction, { groupId, inviterId: userId }, 'revoked');
  invalidateGroupQueries(transaction, groupId, [userId]);
}

export async function joinGroup(transaction: Transaction, { groupId, actorId }: GroupAction): Promise<void> {
  await lockOwnAccount(transaction.database, actorId);
  const group = await lockGroup(transaction.database, groupId);
  if (await findMemberRole(transaction.database, groupId, actorId)) return;
  if (group.type !== 'public') throw new ApiError(GROUP_ERRORS.inviteOnly);
  await admitMember(transaction, groupId, actorId);
}

export async function promoteMember(transaction: Transaction, action: MemberAction): Promise<void> {
  const { database } = transaction;
  const { groupId, actorId, userId } = action;
  await lockGroupAsAdmin(database, action);
  const role = await findMemberRole(database, groupId, userId);
  if (role === null) throw new ApiError(GROUP_ERRORS.memberNotFound);
  if (role === 'admin') return;

  await database
    .updateTable('conversationMembers')
    .set({ role: 'admin' })
    .where((where) => where.and({ conversationId: groupId, userId }))
    .execute();
  transaction.afterCommit((realtime) => realtime.requestSync(getUserRoom(userId)));
  await appendNotice(transaction, groupId, { type: 'group', action: 'promoted', actorId, subjectId: userId });
  invalidateGroupQueries(transaction, groupId);
}
