import { coalesceCalls } from '../async/coalesce-calls';
import type { LocalStore } from '../storage/local-store';
import type { StoreTransaction } from '../storage/store-transaction';

type Write = (transaction: StoreTransaction) => void;

/** Commits writes in order. Those made while a commit runs share the next, so thirty photos cost a few commits. */
export class WriteBatcher {
  private readonly pendingWrites: Write[] = [];
  private readonly commitPendingWrites = coalesceCalls(() => {
    const writes = this.pendingWrites.splice(0);
    return this.store.runTransaction((transaction) => writes.forEach((write) => write(transaction)));
  });

  constructor(private readonly store: LocalStore) {}

  commitWrite(write: Write): Promise<void> {
    this.pendingWrites.push(write);
    return this.commitPendingWrites();
  }
}
