import pLimit, { type LimitFunction } from 'p-limit';

/**
 * Returns a function whose promise covers a run of `task` that starts after the call.
 * Calls that arrive while a run is waiting in `queue` share that run.
 */
export function coalesceCalls(
  task: () => Promise<void>,
  queue: LimitFunction = pLimit(1),
): () => Promise<void> {
  let waitingRun: Promise<void> | null = null;
  return () => {
    waitingRun ??= queue(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}
