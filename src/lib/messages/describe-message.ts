import type { Attachment } from '@protocol/message-content';
import { getDisplayKind } from '../attachments/attachment-kind';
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

/** One line of plain text for a chat row, a quote or a notification. `attachmentIndex` names one item of a set. */
export function describeMessage({ body }: Message, { attachmentIndex = -1 } = {}): string {
  if (body.type === 'notice') return '';
  if (body.type !== 'content') return PLACEHOLDER_TEXTS[body.type];

  const { text, attachments = [] } = body.content;
  const namedAttachment = attachments.length > 1 ? attachments[attachmentIndex] : undefined;
  const description = namedAttachment
    ? `${describeAttachment(namedAttachment)} ${attachmentIndex + 1} of ${attachments.length}`
    : text || describeAttachments(attachments);
  return toSnippet(description);
}
