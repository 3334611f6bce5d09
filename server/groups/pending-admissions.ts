import type { Transaction } from '../database/transaction';
import { invalidateGroupQueries } from './query-invalidation';
import type { InvitationStatus } from './tables';

/** Gives `status` to the pending invitations that match `filter`. Returns their number. */
export async function closeInvitations(
  transaction: Transaction,
  filter: { groupId: string; inviterId?: string; inviteeId?: string },
  status: Exclude<InvitationStatus, 'pending'>,
): Promise<number> {
  const invitations = await transaction.database
    .updateTable('groupInvitations')
    .set({ status })
    .where((where) => where.and({ ...filter, status: 'pending' }))
    .returning('inviteeId')
    .execute();
  if (invitations.length > 0) {
    invalidateGroupQueries(
      transaction,
      filter.groupId,
      invitations.map(({ inviteeId }) => inviteeId),
    );
  }
  return invitations.length;
}

/** Returns whether the user had asked to join. */
export async function deleteJoinRequest(
  transaction: Transaction,
  groupId: string,
  userId: string,
): Promise<boolean> {
  const { numDeletedRows } = await transaction.database
    .deleteFrom('groupJoinRequests')
    .where((where) => where.and({ groupId, userId }))
    .executeTakeFirst();
  if (numDeletedRows === 0n) return false;
  invalidateGroupQueries(transaction, groupId, [userId]);
  return true;
}
