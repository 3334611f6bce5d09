/** Android pauses timers in the background, which would suspend a transaction and every writer behind it. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve()));
}
