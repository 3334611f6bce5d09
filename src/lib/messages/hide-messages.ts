import { splitIntoChunks } from '@protocol/collections';
import { idSchema } from '@protocol/primitives';
import { z } from 'zod';
import { defineControl, type Controls } from '../delivery/controls';
import { enqueueControl } from '../outbox/outbox-items';
import type { StoreTransaction } from '../storage/store-transaction';
import { hiddenMessages } from './apply-entry';

const MAX_IDS_PER_CONTROL = 1000;

const hideMessagesControl = defineControl({
  type: 'hideMessages',
  scope: 'self',
  schema: z.object({ messageIds: z.array(idSchema).max(MAX_IDS_PER_CONTROL) }),
});

export async function hideLocalMessages(transaction: StoreTransaction, messageIds: string[]): Promise<void> {
  await transaction.prefetchRows([], messageIds);
  for (const messageId of messageIds) {
    transaction.putRecord(hiddenMessages, messageId, true);
    const message = await transaction.getMessage(messageId);
    if (message) transaction.removeMessage(message);
  }
}

/** Removes messages from this device now, and from the user's other devices through the outbox. */
export async function hideMessages(transaction: StoreTransaction, messageIds: string[]): Promise<void> {
  await hideLocalMessages(transaction, messageIds);
  for (const chunk of splitIntoChunks(messageIds, MAX_IDS_PER_CONTROL)) {
    await enqueueControl(transaction, hideMessagesControl, { messageIds: chunk }, {});
  }
}

export function registerHideMessagesHandler(controls: Controls): void {
  controls.addHandler(hideMessagesControl, (transaction, { messageIds }) =>
    hideLocalMessages(transaction, messageIds),
  );
}
