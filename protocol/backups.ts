import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { defineEndpoint } from './contract';
import { defineErrors } from './errors';
import { DAY_MS, HOUR_MS, MIB } from './limits';
import { emptySchema, idSchema, timestampSchema } from './primitives';

// A history archive is a device's history as a series of blobs. A backup is an archive whose manifest is
// encrypted under a passphrase; a transfer is one whose manifest goes to an approved device.

export const BACKUP_LIMITS = {
  passphraseMinLength: 8,
  idsPerRequest: 10_000,
  historyRequestLifetimeMs: HOUR_MS,
  /** Applies to every archive except the account's backup. */
  archiveLifetimeMs: 7 * DAY_MS,
} as const;

export const BACKUP_ERRORS = defineErrors({
  backupNotFound: [404, 'This account has no backup.'],
  backupChanged: [409, 'The backup has changed since you started. Check it under Backup, then start again.'],
  wrongPassphrase: [422, 'Wrong passphrase. Check it and try again.'],
  backupDamaged: [422, "This backup is damaged and can't be restored. Nothing on this device has changed."],
  archiveTooNew: [
    422,
    'This history comes from a newer version of Fernline. Update the app, then try again.',
  ],
  historyRequestExpired: [410, 'This request has expired. Ask again from the new device.'],
  historyUnavailable: [410, 'This history is no longer available. Ask for it again.'],
  deviceNotLinked: [404, 'That device is no longer on your account.'],
});

/** Keyboards differ in how they compose accents, and some add a space after a word. */
export function normalizePassphrase(typedPassphrase: string): string {
  return typedPassphrase.normalize('NFKC').trim();
}

export const passphraseSchema = z
  .string()
  .overwrite(normalizePassphrase)
  .refine(
    (passphrase) => countGraphemes(passphrase) >= BACKUP_LIMITS.passphraseMinLength,
    `Passphrase needs at least ${BACKUP_LIMITS.passphraseMinLength} characters`,
  );

const idListSchema = z.array(idSchema).max(BACKUP_LIMITS.idsPerRequest);

/** Keeps the blobs on the server for the lifetime of the archive. The first call creates the archive. */
export const addArchiveBlobsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/history-archives/:archiveId/blobs',
  input: z.object({ archiveId: idSchema, blobIds: idListSchema }),
  output: z.object({ missingBlobIds: z.array(idSchema) }),
});

/** Does nothing when the archive is the account's backup. */
export const deleteArchiveEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/history-archives/:archiveId',
  input: z.object({ archiveId: idSchema }),
  output: emptySchema,
});

/** Returns the subset of `messageIds` that was deleted for everyone. */
export const lookUpTombstonesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/tombstones/lookup',
  input: z.object({ messageIds: idListSchema }),
  output: z.array(idSchema),
});

const backupSchema = z.object({
  archiveId: idSchema,
  /** ASCII JSON that only devices interpret: the header and the encrypted manifest. */
  envelope: z.string(),
  byteCount: z.int(),
  createdAt: timestampSchema,
});
export type Backup = z.infer<typeof backupSchema>;

export const getBackupEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/backup',
  input: emptySchema,
  output: z.object({ backup: backupSchema.nullable() }),
});

/** Makes a fully uploaded archive the account's backup, and deletes the previous one in the same transaction. */
export const commitBackupEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/backup',
  input: z.object({
    archiveId: idSchema,
    envelope: z
      .string()
      .max(3 * MIB, { abort: true })
      .regex(/^[ -~]+$/),
    partBlobIds: idListSchema.min(1),
    /** The backup that the user expects to replace. Any other current backup is a conflict. */
    replacedArchiveId: idSchema.nullable(),
  }),
  output: emptySchema,
});
