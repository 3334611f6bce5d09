import { startPhotoAutoDownload } from '@/lib/attachments/auto-download';
import { combineCleanups, type StoreBinding } from '../session/store-binding';
import { bindTransfers } from './transfers';
import { bindDecryptedFiles } from './use-blob-uri';

export const bindBlobs: StoreBinding = (client) => {
  const unbind = combineCleanups(
    bindTransfers(client),
    bindDecryptedFiles(client),
    startPhotoAutoDownload(client),
  );
  client.runInBackground(client.blobs.downloads.resumeDownloads());
  return unbind;
};
