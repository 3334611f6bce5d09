import type { Conversation } from '@protocol/conversations';
import type { CommittedHeader, EntryHeader, NoticeEntry } from '@protocol/entries';
import type { EntryPayload } from '@protocol/message-content';
import type { ClientCore } from '../client/client-core';
import { getUnreadBoundarySeq } from '../conversations/conversation-status';
import { conversations } from '../conversations/stored-conversations';
import { uncheckedJoinSeqs } from '../groups/missed-deletions';
import { enqueuePendingChanges } from '../outbox/outbox-items';
import { defineCollection, getRecordKey } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';
import { getSortKeyOfSeq, type Message, type MessageBody } from '../storage/stored-message';
import { applyChange, removePendingChange, toTombstone, type MessageChange } from './message-changes';

// Turns committed entries, own and received, into stored messages. Every function is idempotent.

/** By message id: messages removed with "Delete for me", which must not return. */
export const hiddenMessages = defineCollection<true>('hiddenMessages');

/** By `getWaitingChangesId`: changes whose target has not arrived. */
export const waitingChanges = defineCollection<MessageChange[]>('waitingChanges');

/** By group id: the user's latest join notice that this device read from the log, and not from an archive. */
export const receivedJoinSeqs = defineCollection<number>('receivedJoinSeqs');

export function getWaitingChangesId(conversationId: string, targetId: string): string {
  return `${conversationId}/${targetId}`;
}

export async function prefetchEntryState(
  transaction: StoreTransaction,
  headers: EntryHeader[],
  otherRecordKeys: string[] = [],
): Promise<void> {
  const recordKeys = headers.flatMap(({ id, targetId, conversationId }) => [
    getRecordKey(hiddenMessages, targetId ?? id),
    getRecordKey(waitingChanges, getWaitingChangesId(conversationId, targetId ?? id)),
  ]);
  await transaction.prefetchRows(
    [...recordKeys, ...otherRecordKeys],
    headers.map(({ id, targetId }) => targetId ?? id),
  );
}

function isChangeAuthorized(
  conversation: Conversation,
  target: Message,
  { senderId, payload }: MessageChange,
): boolean {
  if (target.conversationId !== conversation.id || target.body.type === 'notice') return false;
  if (payload.kind === 'reaction' || senderId === target.senderId) return true;
  // The server holds the roles, and commits a deletion of someone else's message only from an admin.
  return payload.kind === 'delete' && conversation.kind === 'group';
}

/** Stores `message` with the changes that were waiting for it applied. */
export async function insertMessage(
  transaction: StoreTransaction,
  conversation: Conversation,
  message: Message,
): Promise<Message> {
  const waitingId = getWaitingChangesId(conversation.id, message.id);
  const changes = (await transaction.getRecord(waitingChanges, waitingId)) ?? [];
  const changed = changes
    .filter((change) => isChangeAuthorized(conversation, message, change))
    .reduce(applyChange, message);
  if (changes.length > 0 && changed.body.type !== 'awaitingKeys')
    transaction.deleteRecord(waitingChanges, waitingId);
  transaction.putMessage(changed);
  return changed;
}

/** Stores the message of a committed entry. It may replace only its own pending copy or its own placeholder. */
export async function applyMessageEntry(
  core: ClientCore,
  transaction: StoreTransaction,
  { id, conversationId, senderId, senderDeviceId, seq, sentAt }: CommittedHeader,
  body: MessageBody,
): Promise<void> {
  const conversation = await transaction.getRecord(conversations, conversationId);
  if (!conversation || (await transaction.getRecord(hiddenMessages, id))) return;
  const existing = await transaction.getMessage(id);
  if (existing) {
    const isSameEntry =
      existing.conversationId === conversationId && existing.senderDeviceId === senderDeviceId;
    if (!isSameEntry || (existing.seq !== null && existing.body.type !== 'awaitingKeys')) return;
  }
  if (seq <= conversation.clearedSeq) {
    if (existing) transaction.removeMessage(existing);
    return;
  }

  const message = await insertMessage(transaction, conversation, {
    id,
    conversationId,
    senderId,
    senderDeviceId,
    seq,
    sortKey: getSortKeyOfSeq(seq),
    sentAt,
    sendState: 'sent',
    body,
    pendingChanges: existing?.pendingChanges,
  });
  // The server can confirm a message that was given up, whose changes had left the outbox with it.
  if (existing?.sendState === 'failed') await enqueuePendingChanges(transaction, message);
  if (
    senderId !== core.userId &&
    message.body.type === 'content' &&
    seq > getUnreadBoundarySeq(conversation)
  ) {
    transaction.afterCommit(() => core.events.messageReceived.emitEvent(message));
  }
}

