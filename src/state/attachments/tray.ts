import { ApiError } from '@protocol/errors';
import { MEDIA_ERRORS } from '@protocol/media';
import type { Attachment, MessageContent } from '@protocol/message-content';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Client } from '@/lib/client/client';
import { generateId } from '@/lib/e2ee/sodium';
import type { PickedFile } from '@/lib/media/picked-file';
import type { PhotoQuality } from '@/lib/media/prepare-photo';
import { storeAttachment } from '@/lib/media/prepared-attachment';
import { sendMessage } from '@/lib/messages/message-actions';
import { retainTextUntilQueued } from '@/lib/messages/unqueued-texts';
import { getClient } from '../session/session-state';
import { showToast } from '../toast';
import { prepareFile } from './create-attachment';
import { reviewLocations, type AskAboutLocation } from './location-review';
import { writeTemporaryImage } from './temporary-copy';
import {
  appendTrayItems,
  getTrayItem,
  listUnsentTrayItems,
  removeTrayItem,
  updateTrayItem,
  type TrayItem,
} from './tray-store';

const taskQueues = new Map<string, LimitFunction>();

/** A conversation's tasks run one after another, so a send waits for preparation, and text never overtakes a photo. */
function enqueueTask<Result>(conversationId: string, task: () => Promise<Result>): Promise<Result> {
  const queue = taskQueues.get(conversationId) ?? pLimit(1);
  taskQueues.set(conversationId, queue);
  return queue(task);
}

async function prepareItem(itemId: string): Promise<void> {
  const item = getTrayItem(itemId);
  if (!item) return;
  try {
    const prepared = await prepareFile(item.file, item);
    const previewImage = prepared.thumbnail ?? (prepared.kind === 'photo' ? prepared : undefined);
    const preview = item.preview ?? (previewImage && (await writeTemporaryImage(previewImage.source)));
    if (item.removal.signal.aborted) await preview?.deleteFile();
    else updateTrayItem(itemId, { prepared, preview });
  } catch {
    if (item.removal.signal.aborted) return;
    removeTrayItem(itemId);
    showToast(`“${item.file.name}” couldn't be read, so it wasn't attached.`);
  }
}

/** The items show at once. Resolves when they are prepared. */
export function addToTray(
  conversationId: string,
  files: PickedFile[],
  mode: 'media' | 'file',
  askAboutLocation: AskAboutLocation,
): Promise<void> {
  const quality = listUnsentTrayItems(conversationId)[0]?.quality ?? 'standard';
  const items = files.map((file): TrayItem => ({
    id: generateId(),
    conversationId,
    file,
    mode,
    quality,
    description: '',
    removal: new AbortController(),
  }));
  appendTrayItems(items);
  return enqueueTask(conversationId, async () => {
    await reviewLocations(items, askAboutLocation);
    await Promise.all(items.map(({ id }) => prepareItem(id)));
  });
}

export function setTrayQuality(conversationId: string, quality: PhotoQuality): Promise<void> {
  const itemIds = listUnsentTrayItems(conversationId).map(({ id }) => id);
  for (const itemId of itemIds) updateTrayItem(itemId, { quality });
  return enqueueTask(conversationId, async () => {
    const photoIds = itemIds.filter((itemId) => getTrayItem(itemId)?.prepared?.kind === 'photo');
    await Promise.all(photoIds.map(prepareItem));
  });
}

/** Null when the item is removed before or during encryption. */
async function encryptItem({ blobs }: Client, itemId: string): Promise<Attachment | null> {
  const item = getTrayItem(itemId);
  if (!item?.prepared) return null;
  const { signal } = item.removal;
  const onProgress = (sendProgress: number): void => updateTrayItem(itemId, { sendProgress });
  try {
    const prepared = { ...item.prepared, description: item.description || undefined };
    return await storeAttachment(blobs, prepared, { signal, onProgress });
  } catch (error) {
    if (signal.aborted) return null;
    throw error;
  }
}

async function sendItems(
  client: Client,
  conversationId: string,
  itemIds: string[],
  content: MessageContent,
): Promise<string> {
  const attachmentsByItemId = new Map<string, Attachment | null>();
  for (const itemId of itemIds) attachmentsByItemId.set(itemId, await encryptItem(client, itemId));
  const attachments = itemIds.filter(getTrayItem).flatMap((itemId) => attachmentsByItemId.get(itemId) ?? []);
  if (attachments.length === 0) throw new ApiError(MEDIA_ERRORS.attachmentsRemoved);
  return sendMessage(client, conversationId, { ...content, attachments });
}

async function queueWithTray(
  client: Client,
  conversationId: string,
  content: MessageContent,
): Promise<string> {
  const itemIds = listUnsentTrayItems(conversationId).map(({ id }) => id);
  if (itemIds.length === 0)
    return enqueueTask(conversationId, () => sendMessage(client, conversationId, content));

  for (const itemId of itemIds) updateTrayItem(itemId, { sendProgress: 0 });
  try {
    const messageId = await enqueueTask(conversationId, () =>
      sendItems(client, conversationId, itemIds, content),
    );
    for (const itemId of itemIds) removeTrayItem(itemId);
    return messageId;
  } catch (error) {
    for (const itemId of itemIds) updateTrayItem(itemId, { sendProgress: undefined });
    throw error;
  }
}

/** Queues `content` with the tray's attachments, if any, and resolves to the message id. A failure keeps the tray. */
export function sendWithTray(conversationId: string, content: MessageContent): Promise<string> {
  const client = getClient();
  const hasAttachments = listUnsentTrayItems(conversationId).length > 0;
  return retainTextUntilQueued(client, { conversationId, text: content.text, hasAttachments }, () =>
    queueWithTray(client, conversationId, content),
  );
}
