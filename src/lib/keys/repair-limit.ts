import { DAY_MS, MINUTE_MS } from '@protocol/limits';
import { defineCollection } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';

const MAX_ATTEMPTS = 8;
const BACKOFF_FACTOR = 4;
const REPAIR_TIMEOUT_MS = 30 * DAY_MS;

const repairAttempts = defineCollection<{ count: number; lastAttemptAt: number }>('repairAttempts');

export function hasRepairTimedOut(failedAt: number, now: number): boolean {
  return now - failedAt >= REPAIR_TIMEOUT_MS;
}

/**
 * Returns whether the repair step `attemptId` may run now, and counts it if so. Requests back off
 * exponentially; responses share their cap, so a peer cannot make this device resend without end.
 */
export async function takeRepairAttempt(
  transaction: StoreTransaction,
  role: 'request' | 'response',
  attemptId: string,
  now: number,
): Promise<boolean> {
  const recordId = `${role}/${attemptId}`;
  const previous = await transaction.getRecord(repairAttempts, recordId);
  if (previous) {
    const minIntervalMs = role === 'request' ? MINUTE_MS * BACKOFF_FACTOR ** (previous.count - 1) : 0;
    if (previous.count >= MAX_ATTEMPTS || now - previous.lastAttemptAt < minIntervalMs) return false;
  }
  transaction.putRecord(repairAttempts, recordId, { count: (previous?.count ?? 0) + 1, lastAttemptAt: now });
  return true;
}
