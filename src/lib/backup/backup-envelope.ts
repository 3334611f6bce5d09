import { BACKUP_ERRORS, normalizePassphrase, type Backup } from '@protocol/backups';
import { ApiError } from '@protocol/errors';
import { z } from 'zod';
import { CryptoError } from '../e2ee/crypto-error';
import {
  passwordWrappedKeySchema,
  unwrapKeyWithPassword,
  wrapKeyWithPassword,
} from '../e2ee/password-wrapped-key';
import { generateSymmetricKey } from '../e2ee/sodium';
import { Sealer } from '../storage/sealer';
import { ARCHIVE_VERSION, type ArchiveManifest } from './archive-format';

// The passphrase wraps a random key, which encrypts the manifest. A wrong passphrase fails the first
// step and a damaged manifest the second, so the two can be told apart.

const versionSchema = z.object({ version: z.int().positive() });
const envelopeSchema = versionSchema.extend({
  manifestKey: passwordWrappedKeySchema,
  sealedManifest: z.string(),
});

function encodeAssociatedData(version: number, archiveId: string): string {
  return `fernline-backup-${version}|${archiveId}`;
}

export async function sealBackupEnvelope(manifest: ArchiveManifest, passphrase: string): Promise<string> {
  const { version, archiveId } = manifest;
  const key = generateSymmetricKey();
  return JSON.stringify({
    version,
    manifestKey: await wrapKeyWithPassword(key, normalizePassphrase(passphrase)),
    sealedManifest: new Sealer(key).sealValue(encodeAssociatedData(version, archiveId), manifest),
  } satisfies z.infer<typeof envelopeSchema>);
}

export async function openBackupEnvelope(
  { archiveId, envelope }: Pick<Backup, 'archiveId' | 'envelope'>,
  passphrase: string,
): Promise<ArchiveManifest> {
  try {
    const fields: unknown = JSON.parse(envelope);
    if (versionSchema.parse(fields).version > ARCHIVE_VERSION)
      throw new ApiError(BACKUP_ERRORS.archiveTooNew);
    const { version, manifestKey, sealedManifest } = envelopeSchema.parse(fields);
    const key = await unwrapKeyWithPassword(manifestKey, normalizePassphrase(passphrase));
    if (key === null) throw new ApiError(BACKUP_ERRORS.wrongPassphrase);
    return new Sealer(key).unsealValue<ArchiveManifest>(
      encodeAssociatedData(version, archiveId),
      sealedManifest,
    );
  } catch (error) {
    const isMalformed =
      error instanceof SyntaxError || error instanceof z.ZodError || error instanceof CryptoError;
    throw isMalformed ? new ApiError(BACKUP_ERRORS.backupDamaged) : error;
  }
}
