import type { Clock } from '@protocol/clock';

/** Resolves early when `signal` aborts. */
export function waitForDelay(clock: Clock, delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimer = clock.setTimer(delayMs, finishWaiting);
    signal.addEventListener('abort', finishWaiting);
    if (signal.aborted) finishWaiting();

    function finishWaiting(): void {
      cancelTimer();
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}
