import { isDeepStrictEqual } from 'node:util';
import type { BlobPointer } from '@protocol/blob-pointer';
import type { GroupSettings } from '@protocol/groups';
import { replaceBlobReferences } from '../blobs/references';
import type { ServerHooks } from '../context';
import { removeGroupMembers } from '../conversations/group-membership';
import { listMemberIds } from '../conversations/rosters';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';
import { appendNotice } from '../delivery/notices';
import { getGroupRoom } from '../infrastructure/realtime';
import { addToDirectory, removeFromDirectory } from './directory';
import { lockGroupAsAdmin, type GroupAction } from './group-access';
import { cancelHistoryRequests } from './history-requests';
import { closeInvitations } from './pending-admissions';
import { invalidateGroupQueries } from './query-invalidation';

export function replaceAvatarReference(
  database: Database,
  groupId: string,
  avatar: BlobPointer | null,
): Promise<void> {
  return replaceBlobReferences(database, { kind: 'groupAvatar', id: groupId }, avatar ? [avatar.blobId] : []);
}

/** Messages sent while history was off were promised to the members of that time only. */
async function restartHistory(
  transaction: Transaction,
  { groupId, actorId }: GroupAction,
  sharesHistory: boolean,
): Promise<void> {
  const { database } = transaction;
  const action = sharesHistory ? 'historyEnabled' : 'historyDisabled';
  await appendNotice(transaction, groupId, { type: 'group', action, actorId });
  await cancelHistoryRequests(database, { groupId });
  await database
    .updateTable('groupLogs')
    .set({
      historyAfterSeq: database.selectFrom('conversations').select('lastSeq').where('id', '=', groupId),
    })
    .where('groupId', '=', groupId)
    .execute();
}

export async function updateGroup(
  transaction: Transaction,
  { groupId, actorId, ...changes }: Partial<GroupSettings> & GroupAction,
): Promise<void> {
  const { database } = transaction;
  const { type } = await lockGroupAsAdmin(database, { groupId, actorId });
  const current = await database
    .selectFrom('groups')
    .select(['name', 'description', 'avatar', 'sharesHistory'])
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow();
  const updated = { ...current, ...changes };
  if (type !== 'public') updated.sharesHistory = false;
  if (isDeepStrictEqual(updated, current)) return;

  await database.updateTable('groups').set(updated).where('id', '=', groupId).execute();
  await replaceAvatarReference(database, groupId, updated.avatar);
  const wasListed = await removeFromDirectory(database, groupId);
  if (wasListed) await addToDirectory(database, [{ id: groupId, ...updated }]);

  transaction.afterCommit((realtime) => realtime.requestSync(getGroupRoom(groupId)));
  if (!isDeepStrictEqual({ ...updated, sharesHistory: current.sharesHistory }, current))
    await appendNotice(transaction, groupId, { type: 'group', action: 'edited', actorId });
  if (updated.sharesHistory !== current.sharesHistory)
    await restartHistory(transaction, { groupId, actorId }, updated.sharesHistory);
  invalidateGroupQueries(transaction, groupId);
}

/** The row stays, so that former members keep the group's name above what they have stored. */
export async function deleteGroup(
  transaction: Transaction,
  action: GroupAction,
  hooks: ServerHooks,
): Promise<void> {
  const { database, now } = transaction;
  const { groupId, actorId } = action;
  await lockGroupAsAdmin(database, action);
  // Hooks run first, while the group still has members to notify.
  for (const runHook of hooks.groupDeletion) await runHook(transaction, groupId);

  await removeGroupMembers(transaction, {
    groupId,
    userIds: await listMemberIds(database, groupId),
    notice: { type: 'group', action: 'deleted', actorId },
  });
  await database
    .updateTable('groups')
    .set({ deletedAt: now, description: '', avatar: null, sharesHistory: false })
    .where('id', '=', groupId)
    .execute();
  await removeFromDirectory(database, groupId);
  await closeInvitations(transaction, { groupId }, 'revoked');
  for (const table of ['groupInviteLinks', 'groupJoinRequests', 'groupBans', 'groupHistoryRequests'] as const)
    await database.deleteFrom(table).where('groupId', '=', groupId).execute();

  await replaceAvatarReference(database, groupId, null);
  await database
    .deleteFrom('blobReferences')
    .where('holderKind', '=', 'entry')
    .where(
      'holderId',
      'in',
      database.selectFrom('entries').select('id').where('conversationId', '=', groupId),
    )
    .execute();
}
