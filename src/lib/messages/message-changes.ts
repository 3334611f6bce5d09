import type { ChangePayload } from '@protocol/message-content';
import type { Message } from '../storage/stored-message';

/** An edit, reaction or deletion, with its author and its position in the conversation. */
export interface MessageChange {
  senderId: string;
  seq: number;
  sentAt: number;
  payload: ChangePayload;
}

// Above every real sequence number, so that pending changes win.
const PENDING_CHANGE_SEQ_BASE = 2 ** 31;

export function toTombstone({
  id,
  conversationId,
  senderId,
  senderDeviceId,
  seq,
  sortKey,
  sentAt,
  sendState,
}: Message): Message {
  return {
    id,
    conversationId,
    senderId,
    senderDeviceId,
    seq,
    sortKey,
    sentAt,
    sendState,
    body: { type: 'deleted' },
  };
}

/** Each field keeps its highest-numbered change, so the result does not depend on arrival order or on repeats. */
export function applyChange(message: Message, { senderId, seq, sentAt, payload }: MessageChange): Message {
  if (payload.kind === 'delete') return toTombstone(message);
  if (message.body.type !== 'content') return message;

  if (payload.kind === 'reaction') {
    if (seq <= (message.reactions?.[senderId]?.seq ?? 0)) return message;
    return { ...message, reactions: { ...message.reactions, [senderId]: { emoji: payload.emoji, seq } } };
  }

  const content = { ...message.body.content };
  const edited: Message = { ...message, body: { type: 'content', content } };
  if (payload.text !== undefined && seq > (message.textEdit?.seq ?? 0)) {
    content.text = payload.text;
    edited.textEdit = { seq, editedAt: sentAt };
  }
  if (payload.linkPreview !== undefined && seq > (message.linkPreviewSeq ?? 0)) {
    content.linkPreview = payload.linkPreview ?? undefined;
    edited.linkPreviewSeq = seq;
  }
  return edited;
}

/** The message as its user sees it. Dropping a refused change from `pendingChanges` undoes it. */
export function applyPendingChanges(message: Message, ownUserId: string): Message {
  return (message.pendingChanges ?? []).reduce(
    (current, { payload, createdAt }, index) =>
      applyChange(current, {
        senderId: ownUserId,
        seq: PENDING_CHANGE_SEQ_BASE + index,
        sentAt: createdAt,
        payload,
      }),
    message,
  );
}

export function removePendingChange(message: Message, changeId: string): Message {
  const pendingChanges = message.pendingChanges?.filter(({ id }) => id !== changeId);
  return { ...message, pendingChanges: pendingChanges?.length ? pendingChanges : undefined };
}
