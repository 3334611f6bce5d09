import { deleteAlbumEndpoint, removeAlbumItemEndpoint } from '@protocol/albums';
import type { Attachment } from '@protocol/message-content';
import { navigateOnSuccess } from '@/components/layout/navigate-on-success';
import { navigateBack } from '@/components/layout/navigation';
import { confirmAction } from '@/components/popups/confirm-action';
import { addAlbumItem } from '@/lib/albums/album-actions';
import type { Album, AlbumAccess } from '@/lib/albums/album-cipher';
import { isVisualMedia } from '@/lib/attachments/attachment-kind';
import type { PickedFile } from '@/lib/media/picked-file';
import { albumUploadProgress$ } from '@/state/albums/album-uploads';
import { refreshAlbums } from '@/state/albums/albums';
import { createAttachment } from '@/state/attachments/create-attachment';
import { callEndpointOrToast, runWrite } from '@/state/queries/writes';
import { getClient } from '@/state/session/session-state';
import { showErrorToast, showToast } from '@/state/toast';

async function addPickedFile(album: AlbumAccess, file: PickedFile): Promise<void> {
  const attachment = await createAttachment(file);
  if (isVisualMedia(attachment)) return runWrite((client) => addAlbumItem(client, album, attachment));
  showToast(`${file.name} isn't a photo or video.`);
  await getClient().blobs.releaseBlobs([attachment.blob.blobId]);
}

/** Stops at the first failure, which is shown as a toast. */
export async function addPickedFiles(album: AlbumAccess, files: PickedFile[]): Promise<void> {
  for (const [index, file] of files.entries()) {
    albumUploadProgress$.assign({ [album.id]: index / files.length });
    try {
      await addPickedFile(album, file);
    } catch (error) {
      for (const remainingFile of files.slice(index + 1)) remainingFile.release();
      showErrorToast(error);
      break;
    }
  }
  await refreshAlbums();
  albumUploadProgress$.assign({ [album.id]: undefined });
}

export async function confirmAndRemoveAlbumItem(
  albumId: string,
  { kind, blob }: Attachment,
): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: `Remove this ${kind}?`,
    message: 'It leaves this album on all your devices. Copies in chats stay where they are.',
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  return isConfirmed && callEndpointOrToast(removeAlbumItemEndpoint, { albumId, blobId: blob.blobId });
}

export async function confirmAndDeleteAlbum(album: Album): Promise<void> {
  const isConfirmed = await confirmAction({
    title: album.isLocked ? 'Delete this album?' : `Delete ${album.name}?`,
    message:
      'The album and everything in it will be gone from all your devices. Copies in chats stay where they are.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const request = callEndpointOrToast(deleteAlbumEndpoint, { albumId: album.id });
  await navigateOnSuccess(request, () => navigateBack('/albums'));
}
