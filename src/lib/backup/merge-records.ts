import { splitIntoChunks } from '@protocol/collections';
import { mergeAlbumKeyring } from '../albums/album-keyring';
import { conversations } from '../conversations/stored-conversations';
import { pinNewDevices } from '../keys/pinned-devices';
import { getWaitingChangesId, hiddenMessages, insertMessage, waitingChanges } from '../messages/apply-entry';
import { hideLocalMessages } from '../messages/hide-messages';
import { applyChange, toTombstone, type MessageChange } from '../messages/message-changes';
import { getRecordKey } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';
import type { Message } from '../storage/stored-message';
import { listArchivedMessages, type ArchiveRecord } from './archive-format';

// Two records are prefetched per message. More than the store's record cache holds would be read one by one.
const MESSAGES_PER_PREFETCH = 500;

/** The edits and reactions that led to the message's state. */
function listAppliedChanges({
  body,
  senderId,
  sentAt,
  textEdit,
  linkPreviewSeq,
  reactions,
}: Message): MessageChange[] {
  if (body.type !== 'content') return [];
  const { text, linkPreview = null } = body.content;
  const changes = Object.entries(reactions ?? {}).map(([userId, { emoji, seq }]): MessageChange => ({
    senderId: userId,
    seq,
    sentAt,
    payload: { kind: 'reaction', emoji },
  }));
  if (textEdit)
    changes.push({ senderId, seq: textEdit.seq, sentAt: textEdit.editedAt, payload: { kind: 'edit', text } });
  if (linkPreviewSeq)
    changes.push({ senderId, seq: linkPreviewSeq, sentAt, payload: { kind: 'edit', linkPreview } });
  return changes;
}

/** A deletion wins, then the latest change of each field. Returns `stored` itself when `archived` adds nothing. */
function mergeMessageCopies(stored: Message, archived: Message): Message {
  if (stored.body.type === 'deleted' || stored.body.type === 'notice') return stored;
  if (archived.body.type === 'deleted' || stored.body.type !== 'content') return archived;
  return listAppliedChanges(archived).reduce(applyChange, stored);
}

async function mergeMessages(transaction: StoreTransaction, messages: Message[]): Promise<void> {
  const recordKeys = messages.flatMap(({ id, conversationId }) => [
    getRecordKey(conversations, conversationId),
    getRecordKey(hiddenMessages, id),
    getRecordKey(waitingChanges, getWaitingChangesId(conversationId, id)),
  ]);
  const messageIds = messages.map(({ id }) => id);
  await transaction.prefetchRows([...new Set(recordKeys)], messageIds);

  for (const archived of messages) {
    const conversation = await transaction.getRecord(conversations, archived.conversationId);
    if (!conversation || (archived.seq ?? 0) <= conversation.clearedSeq) continue;
    if (await transaction.getRecord(hiddenMessages, archived.id)) continue;
    const stored = await transaction.getMessage(archived.id);
    const merged = stored ? mergeMessageCopies(stored, archived) : archived;
    if (merged !== stored) await insertMessage(transaction, conversation, merged);
  }
}

/** Idempotent. `deletedMessageIds` are the messages that the server knows to be deleted for everyone. */
export async function mergeRecords(
  transaction: StoreTransaction,
  records: ArchiveRecord[],
  deletedMessageIds: Set<string>,
): Promise<void> {
  for (const record of records)
    if (record.type === 'albumKeyring') await mergeAlbumKeyring(transaction, record.keyring);

  const devices = records.flatMap((record) => (record.type === 'pinnedDevice' ? [record.device] : []));
  await pinNewDevices(transaction, devices);

  const hiddenIds = records.flatMap((record) => (record.type === 'hiddenMessage' ? [record.messageId] : []));
  await hideLocalMessages(transaction, hiddenIds);

  const messages = listArchivedMessages(records).map((message) =>
    deletedMessageIds.has(message.id) ? toTombstone(message) : message,
  );
  for (const batch of splitIntoChunks(messages, MESSAGES_PER_PREFETCH))
    await mergeMessages(transaction, batch);
}
