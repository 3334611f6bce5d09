import { useValue } from '@legendapp/state/react';
import { BACKUP_ERRORS } from '@protocol/backups';
import { ApiError } from '@protocol/errors';
import type { ReactNode } from 'react';
import { Banner } from '@/components/layout/Banner';
import { ProgressRow } from '@/components/layout/ProgressRow';
import { historyTaskStatus$, runHistoryTask } from '@/state/backup/history-tasks';
import { describeError } from '@/state/toast';

/** The progress or failure of a backup, restore or transfer. Renders nothing when there is none. */
export function HistoryTaskBanner(): ReactNode {
  const status = useValue(historyTaskStatus$);
  if (!status) return null;
  const { task } = status;
  if (status.state === 'running')
    return <ProgressRow label={task.progressLabel} fraction={status.fraction} />;

  const isPermanent = status.error instanceof ApiError && status.error.code in BACKUP_ERRORS;
  return (
    <Banner
      role="alert"
      title={task.failureTitle}
      description={describeError(status.error)}
      action={isPermanent ? undefined : { label: 'Try again', onPress: () => runHistoryTask(task) }}
      onDismiss={() => historyTaskStatus$.set(null)}
    />
  );
}
