import type { CallRecord } from '@protocol/calls';
import { formatDuration } from '../text/quantity-labels';

const DIRECTION_LABELS = { incoming: 'Incoming', outgoing: 'Outgoing' };

/** One line for the call history and for the chat. */
export function describeCall({
  direction,
  media,
  outcome,
  durationMs,
}: Pick<CallRecord, 'direction' | 'media' | 'outcome' | 'durationMs'>): string {
  const result = { ended: formatDuration(durationMs), missed: 'Missed', declined: 'Declined' }[outcome];
  return `${DIRECTION_LABELS[direction]} ${media} call · ${result}`;
}
