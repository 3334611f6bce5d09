import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import type { SendEntryInput, SendReceipt } from '@protocol/entries';
import type { Caller } from '../auth/sessions';
import type { ServerContext } from '../context';
import { lockConversations } from '../conversations/locks';
import { isUniqueViolation } from '../database/errors';
import { createTransactionRunner, type Transaction } from '../database/transaction';
import { Batcher } from '../infrastructure/batcher';
import { commitSends } from './commit-sends';
import type { SendRequest } from './send-facts';
import { ConcurrentWriteError } from './write-entries';

const MAX_SENDS_PER_BATCH = 256;

/** Blob references and erasure must commit together with their entry. */
function needsTransaction({ header }: SendRequest): boolean {
  return header.blobIds.length > 0 || header.kind === 'delete';
}

/** Returns the function that queues a send for the next batch. */
export function createSendQueue({
  deliveryDatabase: database,
  clock,
  realtime,
}: ServerContext): (input: SendEntryInput, caller: Caller) => Promise<SendReceipt> {
  const runTransaction = createTransactionRunner(database, clock, realtime);

  /** Most batches take one read and one atomic write. One that loses a race is decided again under the locks. */
  async function processBatch(requests: SendRequest[]): Promise<(SendReceipt | Error)[]> {
    if (!requests.some(needsTransaction)) {
      const autocommit: Transaction = {
        database,
        now: new Date(clock.now()),
        afterCommit: (callback) => callback(realtime),
      };
      try {
        return await commitSends(autocommit, requests);
      } catch (error) {
        if (!(error instanceof ConcurrentWriteError) && !isUniqueViolation(error, 'entries_id_key'))
          throw error;
      }
    }
    return runTransaction(async (transaction) => {
      await lockConversations(
        transaction.database,
        requests.map(({ header }) => header.conversationId),
      );
      return commitSends(transaction, requests);
    });
  }

  // With two queues, this process works on one batch while PostgreSQL works on the other.
  // A conversation always uses the same queue, which keeps its announcements in order.
  const options = { maxBatchSize: MAX_SENDS_PER_BATCH, waitForItems: waitForNextTurn, processBatch };
  const [lowQueue, highQueue] = [new Batcher(options), new Batcher(options)];
  return ({ header, rosterVersion, ciphertext }, caller) =>
    (header.conversationId < '8' ? lowQueue : highQueue).submitItem({
      header,
      rosterVersion,
      ciphertext,
      caller,
    });
}
