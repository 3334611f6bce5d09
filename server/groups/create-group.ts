import { ApiError, ERRORS } from '@protocol/errors';
import { GROUP_ERRORS, type NewGroup } from '@protocol/groups';
import { addGroupMember } from '../conversations/group-membership';
import type { Transaction } from '../database/transaction';
import { lockOwnAccount } from '../users/profiles';
import { addToDirectory } from './directory';
import { findMemberRole, lockGroupAsAdmin, type GroupAction } from './group-access';
import { replaceAvatarReference, updateGroup } from './group-lifecycle';
import { sendInvitation } from './invitations';
import { saveNewInviteCode } from './invite-links';

type GroupCreation = Omit<NewGroup, 'inviteeIds'> & GroupAction;

async function insertGroup(
  transaction: Transaction,
  { groupId, actorId, ...settings }: GroupCreation,
): Promise<void> {
  const { database, now } = transaction;
  const isPublic = settings.type === 'public';
  const group = {
    ...settings,
    id: groupId,
    ownerId: actorId,
    sharesHistory: isPublic && settings.sharesHistory,
  };
  await database
    .insertInto('groups')
    .values({ ...group, createdAt: now })
    .execute();
  await database.insertInto('groupLogs').values({ groupId }).execute();
  await replaceAvatarReference(database, groupId, settings.avatar);
  await addGroupMember(transaction, {
    groupId,
    userId: actorId,
    role: 'admin',
    notice: { type: 'group', action: 'created', actorId },
  });
  if (isPublic) await addToDirectory(database, [group]);
  else await saveNewInviteCode(database, groupId);
}

/** After a lost response, the user may have changed the form before submitting it again. */
async function repeatCreation(transaction: Transaction, { type, ...update }: GroupCreation): Promise<void> {
  const { database } = transaction;
  if ((await findMemberRole(database, update.groupId, update.actorId)) !== 'admin')
    throw new ApiError(ERRORS.forbidden);
  const group = await lockGroupAsAdmin(database, update);
  if (group.type !== type) throw new ApiError(GROUP_ERRORS.createdWithOtherType);
  await updateGroup(transaction, update);
}

/** Returns the ids of the invitees who do not accept invitations from the creator. */
export async function createGroup(
  transaction: Transaction,
  { inviteeIds, ...creation }: NewGroup & GroupAction,
): Promise<string[]> {
  const { database, now } = transaction;
  const { groupId, actorId, name } = creation;
  await lockOwnAccount(database, actorId);
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('conversations')
    .values({ id: groupId, kind: 'group', createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (numInsertedOrUpdatedRows === 0n) await repeatCreation(transaction, creation);
  else await insertGroup(transaction, creation);

  const refusedInviteeIds: string[] = [];
  for (const userId of inviteeIds) {
    if (await findMemberRole(database, groupId, userId)) continue;
    if (!(await sendInvitation(transaction, { groupId, actorId, userId }, name)))
      refusedInviteeIds.push(userId);
  }
  return refusedInviteeIds;
}
