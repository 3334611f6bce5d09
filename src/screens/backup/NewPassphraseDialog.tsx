import { zodResolver } from '@hookform/resolvers/zod';
import { BACKUP_LIMITS, normalizePassphrase, passphraseSchema } from '@protocol/backups';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '@/components/forms/FormTextField';
import { Dialog } from '@/components/popups/Dialog';
import { showPopup, type ClosePopup } from '@/state/popups';

const TITLE = 'Protect your backup';

const passphraseFormSchema = z
  .object({ passphrase: passphraseSchema, repeatedPassphrase: z.string().overwrite(normalizePassphrase) })
  .refine(({ passphrase, repeatedPassphrase }) => passphrase === repeatedPassphrase, {
    path: ['repeatedPassphrase'],
    error: "The passphrases don't match",
  });

function NewPassphraseDialog({ close }: { close: ClosePopup<string> }): ReactNode {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(passphraseFormSchema),
    defaultValues: { passphrase: '', repeatedPassphrase: '' },
  });
  const submitForm = handleSubmit(({ passphrase }) => close(passphrase));

  return (
    <Dialog
      title={TITLE}
      message="You'll need this passphrase to restore. If you forget it, nobody can open the backup, not even us."
      confirmButton={{ label: 'Save', onPress: () => submitForm() }}
      onDismiss={() => close(null)}
    >
      <FormTextField
        control={control}
        name="passphrase"
        label="Passphrase"
        hint={`At least ${BACKUP_LIMITS.passphraseMinLength} characters. A few unrelated words work well.`}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('repeatedPassphrase')}
      />
      <FormTextField
        control={control}
        name="repeatedPassphrase"
        label="Repeat passphrase"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Dialog>
  );
}

/** Resolves to null when the user cancels. */
export function promptNewPassphrase(): Promise<string | null> {
  return showPopup<string>(TITLE, (close) => <NewPassphraseDialog close={close} />);
}
