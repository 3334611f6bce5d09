import { zodResolver } from '@hookform/resolvers/zod';
import { vaultNoteSchema } from '@protocol/vault';
import { useEffect, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native-unistyles';
import { z } from 'zod';
import { FormTextField } from '@/components/forms/FormTextField';
import { confirmDiscard, useUnloadConfirmation } from '@/components/forms/use-discard-confirmation';
import { Dialog } from '@/components/popups/Dialog';
import type { VaultNote } from '@/lib/vault/vault-items';
import { isAppFocused$ } from '@/state/app-focus';
import { popupsDismissing, showPopup } from '@/state/popups';
import { describeError } from '@/state/toast';
import { saveNote } from '@/state/vault/vault-actions';

const noteFormSchema = z.object({ text: vaultNoteSchema });

interface NoteDialogProps {
  title: string;
  note: VaultNote;
  onClose(): void;
}

function NoteDialog({ title, note, onClose }: NoteDialogProps): ReactNode {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { text: note.text },
  });
  const { isDirty, isSubmitting } = useFormState({ control });

  function submitForm(onSaved?: () => void): Promise<void> {
    return handleSubmit(({ text }) =>
      saveNote({ ...note, text }).then(onSaved, (error: unknown) =>
        setError('text', { message: describeError(error) }),
      ),
    )();
  }

  async function dismissDialog(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  // The vault may lock in the background, which closes this dialog, so the text is saved on the way there.
  useEffect(() => isAppFocused$.onChange(({ value: isFocused }) => !isFocused && isDirty && submitForm()));
  useEffect(() => popupsDismissing.addListener(() => isDirty && submitForm()));
  useUnloadConfirmation(isDirty);

  return (
    <Dialog
      title={title}
      confirmButton={{ label: 'Save', isBusy: isSubmitting, onPress: () => submitForm(onClose) }}
      onDismiss={dismissDialog}
    >
      <FormTextField
        control={control}
        name="text"
        label="Note"
        multiline
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        style={styles.input}
      />
    </Dialog>
  );
}

export async function editNote(note: VaultNote): Promise<void> {
  const title = note.text === '' ? 'New note' : 'Edit note';
  await showPopup(title, (close) => <NoteDialog title={title} note={note} onClose={() => close(null)} />);
}

const styles = StyleSheet.create({ input: { height: 180 } });
