import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@protocol/limits';
import { sql } from 'kysely';
import type { ServerContext } from '../context';

const NEVER_REFERENCED_LIFETIME_MS = DAY_MS;
const MAX_BLOBS_PER_RUN = 5000;

export function deleteUnreferencedBlobs({ runTransaction, services }: ServerContext): Promise<void> {
  return runTransaction(async ({ database, now }) => {
    const isUnreferenced = sql<boolean>`not exists (select from blob_references where blob_id = blobs.id)`;
    const candidates = await database
      .selectFrom('blobs')
      .select('id')
      .where(isUnreferenced)
      .where(
        sql<boolean>`(was_referenced or created_at < ${new Date(now.getTime() - NEVER_REFERENCED_LIFETIME_MS)})`,
      )
      .limit(MAX_BLOBS_PER_RUN)
      .forUpdate()
      .skipLocked()
      .execute();
    // Checked again with the rows locked: a reference may have committed since the first snapshot.
    const deleted = await database
      .deleteFrom('blobs')
      .where(sql<boolean>`id = any(${candidates.map(({ id }) => id)})`)
      .where(isUnreferenced)
      .returning('id')
      .execute();
    for (const { id } of deleted) {
      // tus keeps each upload's metadata beside it.
      for (const fileName of [id, `${id}.json`])
        await rm(join(services.blobDirectory, fileName), { force: true });
    }
  });
}
