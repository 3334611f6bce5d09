import type { Attachment, MessageContent } from '@protocol/message-content';
import { getDisplayKind, isVisualMedia } from '../attachments/attachment-kind';
import { getMessageContent, type Message } from '../storage/stored-message';
import { formatDuration } from '../text/quantity-labels';
import { truncateText } from '../text/truncate-text';

const MAX_SNIPPET_GRAPHEMES = 140;

export const PLACEHOLDER_TEXTS = {
  deleted: 'This message was deleted',
  awaitingKeys: 'Waiting for this message',
  unreadable: "This message can't be shown",
  blocked: 'Message from someone you blocked',
} as const;

const PLURAL_KIND_LABELS = { photo: 'photos', video: 'videos', file: 'files', voice: 'voice notes' };

function describeAttachment(attachment: Attachment): string {
  switch (getDisplayKind(attachment)) {
    case 'photo':
      return 'Photo';
    case 'video':
      return 'Video';
    case 'voice':
      return `Voice note, ${formatDuration(attachment.durationMs ?? 0)}`;
    case 'file':
      return attachment.fileName || 'File';
  }
}

function describeAttachments(attachments: Attachment[]): string {
  const [first] = attachments;
  if (!first) return '';
  if (attachments.length === 1) return describeAttachment(first);
  const isMixed = new Set(attachments.map(getDisplayKind)).size > 1;
  return `${attachments.length} ${isMixed ? 'attachments' : PLURAL_KIND_LABELS[getDisplayKind(first)]}`;
}

export function toSnippet(text: string): string {
  return truncateText(text.trim(), MAX_SNIPPET_GRAPHEMES).replace(/\s+/g, ' ');
}

/** The attachment that represents a message: the one at `attachmentIndex`, by default the first. */
export function getLeadAttachment(message: Message, attachmentIndex = 0): Attachment | undefined {
  return getMessageContent(message)?.attachments?.[attachmentIndex];
}

export function describeContent({ text, attachments = [] }: MessageContent): string {
  return toSnippet(text || describeAttachments(attachments));
}

/** One line of plain text for a chat row, a quote or a notification. */
export function describeMessage({ body }: Message): string {
  if (body.type === 'notice') return '';
  return body.type === 'content' ? describeContent(body.content) : PLACEHOLDER_TEXTS[body.type];
}

/** Like `describeMessage`, but names the item of a set that `attachmentIndex` selects. */
export function describeReplyTarget(message: Message, attachmentIndex: number | undefined): string {
  const attachments = getMessageContent(message)?.attachments ?? [];
  if (attachmentIndex === undefined || attachments.length < 2) return describeMessage(message);
  const attachment = attachments[attachmentIndex];
  if (!attachment) return describeMessage(message);
  const label = toSnippet(describeAttachment(attachment));
  return isVisualMedia(attachment) ? `${label} ${attachmentIndex + 1} of ${attachments.length}` : label;
}
