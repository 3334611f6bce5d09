import { zodResolver } from '@hookform/resolvers/zod';
import { useValue } from '@legendapp/state/react';
import { passphraseSchema } from '@protocol/backups';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '@/components/forms/FormTextField';
import { Dialog } from '@/components/popups/Dialog';
import type { ArchiveManifest } from '@/lib/backup/archive-format';
import { unlockBackup } from '@/lib/backup/backup-actions';
import { coarseNow$ } from '@/state/connection';
import { showPopup, type ClosePopup } from '@/state/popups';
import { getClient } from '@/state/session/session-state';
import { describeError } from '@/state/toast';
import { formatBackupTimeInSentence } from './backup-labels';

const TITLE = 'Restore your chats?';

const restoreFormSchema = z.object({ passphrase: passphraseSchema });

function RestoreDialog({
  backupTime,
  close,
}: {
  backupTime: number;
  close: ClosePopup<ArchiveManifest>;
}): ReactNode {
  const now = useValue(coarseNow$);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(restoreFormSchema),
    defaultValues: { passphrase: '' },
  });
  const { isSubmitting } = useFormState({ control });
  const submitForm = handleSubmit(async ({ passphrase }) => {
    try {
      close(await unlockBackup(getClient(), passphrase));
    } catch (error) {
      setError('passphrase', { message: describeError(error) }, { shouldFocus: true });
    }
  });

  return (
    <Dialog
      title={TITLE}
      message={`You have a backup from ${formatBackupTimeInSentence(backupTime, now)}. It adds to what's already on this device.`}
      confirmButton={{ label: 'Restore', isBusy: isSubmitting, onPress: () => submitForm() }}
      dismissLabel="Not now"
      onDismiss={() => close(null)}
    >
      <FormTextField
        control={control}
        name="passphrase"
        label="Passphrase"
        hint="The one you chose when you backed up."
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Dialog>
  );
}

/** Asks for the passphrase until it opens the backup. Resolves to null when the user declines. */
export function promptAndUnlockBackup(backupTime: number): Promise<ArchiveManifest | null> {
  return showPopup<ArchiveManifest>(TITLE, (close) => (
    <RestoreDialog backupTime={backupTime} close={close} />
  ));
}
