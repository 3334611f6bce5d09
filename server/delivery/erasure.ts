import { sql } from 'kysely';
import { deleteBlobReferences } from '../blobs/references';
import type { Database } from '../database/schema';

/** Erases the ciphertext and blob references of messages, with their edits and reactions. Headers stay as tombstones. */
export async function eraseMessages(
  database: Database,
  conversationId: string,
  messageIds: string[],
): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    update entries set is_deleted = true, envelope = null, blob_ids = '{}'
    where conversation_id = ${conversationId}
      and (id = any(${messageIds}) or (target_id = any(${messageIds}) and kind <> 'delete'))
    returning id`.execute(database);
  const erasedIds = rows.map(({ id }) => id);

  await deleteBlobReferences(database, 'entry', erasedIds);
  await sql`
    update mailbox set item = (item::jsonb || '{"envelope": null, "blobIds": []}')::json
    where item_id = any(${erasedIds}) and item ->> 'kind' <> 'control' and device_id in (
      select devices.id from conversations
      join devices on devices.user_id in (low_user_id, high_user_id)
      where conversations.id = ${conversationId})`.execute(database);
}