async function applyChangeEntry(
  transaction: StoreTransaction,
  header: CommittedHeader,
  change: MessageChange,
): Promise<void> {
  const { id, conversationId, targetId } = header;
  const conversation = await transaction.getRecord(conversations, conversationId);
  if (!conversation || !targetId || (await transaction.getRecord(hiddenMessages, targetId))) return;

  const target = await transaction.getMessage(targetId);
  if (target && !isChangeAuthorized(conversation, target, change)) return;
  const isDeletion = change.payload.kind === 'delete';
  const waitingId = getWaitingChangesId(conversationId, targetId);
  // A pending copy or a placeholder is still going to be replaced, which would discard the change.
  const isTargetFinal = target && target.seq !== null && (isDeletion || target.body.type !== 'awaitingKeys');

  if (isTargetFinal) {
    transaction.putMessage(applyChange(removePendingChange(target, id), change));
    if (isDeletion) transaction.deleteRecord(waitingChanges, waitingId);
  } else {
    // A deletion also discards the text of waiting edits.
    const earlierChanges = isDeletion ? [] : ((await transaction.getRecord(waitingChanges, waitingId)) ?? []);
    transaction.putRecord(waitingChanges, waitingId, [...earlierChanges, change]);
  }
}

/** `payload` is null when the plaintext is malformed. */
export async function applyEntry(
  core: ClientCore,
  transaction: StoreTransaction,
  header: CommittedHeader,
  payload: EntryPayload | null,
): Promise<void> {
  if (header.kind === 'message') {
    const body: MessageBody =
      payload?.kind === 'message' ? { type: 'content', content: payload.content } : { type: 'unreadable' };
    await applyMessageEntry(core, transaction, header, body);
  } else if (payload && payload.kind !== 'message' && payload.kind === header.kind) {
    await applyChangeEntry(transaction, header, {
      senderId: header.senderId,
      seq: header.seq,
      sentAt: header.sentAt,
      payload,
    });
  }
}

/** For an entry whose ciphertext the server erased before this device fetched it. */
export async function applyErasedEntry(
  core: ClientCore,
  transaction: StoreTransaction,
  header: CommittedHeader,
): Promise<void> {
  if (header.kind === 'message') await applyMessageEntry(core, transaction, header, { type: 'deleted' });
}

export async function applyNoticeEntry(
  transaction: StoreTransaction,
  { id, conversationId, seq, sentAt, notice }: NoticeEntry,
): Promise<void> {
  const conversation = await transaction.getRecord(conversations, conversationId);
  if (!conversation || seq <= conversation.clearedSeq || (await transaction.getMessage(id))) return;
  transaction.putMessage({
    id,
    conversationId,
    senderId: notice.actorId,
    senderDeviceId: null,
    seq,
    sortKey: getSortKeyOfSeq(seq),
    sentAt,
    sendState: 'sent',
    body: { type: 'notice', notice },
  });

  if (conversation.kind !== 'group' || notice.type !== 'group') return;
  if (notice.action === 'joined' && seq === conversation.joinedSeq + 1) {
    transaction.putRecord(receivedJoinSeqs, conversationId, seq);
    transaction.putRecord(uncheckedJoinSeqs, conversationId, seq);
  }
  if (notice.action === 'messagesRemoved' && notice.subjectId) {
    for (const message of await transaction.listMessagesOfSender(conversationId, notice.subjectId)) {
      if (message.body.type !== 'notice' && message.seq !== null && message.seq < seq)
        transaction.putMessage(toTombstone(message));
    }
  }
}
