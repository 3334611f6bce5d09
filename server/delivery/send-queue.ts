import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import type { SendEntryInput, SendReceipt } from '@protocol/entries';
import type { Caller } from '../auth/sessions';
import type { ServerContext } from '../context';
import { Batcher } from '../infrastructure/batcher';
import type { SendRequest } from './send-facts';
import { SendProcessor } from './send-processor';

const MAX_SENDS_PER_BATCH = 256;

function createBatcher(processor: SendProcessor): Batcher<SendRequest, SendReceipt> {
  let previousBatchSize = 0;
  return new Batcher<SendRequest, SendReceipt>({
    maxBatchSize: MAX_SENDS_PER_BATCH,
    // While sends arrive singly, waiting for more would only add latency.
    waitForItems: async () => (previousBatchSize > 1 ? waitForNextTurn() : undefined),
    processBatch(requests) {
      previousBatchSize = requests.length;
      return processor.processBatch(requests);
    },
  });
}

/** Returns the function that queues a send for the next batch. */
export function createSendQueue(
  context: ServerContext,
): (input: SendEntryInput, caller: Caller) => Promise<SendReceipt> {
  const processor = new SendProcessor(context);
  // With two queues, this process works on one batch while PostgreSQL works on the other.
  // A conversation always uses the same queue, which keeps its announcements in order.
  const [lowQueue, highQueue] = [createBatcher(processor), createBatcher(processor)];
  return ({ header, rosterVersion, ciphertext }, caller) =>
    (header.conversationId < '8' ? lowQueue : highQueue).submitItem({
      header,
      rosterVersion,
      ciphertext,
      caller,
    });
}
