import type { BlobPointer } from '@protocol/blob-pointer';
import { BLOB_LIMITS } from '@protocol/blobs';
import type { Unsubscribe } from '../async/event-channel';
import type { Client } from '../client/client';
import { conversations } from '../conversations/stored-conversations';
import { getMessageContent, type Message } from '../storage/stored-message';
import { getDisplayKind, getPreviewImage } from './attachment-kind';

export function canAutoDownload({ size }: BlobPointer): boolean {
  return size <= BLOB_LIMITS.autoDownloadBytes;
}

async function downloadPhotos(client: Client, message: Message): Promise<void> {
  const attachments = getMessageContent(message)?.attachments;
  if (!attachments) return;
  const conversation = await client.store.getRecord(conversations, message.conversationId);
  // Anyone can post in a public group, so its photos download only once they are on screen.
  if (conversation?.kind === 'group' && conversation.group.type === 'public') return;

  const images = [
    ...attachments.map(getPreviewImage),
    ...attachments.filter((attachment) => getDisplayKind(attachment) === 'photo'),
  ];
  for (const image of images) {
    if (image && canAutoDownload(image.blob)) client.blobs.downloads.startDownload(image.blob);
  }
}

/** Downloads the photos and video posters of messages as they arrive, so that they open offline. */
export function startPhotoAutoDownload(client: Client): Unsubscribe {
  return client.events.messageReceived.addListener((message) =>
    client.runInBackground(downloadPhotos(client, message)),
  );
}
