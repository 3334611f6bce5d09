import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 15;

export async function waitUntil(condition: () => unknown, description: string, timeoutMs = 40_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`timed out after ${timeoutMs} ms waiting for ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
