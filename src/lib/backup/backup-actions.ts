import { BACKUP_ERRORS, commitBackupEndpoint, getBackupEndpoint, type Backup } from '@protocol/backups';
import { ApiError } from '@protocol/errors';
import type { Client } from '../client/client';
import { defineCollection } from '../storage/collection';
import type { ArchiveManifest, ProgressListener } from './archive-format';
import { openBackupEnvelope, sealBackupEnvelope } from './backup-envelope';
import { exportArchive } from './export-archive';
import { importArchive, isDamagedArchiveError } from './import-archive';

/** By archive id: the backups that this device made or fully restored. */
const mergedBackups = defineCollection<true>('mergedBackups');

interface BackupOptions {
  passphrase: string;
  /** The `archiveId` of the backup that the user expects to replace. */
  replacedArchiveId: string | null;
  onProgress?: ProgressListener;
}

function markBackupMerged({ store }: Client, archiveId: string): Promise<void> {
  return store.runTransaction((transaction) => transaction.putRecord(mergedBackups, archiveId, true));
}

/** False when replacing `backup` from this device could lose history. */
export async function isBackupMerged({ store }: Client, backup: Backup): Promise<boolean> {
  return (await store.getRecord(mergedBackups, backup.archiveId)) ?? false;
}

export async function fetchBackup({ rest }: Client): Promise<Backup | null> {
  return (await rest.callEndpoint(getBackupEndpoint, {})).backup;
}

export async function createBackup(
  client: Client,
  { passphrase, replacedArchiveId, onProgress }: BackupOptions,
): Promise<void> {
  const manifest = await exportArchive(client, onProgress);
  // Before the commit, whose response can be lost.
  await markBackupMerged(client, manifest.archiveId);
  await client.rest.callEndpoint(commitBackupEndpoint, {
    archiveId: manifest.archiveId,
    envelope: await sealBackupEnvelope(manifest, passphrase),
    partBlobIds: manifest.parts.map(({ blobId }) => blobId),
    replacedArchiveId,
  });
}

/** Checks the passphrase against the account's current backup, and returns the input of `restoreBackup`. */
export async function unlockBackup(client: Client, passphrase: string): Promise<ArchiveManifest> {
  const backup = await fetchBackup(client);
  if (!backup) throw new ApiError(BACKUP_ERRORS.backupNotFound);
  return openBackupEnvelope(backup, passphrase);
}

export async function restoreBackup(
  client: Client,
  manifest: ArchiveManifest,
  onProgress?: ProgressListener,
): Promise<void> {
  try {
    await importArchive(client, manifest, onProgress);
  } catch (error) {
    if (!isDamagedArchiveError(error)) throw error;
    const wasReplaced = (await fetchBackup(client))?.archiveId !== manifest.archiveId;
    throw new ApiError(wasReplaced ? BACKUP_ERRORS.backupChanged : BACKUP_ERRORS.backupDamaged);
  }
  await markBackupMerged(client, manifest.archiveId);
}
