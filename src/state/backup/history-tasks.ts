import { observablePrimitive } from '@legendapp/state';
import { ApiError } from '@protocol/errors';
import pLimit from 'p-limit';
import { approveHistoryRequest } from '@/lib/backup/answer-history-request';
import type { ArchiveManifest, ProgressListener } from '@/lib/backup/archive-format';
import { createBackup, restoreBackup } from '@/lib/backup/backup-actions';
import type { HistoryRequest } from '@/lib/backup/history-requests';
import { importApprovedHistory } from '@/lib/backup/request-history';
import type { Client } from '@/lib/client/client';
import { getClient } from '../session/session-state';
import { describeError, showToast } from '../toast';

// Exports and imports of history run one at a time, and continue while the user is on other screens.

interface HistoryTask {
  progressLabel: string;
  successMessage: string;
  failureTitle: string;
  /** For a task that can start on a screen without `HistoryTaskBanner`. */
  showsFailureToast?: boolean;
  run(client: Client, onProgress: ProgressListener): Promise<void>;
}

type HistoryTaskStatus =
  | { state: 'running'; task: HistoryTask; fraction: number }
  | { state: 'failed'; task: HistoryTask; error: unknown };

export const historyTaskStatus$ = observablePrimitive<HistoryTaskStatus | null>(null);

const runSerially = pLimit(1);

export function runHistoryTask(task: HistoryTask): Promise<void> {
  const client = getClient();
  function setStatus(status: HistoryTaskStatus | null): void {
    if (!client.closeSignal.aborted) historyTaskStatus$.set(status);
  }

  return runSerially(async () => {
    setStatus({ state: 'running', task, fraction: 0 });
    try {
      await task.run(client, (fraction) => setStatus({ state: 'running', task, fraction }));
      setStatus(null);
      showToast(task.successMessage);
    } catch (error) {
      if (!(error instanceof ApiError)) client.reportError(error);
      setStatus({ state: 'failed', task, error });
      if (task.showsFailureToast && !client.closeSignal.aborted)
        showToast(`${task.failureTitle}. ${describeError(error)}`);
    }
  });
}

export function runBackupTask(passphrase: string, replacedArchiveId: string | null): Promise<void> {
  return runHistoryTask({
    progressLabel: 'Backing up',
    successMessage: 'Your chats are backed up',
    failureTitle: "The backup didn't finish",
    run: (client, onProgress) => createBackup(client, { passphrase, replacedArchiveId, onProgress }),
  });
}

export function runRestoreTask(manifest: ArchiveManifest): Promise<void> {
  return runHistoryTask({
    progressLabel: 'Restoring',
    successMessage: 'Your chats are restored',
    failureTitle: "The restore didn't finish",
    run: (client, onProgress) => restoreBackup(client, manifest, onProgress),
  });
}

export function runHistorySendTask(request: HistoryRequest): Promise<void> {
  return runHistoryTask({
    progressLabel: 'Sending history',
    successMessage: 'History sent',
    failureTitle: "Your history wasn't sent",
    showsFailureToast: true,
    run: (client, onProgress) => approveHistoryRequest(client, request, onProgress),
  });
}

export function runHistoryReceiveTask(): Promise<void> {
  return runHistoryTask({
    progressLabel: 'Getting history',
    successMessage: 'Your history is on this device',
    failureTitle: "Your history didn't arrive",
    run: importApprovedHistory,
  });
}
