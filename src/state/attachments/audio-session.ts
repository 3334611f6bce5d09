import type { Unsubscribe } from '@/lib/async/event-channel';
import { claimPlayback } from '../blobs/exclusive-playback';
import { call$, isCallOpen } from '../calls/call-store';
import { combineCleanups } from '../session/store-binding';

/** Pauses other playback, and calls `onInterrupted` when a call or other playback starts. */
export function claimAudioSession(onInterrupted: () => void): Unsubscribe {
  return combineCleanups(
    claimPlayback(onInterrupted),
    call$.onChange(({ value: call }) => {
      if (isCallOpen(call)) onInterrupted();
    }),
  );
}
