import type { Backup } from '@protocol/backups';
import { confirmAction } from '@/components/popups/confirm-action';
import { coarseNow$ } from '@/state/connection';
import { signOut, signOutOffline } from '@/state/session/account-lifecycle';
import { formatBackupTimeInSentence } from '../backup/backup-labels';

function describeHistoryLoss(backup: Backup | null | undefined): string {
  if (backup === undefined)
    return 'Chats and albums will be lost unless they are in a backup or on another device.';
  if (backup === null)
    return 'You have no backup, so chats and albums will be lost unless they are on another device.';
  const backupTime = formatBackupTimeInSentence(backup.createdAt, coarseNow$.peek());
  return `Your last backup is from ${backupTime}. Newer messages will be lost unless they are on another device.`;
}

/** `backup` is null when the account has none, and undefined when that is not known. */
export async function confirmAndSignOut(backup: Backup | null | undefined): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Sign out?',
    message: `Everything on this device will be erased, including your vault and unsent messages, which exist nowhere else.\n\n${describeHistoryLoss(backup)}`,
    confirmLabel: 'Sign out',
    isDestructive: true,
  });
  if (!isConfirmed) return;

  try {
    await signOut();
  } catch {
    const isOfflineConfirmed = await confirmAction({
      title: "Can't reach the server",
      message:
        'You can still erase this device, but it stays on your account until you remove it from another one.',
      confirmLabel: 'Sign out anyway',
      isDestructive: true,
    });
    if (isOfflineConfirmed) await signOutOffline();
  }
}
