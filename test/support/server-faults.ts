import { sql } from 'kysely';
import type { TestServer } from './test-server';

/** Makes PostgreSQL reject new entries of one conversation. Resolves to the function that undoes it. */
export async function failEntryWrites(server: TestServer, conversationId: string) {
  const { database } = server.context;
  await sql`alter table entries add constraint injected_fault check (conversation_id <> ${sql.lit(conversationId)}) not valid`.execute(
    database,
  );
  return () => sql`alter table entries drop constraint injected_fault`.execute(database);
}

/** Rewrites the items waiting for a device, as a malicious or faulty server could. */
export async function rewriteMailbox(server: TestServer, deviceId: string, rewriteItem: (item) => object) {
  const { database } = server.context;
  for (const { id, item } of await database
    .selectFrom('mailbox')
    .selectAll()
    .where('deviceId', '=', deviceId)
    .execute()) {
    await database
      .updateTable('mailbox')
      .set({ item: rewriteItem(item) })
      .where('deviceId', '=', deviceId)
      .where('id', '=', id)
      .execute();
  }
}

/** Changes one character of the ciphertext field of a pairwise envelope. */
export function corruptEnvelope(item: { envelope: string }) {
  const fields = item.envelope.split('.');
  fields[4] = (fields[4].startsWith('A') ? 'B' : 'A') + fields[4].slice(1);
  return { ...item, envelope: fields.join('.') };
}
