import type { Backup } from '@protocol/backups';
import { confirmAction } from '@/components/popups/confirm-action';
import { isBackupMerged } from '@/lib/backup/backup-actions';
import { dismissHistoryOffer } from '@/state/backup/history-offer';
import { runBackupTask, runRestoreTask } from '@/state/backup/history-tasks';
import { coarseNow$ } from '@/state/connection';
import { getClient } from '@/state/session/session-state';
import { formatBackupTimeInSentence } from './backup-labels';
import { promptNewPassphrase } from './NewPassphraseDialog';
import { promptAndUnlockBackup } from './RestoreDialog';

async function confirmReplacement(backup: Backup): Promise<boolean> {
  if (await isBackupMerged(getClient(), backup)) return true;
  const backupTime = formatBackupTimeInSentence(backup.createdAt, coarseNow$.peek());
  return confirmAction({
    title: 'Replace your backup?',
    message: `The backup from ${backupTime} hasn't been restored on this device. Messages and album keys that are only in it will be lost.`,
    confirmLabel: 'Replace',
    isDestructive: true,
  });
}

export async function promptAndBackUp(currentBackup: Backup | null): Promise<void> {
  if (currentBackup && !(await confirmReplacement(currentBackup))) return;
  const passphrase = await promptNewPassphrase();
  if (passphrase !== null) await runBackupTask(passphrase, currentBackup?.archiveId ?? null);
}

export async function promptAndRestore(backupTime: number): Promise<void> {
  const manifest = await promptAndUnlockBackup(backupTime);
  if (manifest) await runRestoreTask(manifest);
  else dismissHistoryOffer('offersRestore');
}
