import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { sendMessageRequest, setReactionRequest, type SendReceipt } from '@protocol/entries';
import { fetchLogRequest, fetchMailboxRequest } from '@protocol/streams';
import type { ServerContext } from '../context';
import { createTransactionRunner } from '../database/transaction';
import { Batcher } from '../infrastructure/batcher';
import { commitSends } from './commit-sends';
import { registerControls } from './controls';
import { readLogPage } from './group-log';
import { readMailboxPage } from './mailbox';
import type { SendRequest } from './send-facts';

const MAX_SENDS_PER_TRANSACTION = 256;

export function registerDelivery(context: ServerContext): void {
  const { sockets, deliveryDatabase: database, clock, realtime } = context;
  const runTransaction = createTransactionRunner(database, clock, realtime);
  const sendBatcher = new Batcher<SendRequest, SendReceipt>({
    maxBatchSize: MAX_SENDS_PER_TRANSACTION,
    waitForItems: waitForNextTurn,
    processBatch: (requests) => runTransaction((transaction) => commitSends(transaction, requests)),
  });
  for (const request of [sendMessageRequest, setReactionRequest]) {
    sockets.addHandler(request, (input, caller) => sendBatcher.submitItem({ ...input, caller }), 'send');
  }

  sockets.addHandler(fetchMailboxRequest, ({ afterRowId }, { deviceId }) =>
    readMailboxPage(database, deviceId, afterRowId),
  );
  sockets.addHandler(fetchLogRequest, ({ conversationId, afterSeq }, caller) =>
    readLogPage(database, caller, conversationId, afterSeq),
  );
  registerControls(context);
}
