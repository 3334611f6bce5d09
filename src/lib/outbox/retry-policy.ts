import {
  ApiError,
  ERRORS,
  isTransientError,
  matchesError,
  rateLimitDetailsSchema,
  type ErrorBody,
} from '@protocol/errors';
import { LIMITS, SECOND_MS } from '@protocol/limits';
import type { OutboxItem } from './outbox-items';

const BASE_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
// These say nothing about the item, so it stays pending.
const CONNECTIVITY_ERRORS = [ERRORS.offline, ERRORS.unavailable, ERRORS.unauthorized];

export type RetryDecision =
  { action: 'retry'; delayMs: number; failedAttemptCount: number } | { action: 'fail'; error: ErrorBody };

/**
 * Only a server error, or a missed acknowledgement on a connection that still answers, spends an attempt.
 * `failedAttemptCount` counts the attempts spent before this error.
 */
export function decideRetry(
  error: unknown,
  itemType: OutboxItem['type'],
  failedAttemptCount: number,
): RetryDecision {
  if (matchesError(error, ERRORS.rateLimited)) {
    const delayMs = rateLimitDetailsSchema.safeParse(error.details).data?.retryAfterMs ?? MAX_RETRY_DELAY_MS;
    return { action: 'retry', delayMs, failedAttemptCount };
  }
  if (CONNECTIVITY_ERRORS.some((expected) => matchesError(error, expected))) {
    return { action: 'retry', delayMs: BASE_RETRY_DELAY_MS, failedAttemptCount };
  }

  const body = error instanceof ApiError ? error.toBody() : ERRORS.internal;
  const isRefusal = error instanceof ApiError && !isTransientError(error);
  // A control has no retry button, so it keeps trying.
  const hasNoAttemptLeft = itemType === 'entry' && failedAttemptCount + 1 >= LIMITS.sendAttempts;
  if (isRefusal || hasNoAttemptLeft) return { action: 'fail', error: { ...body, details: undefined } };

  const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** failedAttemptCount, MAX_RETRY_DELAY_MS);
  return { action: 'retry', delayMs, failedAttemptCount: failedAttemptCount + 1 };
}
