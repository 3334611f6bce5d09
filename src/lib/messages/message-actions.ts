import { CONVERSATION_ERRORS } from '@protocol/conversations';
import { ENTRY_ERRORS } from '@protocol/entries';
import { ApiError, ERRORS } from '@protocol/errors';
import {
  entryPayloadSchema,
  messageContentSchema,
  messageTextSchema,
  type ChangePayload,
  type MessageContent,
} from '@protocol/message-content';
import type { z } from 'zod';
import type { ClientCore } from '../client/client-core';
import { conversations } from '../conversations/stored-conversations';
import { generateId } from '../e2ee/sodium';
import { dequeueMessage, enqueueChange, enqueueMessage } from '../outbox/outbox-items';
import type { StoreTransaction } from '../storage/store-transaction';
import type { Message } from '../storage/stored-message';
import { hideMessages } from './hide-messages';

// What a user does to messages. Each action commits locally and returns; the outbox does the sending.

/** Refuses, before anything is stored, what a recipient would reject. */
function validateOutgoing<Schema extends z.ZodType>(
  schema: Schema,
  value: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new ApiError({
    ...ERRORS.invalidInput,
    message: result.error.issues[0]?.message ?? ERRORS.invalidInput.message,
  });
}

/** Throws an `ApiError` that names the limit when `text` exceeds it. */
export function validateMessageText(text: string): void {
  validateOutgoing(messageTextSchema, text);
}

/** The sort key of a message that is displayed before it is stored. */
const UNSAVED_SORT_KEY = Number.MAX_SAFE_INTEGER;

type UnsavedMessage = Message & { body: { type: 'content' } };

export function isMessageSaved({ sortKey }: Message): boolean {
  return sortKey !== UNSAVED_SORT_KEY;
}

function createUnsavedMessage(
  core: ClientCore,
  conversationId: string,
  content: MessageContent,
): UnsavedMessage {
  return {
    id: generateId(),
    conversationId,
    ...core.sender,
    seq: null,
    sortKey: UNSAVED_SORT_KEY,
    sentAt: core.serverTime.now(),
    sendState: 'pending',
    body: { type: 'content', content: validateOutgoing(messageContentSchema, content) },
  };
}

async function saveToOutbox(transaction: StoreTransaction, message: UnsavedMessage): Promise<string> {
  const conversation = await transaction.getRecord(conversations, message.conversationId);
  if (!conversation?.isMember) throw new ApiError(CONVERSATION_ERRORS.notMember);
  await enqueueMessage(transaction, message, message.body.content);
  return message.id;
}

/** Queues a message as part of a larger transaction, and returns its id. */
export async function queueMessage(
  core: ClientCore,
  transaction: StoreTransaction,
  conversationId: string,
  content: MessageContent,
): Promise<string> {
  return saveToOutbox(transaction, createUnsavedMessage(core, conversationId, content));
}

/** Resolves to the message's id once it is stored. An open chat displays it without waiting for that. */
export async function sendMessage(
  core: ClientCore,
  conversationId: string,
  content: MessageContent,
): Promise<string> {
  const message = createUnsavedMessage(core, conversationId, content);
  const saved = core.store.runTransaction((transaction) => saveToOutbox(transaction, message));
  core.events.messageSaving.emitEvent({ message, saved });
  return saved;
}

/** Queues a failed message again under the same id, so that it cannot arrive twice. */
export function retryMessage(core: ClientCore, messageId: string): Promise<void> {
  return core.store.runTransaction(async (transaction) => {
    const message = await transaction.getMessage(messageId);
    if (message?.sendState !== 'failed' || message.body.type !== 'content') return;
    await enqueueMessage(transaction, { ...message, sentAt: core.serverTime.now() }, message.body.content);
  });
}

/** An earlier attempt may have reached the server, so a deletion follows; it is refused harmlessly if none did. */
async function withdrawUnsentMessage(transaction: StoreTransaction, message: Message): Promise<void> {
  dequeueMessage(transaction, message);
  await enqueueChange(transaction, message, generateId(), { kind: 'delete' });
}

/** Removes messages from all of the user's devices. Those not yet sent are cancelled. */
export function deleteMessagesForMe(core: ClientCore, messageIds: string[]): Promise<void> {
  return core.store.runTransaction(async (transaction) => {
    await transaction.prefetchRows([], messageIds);
    for (const messageId of messageIds) {
      const message = await transaction.getMessage(messageId);
      if (message && message.sendState !== 'sent') await withdrawUnsentMessage(transaction, message);
    }
    await hideMessages(transaction, messageIds);
  });
}

async function queueChange(
  core: ClientCore,
  transaction: StoreTransaction,
  message: Message,
  payload: ChangePayload,
): Promise<void> {
  if (payload.kind === 'delete' && message.sendState !== 'sent') {
    await withdrawUnsentMessage(transaction, message);
    await hideMessages(transaction, [message.id]);
    return;
  }
  const change = { id: generateId(), payload, createdAt: core.serverTime.now() };
  transaction.putMessage({ ...message, pendingChanges: [...(message.pendingChanges ?? []), change] });
  // The changes of a failed message are queued when it is retried.
  if (message.sendState !== 'failed') await enqueueChange(transaction, message, change.id, payload);
}

/** Edits, reacts to or deletes a message for everyone. It shows at once, and is undone if the server refuses. */
export function changeMessage(core: ClientCore, messageId: string, payload: ChangePayload): Promise<void> {
  return core.store.runTransaction(async (transaction) => {
    validateOutgoing(entryPayloadSchema, payload);
    const message = await transaction.getMessage(messageId);
    if (!message || (message.body.type !== 'content' && payload.kind !== 'delete'))
      throw new ApiError(ENTRY_ERRORS.targetNotFound);
    await queueChange(core, transaction, message, payload);
  });
}

export function deleteMessagesForEveryone(core: ClientCore, messageIds: string[]): Promise<void> {
  return core.store.runTransaction(async (transaction) => {
    await transaction.prefetchRows([], messageIds);
    for (const messageId of messageIds) {
      const message = await transaction.getMessage(messageId);
      if (message) await queueChange(core, transaction, message, { kind: 'delete' });
    }
  });
}
