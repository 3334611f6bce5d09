import type { ErrorBody } from '@protocol/errors';
import type { ChangePayload, MessageContent } from '@protocol/message-content';
import type { Notice } from '@protocol/notices';

/** Written by the device itself when it first sees a device of `actorId`. */
export interface DeviceNotice {
  type: 'deviceAdded';
  actorId: string;
}

export type MessageBody =
  | { type: 'content'; content: MessageContent }
  | { type: 'notice'; notice: Notice | DeviceNotice }
  | { type: 'deleted' }
  /** Could not be decrypted; the sender has been asked to repair it. */
  | { type: 'awaitingKeys' }
  /** Malformed, or from a newer version of the app. */
  | { type: 'unreadable' };

/** An own edit, reaction or deletion that the server has not accepted yet. */
export interface PendingChange {
  id: string;
  payload: ChangePayload;
  createdAt: number;
}

export interface Message {
  id: string;
  conversationId: string;
  senderId: string;
  /** Null for notices. */
  senderDeviceId: string | null;
  /** Null until the server accepts the message, and for device notices. */
  seq: number | null;
  sortKey: number;
  sentAt: number;
  sendState: 'pending' | 'failed' | 'sent';
  failure?: ErrorBody;
  body: MessageBody;
  /** The latest edit of the text. */
  textEdit?: { seq: number; editedAt: number };
  /** The sequence number of the latest edit of the link card. */
  linkPreviewSeq?: number;
  /** By user id. A null `emoji` is a withdrawn reaction. */
  reactions?: Record<string, { emoji: string | null; seq: number }>;
  pendingChanges?: PendingChange[];
}

// Between two sequence numbers there is room for failed messages and device notices.
const LOCAL_SLOTS_PER_SEQ = 2 ** 20;
/** Pending messages sort after everything else. */
export const PENDING_SORT_KEY_BASE = 2 ** 52;

export function getSortKeyOfSeq(seq: number): number {
  return seq * LOCAL_SLOTS_PER_SEQ;
}

export function getSeqOfSortKey(sortKey: number): number {
  return Math.floor(sortKey / LOCAL_SLOTS_PER_SEQ);
}

export function getMessageContent({ body }: Message): MessageContent | null {
  return body.type === 'content' ? body.content : null;
}
