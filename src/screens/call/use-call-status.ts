import { SECOND_MS } from '@protocol/limits';
import { useEffect, useState } from 'react';
import type { CallEndReason, CallState } from '@/lib/calls/call-state';
import { formatDuration } from '@/lib/text/quantity-labels';
import { getClient } from '@/state/session/session-state';

// Shorter than the displayed unit, so that timer drift never skips a second.
const TICK_INTERVAL_MS = SECOND_MS / 4;

export const CONNECTION_LABELS = {
  starting: 'Calling…',
  ringing: 'Ringing…',
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
  failed: "Couldn't connect",
};

const END_LABELS: Record<CallEndReason, string> = {
  ended: 'Call ended',
  dismissed: 'Call ended',
  missed: 'No answer',
  declined: 'Call declined',
  failed: CONNECTION_LABELS.failed,
};

function getElapsedSeconds(startTime: number | null): number {
  return startTime === null
    ? 0
    : Math.max(0, Math.floor((getClient().serverTime.now() - startTime) / SECOND_MS));
}

/** The call's phase in words, or its running time once it is active. */
export function useCallStatus({ phase, media, endReason, answeredAt }: CallState): string {
  const [elapsedSeconds, setElapsedSeconds] = useState(() => getElapsedSeconds(answeredAt));
  useEffect(() => {
    const timer = setInterval(() => setElapsedSeconds(getElapsedSeconds(answeredAt)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [answeredAt]);

  if (phase === 'incoming') return `Incoming ${media} call`;
  if (phase === 'active') return formatDuration(elapsedSeconds * SECOND_MS);
  return phase === 'ended' ? END_LABELS[endReason ?? 'ended'] : CONNECTION_LABELS[phase];
}
