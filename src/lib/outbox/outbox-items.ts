import type { EntryHeader } from '@protocol/entries';
import {
  listPayloadBlobIds,
  type ChangePayload,
  type EntryPayload,
  type MessageContent,
} from '@protocol/message-content';
import type { z } from 'zod';
import {
  buildControl,
  type ControlAddress,
  type ControlDefinition,
  type OutgoingControl,
} from '../delivery/controls';
import { defineCollection, SINGLETON_ID } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';
import { PENDING_SORT_KEY_BASE, type Message } from '../storage/stored-message';

export interface OutgoingEntry {
  header: EntryHeader;
  payload: EntryPayload;
}

type OutboxWork = ({ type: 'entry' } & OutgoingEntry) | ({ type: 'control' } & OutgoingControl);
export type OutboxItem = OutboxWork & { position: number };

/** By header id. The outbox follows changes to this collection, so writing a record is all that queueing takes. */
export const outboxItems = defineCollection<OutboxItem>('outboxItems');
const lastOutboxPositions = defineCollection<number>('lastOutboxPosition');

async function enqueueWork(transaction: StoreTransaction, work: OutboxWork): Promise<number> {
  const position = ((await transaction.getRecord(lastOutboxPositions, SINGLETON_ID)) ?? 0) + 1;
  transaction.putRecord(lastOutboxPositions, SINGLETON_ID, position);
  transaction.putRecord(outboxItems, work.header.id, { ...work, position });
  return position;
}

function enqueueEntry(
  transaction: StoreTransaction,
  address: Pick<EntryHeader, 'id' | 'conversationId' | 'targetId'>,
  payload: EntryPayload,
): Promise<number> {
  const header = { ...address, kind: payload.kind, blobIds: listPayloadBlobIds(payload) };
  return enqueueWork(transaction, { type: 'entry', header, payload });
}

export async function enqueueChange(
  transaction: StoreTransaction,
  target: Pick<Message, 'id' | 'conversationId'>,
  changeId: string,
  payload: ChangePayload,
): Promise<void> {
  await enqueueEntry(
    transaction,
    { id: changeId, conversationId: target.conversationId, targetId: target.id },
    payload,
  );
}

export async function enqueuePendingChanges(
  transaction: StoreTransaction,
  message: Pick<Message, 'id' | 'conversationId' | 'pendingChanges'>,
): Promise<void> {
  for (const change of message.pendingChanges ?? [])
    await enqueueChange(transaction, message, change.id, change.payload);
}

/** Stores the message as pending, and queues it followed by its pending changes. */
export async function enqueueMessage(
  transaction: StoreTransaction,
  message: Pick<
    Message,
    'id' | 'conversationId' | 'senderId' | 'senderDeviceId' | 'sentAt' | 'pendingChanges'
  >,
  content: MessageContent,
): Promise<void> {
  const { id, conversationId } = message;
  const position = await enqueueEntry(
    transaction,
    { id, conversationId, targetId: null },
    { kind: 'message', content },
  );
  transaction.putMessage({
    ...message,
    seq: null,
    sortKey: PENDING_SORT_KEY_BASE + position,
    sendState: 'pending',
    failure: undefined,
    body: { type: 'content', content },
  });
  await enqueuePendingChanges(transaction, message);
}

export function dequeueMessage(transaction: StoreTransaction, message: Message): void {
  for (const { id } of [message, ...(message.pendingChanges ?? [])])
    transaction.deleteRecord(outboxItems, id);
}

export async function enqueueControl<Schema extends z.ZodType>(
  transaction: StoreTransaction,
  definition: ControlDefinition<Schema>,
  data: z.input<Schema>,
  address: ControlAddress,
): Promise<void> {
  await enqueueWork(transaction, { type: 'control', ...buildControl(definition, data, address) });
}
