export class AbortError extends Error {
  override name = 'AbortError';
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError('signal was aborted');
}
