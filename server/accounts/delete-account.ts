import { sql } from 'kysely';
import { deleteBlobReferences } from '../blobs/references';
import type { ServerHooks } from '../context';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';
import { listLinkedDevices, revokeDevice } from '../devices/device-lifecycle';
import { lockUsers } from '../users/profiles';

/** Revoking a device also makes every direct peer sync, which is how they learn of the deletion. */
async function revokeAllSessions(transaction: Transaction, userId: string): Promise<void> {
  const { database, now } = transaction;
  for (const { id } of await listLinkedDevices(database, userId)) await revokeDevice(transaction, userId, id);
  // The rows stay: a device that is offline wipes itself when it next presents its revoked token.
  await database.updateTable('sessions').set({ revokedAt: now }).where('userId', '=', userId).execute();
  await database.updateTable('devices').set({ name: '' }).where('userId', '=', userId).execute();
}

async function deleteIdentities({ database, now }: Transaction, userId: string): Promise<void> {
  await sql`
    with deleted as (delete from identities where user_id = ${userId} returning user_id, revocation_token)
    insert into pending_revocations (user_id, revocation_token, created_at)
    select user_id, revocation_token, ${now} from deleted where revocation_token is not null`.execute(
    database,
  );
}

/** A direct conversation belongs to both people, so its entries go only with the second account. */
async function deleteOrphanedEntries(database: Database, userId: string): Promise<void> {
  await sql`
    with deleted as (
      delete from entries where conversation_id in (
        select conversations.id
        from conversation_members member
        join conversations on conversations.id = member.conversation_id
        join users peer on peer.id in (low_user_id, high_user_id) and peer.id <> member.user_id
        where member.user_id = ${userId} and peer.deleted_at is not null)
      returning id
    )
    delete from blob_references where holder_kind = 'entry' and holder_id in (select id from deleted)`.execute(
    database,
  );
}

/** The `users` row stays, without personal data, because other people's conversations refer to it. */
export async function deleteAccount(
  transaction: Transaction,
  hooks: ServerHooks,
  userId: string,
): Promise<void> {
  const { database, now } = transaction;
  await lockUsers(database, [userId]);
  await revokeAllSessions(transaction, userId);
  for (const runHook of hooks.accountDeletion) await runHook(transaction, userId);
  await deleteIdentities(transaction, userId);
  await deleteOrphanedEntries(database, userId);
  await deleteBlobReferences(database, 'userAvatar', [userId]);
  await database.deleteFrom('uploadUsage').where('userId', '=', userId).execute();
  await database
    .updateTable('users')
    .set({
      handle: null,
      displayName: null,
      avatar: null,
      isLastSeenVisible: false,
      isDiscoverableByEmail: false,
      deletedAt: now,
    })
    .where('id', '=', userId)
    .execute();
}
