import type { Conversation } from '@protocol/conversations';
import type { Message } from '../storage/stored-message';

export type DeliveryState = 'pending' | 'failed' | 'sent' | 'delivered' | 'read';

export function getDeliveryState(
  { sendState, seq }: Message,
  { othersDeliveredSeq, othersReadSeq }: Pick<Conversation, 'othersDeliveredSeq' | 'othersReadSeq'>,
): DeliveryState {
  if (seq === null) return sendState;
  if (seq <= othersReadSeq) return 'read';
  return seq <= othersDeliveredSeq ? 'delivered' : 'sent';
}

/** Messages up to this sequence number never count as unread. */
export function getUnreadBoundarySeq({ readSeq, joinedSeq }: Conversation): number {
  return Math.max(readSeq, joinedSeq);
}

export function getConversationTitle(conversation: Conversation): string {
  return conversation.kind === 'direct' ? conversation.peer.displayName : conversation.group.name;
}

export function isConversationMuted({ mutedUntil }: Conversation, now: number): boolean {
  return mutedUntil !== null && mutedUntil > now;
}
