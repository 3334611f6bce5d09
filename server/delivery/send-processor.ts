import { ApiError } from '@protocol/errors';
import type { ServerContext } from '../context';
import { lockConversations } from '../conversations/locks';
import { isDeadlock, isUniqueViolation } from '../database/errors';
import { createTransactionRunner, type RunTransaction, type Transaction } from '../database/transaction';
import { commitSends, type SendResult } from './commit-sends';
import { loadSendFacts, type SendRequest } from './send-facts';
import { SendFastPath } from './send-fast-path';
import { ConcurrentWriteError } from './write-entries';

/** Blob references and erasure must commit together with their entry. */
function needsTransaction({ header }: SendRequest): boolean {
  return header.blobIds.length > 0 || header.kind === 'delete';
}

/** A write that lost a race, or repeated an entry id, has stored nothing and can be decided again. */
function ignoreWriteConflict(error: unknown): null {
  if (
    error instanceof ConcurrentWriteError ||
    isDeadlock(error) ||
    isUniqueViolation(error, 'entries_id_key')
  )
    return null;
  throw error;
}

/** Commits each batch with the fewest round trips that are safe for it. */
export class SendProcessor {
  private readonly fastPath: SendFastPath;
  private readonly runTransaction: RunTransaction;

  constructor(private readonly context: ServerContext) {
    this.fastPath = new SendFastPath(context);
    this.runTransaction = createTransactionRunner(context.deliveryDatabase, context.clock, context.realtime);
  }

  async processBatch(requests: SendRequest[]): Promise<(SendResult | Error)[]> {
    const receipts = await this.fastPath.commitMessages(requests).catch(ignoreWriteConflict);
    const otherRequests = requests.filter((request) => !receipts?.has(request));
    // A failure from here on must not reach the requests that are already committed.
    const otherResults: (SendResult | Error)[] = await this.commitWithFreshFacts(otherRequests).catch(
      (error: Error) => otherRequests.map(() => error),
    );
    return requests.flatMap((request) => receipts?.get(request) ?? otherResults.splice(0, 1));
  }

  private async commitWithFreshFacts(requests: SendRequest[]): Promise<SendResult[]> {
    if (requests.length === 0) return [];
    if (requests.some(needsTransaction)) return this.commitUnderLocks(requests);
    const results = await this.commitWithoutLocks(requests).catch(ignoreWriteConflict);
    return results ?? this.commitUnderLocks(requests);
  }

  /** One read, and one atomic write that checks the read. */
  private commitWithoutLocks(requests: SendRequest[]): Promise<SendResult[]> {
    const { deliveryDatabase: database, clock, realtime } = this.context;
    const autocommit: Transaction = {
      database,
      now: new Date(clock.now()),
      afterCommit: (callback) => callback(realtime),
    };
    return this.commitBatch(autocommit, requests);
  }

  private commitUnderLocks(requests: SendRequest[]): Promise<SendResult[]> {
    const conversationIds = requests.map(({ header }) => header.conversationId);
    return this.runTransaction(async (transaction) => {
      await lockConversations(transaction.database, conversationIds);
      return this.commitBatch(transaction, requests);
    });
  }

  private async commitBatch(transaction: Transaction, requests: SendRequest[]): Promise<SendResult[]> {
    const factsByIndex = await loadSendFacts(transaction.database, requests);
    const results = await commitSends(transaction, requests, factsByIndex);
    for (const [index, request] of requests.entries()) {
      const [facts, result] = [factsByIndex[index], results[index]];
      if (facts && result && !(result instanceof ApiError)) this.fastPath.cacheFacts(request, facts, result);
    }
    return results;
  }
}
