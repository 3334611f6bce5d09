import type { ErrorBody } from '@protocol/errors';
import type { ClientCore } from '../client/client-core';
import { conversations } from '../conversations/stored-conversations';
import { removePendingChange } from '../messages/message-changes';
import type { StoreTransaction } from '../storage/store-transaction';
import { getSortKeyOfSeq } from '../storage/stored-message';
import { dequeueMessage, outboxItems, type OutboxItem } from './outbox-items';

/** Takes a given-up item out of its queue: a message becomes failed, and a change is undone. */
export async function recordSendFailure(
  core: ClientCore,
  transaction: StoreTransaction,
  { type, header }: OutboxItem,
  error: ErrorBody,
): Promise<void> {
  transaction.deleteRecord(outboxItems, header.id);
  if (type === 'control') return;
  const message = await transaction.getMessage(header.targetId ?? header.id);
  if (!message) return;

  if (header.kind === 'message') {
    // The group's log may have confirmed it even though no acknowledgement arrived.
    if (message.sendState !== 'pending') return;
    const conversation = await transaction.getRecord(conversations, header.conversationId);
    const lastSortKey =
      (await transaction.getLastSortKey(header.conversationId)) ??
      getSortKeyOfSeq(conversation?.lastSeq ?? 0);
    dequeueMessage(transaction, message);
    transaction.putMessage({ ...message, sendState: 'failed', failure: error, sortKey: lastSortKey + 1 });
  } else {
    transaction.putMessage(removePendingChange(message, header.id));
  }
  transaction.afterCommit(() => core.events.sendFailed.emitEvent({ header, message, error }));
}
