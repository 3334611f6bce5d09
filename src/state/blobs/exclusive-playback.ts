import type { Unsubscribe } from '@/lib/async/event-channel';

let pauseCurrentPlayer: (() => void) | null = null;

/** Call when a video or voice note starts. It pauses the previous one, and `pause` runs when the next starts. */
export function claimPlayback(pause: () => void): Unsubscribe {
  if (pauseCurrentPlayer !== pause) pauseCurrentPlayer?.();
  pauseCurrentPlayer = pause;
  return () => {
    if (pauseCurrentPlayer === pause) pauseCurrentPlayer = null;
  };
}
