import type { Clock } from '@protocol/clock';
import type { Realtime } from '../infrastructure/realtime';
import { isDeadlock } from './errors';
import type { Database } from './schema';

export interface Transaction {
  database: Database;
  /** The server clock at the start of the transaction. */
  now: Date;
  /** Defers socket output until the data that it announces is durable. */
  afterCommit(callback: (realtime: Realtime) => void): void;
}

/** `body` runs a second time after a deadlock. */
export type RunTransaction = <Result>(body: (transaction: Transaction) => Promise<Result>) => Promise<Result>;

export function createTransactionRunner(
  database: Database,
  clock: Clock,
  realtime: Realtime,
): RunTransaction {
  const attemptTransaction: RunTransaction = async (body) => {
    const callbacks: ((realtime: Realtime) => void)[] = [];
    const result = await database.transaction().execute((connection) =>
      body({
        database: connection,
        now: new Date(clock.now()),
        afterCommit: (callback) => void callbacks.push(callback),
      }),
    );
    for (const callback of callbacks) callback(realtime);
    return result;
  };

  // Receipts are written in bulk without conversation locks, so no lock order rules out every deadlock.
  return (body) =>
    attemptTransaction(body).catch((error: unknown) => {
      if (!isDeadlock(error)) throw error;
      return attemptTransaction(body);
    });
}
