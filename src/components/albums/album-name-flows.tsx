import { zodResolver } from '@hookform/resolvers/zod';
import { albumNameSchema } from '@protocol/albums';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { createAlbum, generateAlbumAccess, renameAlbum } from '@/lib/albums/album-actions';
import type { AlbumAccess } from '@/lib/albums/album-cipher';
import type { Client } from '@/lib/client/client';
import { runAlbumWrite } from '@/state/albums/albums';
import { showPopup, type ClosePopup } from '@/state/popups';
import { describeError } from '@/state/toast';
import { FormTextField } from '../forms/FormTextField';
import { Dialog } from '../popups/Dialog';

export interface NamedAlbum extends AlbumAccess {
  name: string;
}

interface AlbumNameOptions {
  title: string;
  confirmLabel: string;
  initialName: string;
  saveName(client: Client, name: string): Promise<void>;
}

const albumFormSchema = z.object({ name: albumNameSchema });

function AlbumNameDialog({
  title,
  confirmLabel,
  initialName,
  saveName,
  close,
}: AlbumNameOptions & { close: ClosePopup<string> }): ReactNode {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(albumFormSchema),
    defaultValues: { name: initialName },
  });
  const { isSubmitting } = useFormState({ control });
  const submitForm = handleSubmit(async ({ name }) => {
    try {
      await runAlbumWrite((client) => saveName(client, name));
      close(name);
    } catch (error) {
      setError('name', { message: describeError(error) });
    }
  });

  return (
    <Dialog
      title={title}
      confirmButton={{ label: confirmLabel, isBusy: isSubmitting, onPress: () => submitForm() }}
      onDismiss={() => close(null)}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Dialog>
  );
}

function promptAlbumName(options: AlbumNameOptions): Promise<string | null> {
  return showPopup<string>(options.title, (close) => <AlbumNameDialog {...options} close={close} />);
}

/** Resolves to null when the user cancels. */
export async function promptAndCreateAlbum(): Promise<NamedAlbum | null> {
  const album = generateAlbumAccess();
  const savedName = await promptAlbumName({
    title: 'New album',
    confirmLabel: 'Create',
    initialName: '',
    saveName: (client, name) => createAlbum(client, album, name),
  });
  return savedName === null ? null : { ...album, name: savedName };
}

export async function promptAndRenameAlbum(album: NamedAlbum): Promise<void> {
  await promptAlbumName({
    title: 'Rename album',
    confirmLabel: 'Save',
    initialName: album.name,
    saveName: (client, name) => renameAlbum(client, album, name),
  });
}
