import type { Attachment, ImagePointer } from '@protocol/message-content';
import { findLinks } from '../links/find-links';
import { getMessageContent, type Message } from '../storage/stored-message';
import { getDisplayKind, isVisualMedia } from './attachment-kind';

export interface SharedItem {
  key: string;
  message: Message;
}

export interface SharedAttachment extends SharedItem {
  attachment: Attachment;
  /** Among all of the message's attachments. */
  attachmentIndex: number;
}

export interface SharedLink extends SharedItem {
  url: string;
  /** The link as the message shows it. */
  label: string;
  title?: string;
  image?: ImagePointer;
}

function listSharedAttachments(message: Message): SharedAttachment[] {
  return (getMessageContent(message)?.attachments ?? []).map((attachment, attachmentIndex) => ({
    key: `${message.id}/${attachmentIndex}`,
    message,
    attachment,
    attachmentIndex,
  }));
}

export function listSharedMedia(message: Message): SharedAttachment[] {
  return listSharedAttachments(message).filter(({ attachment }) => isVisualMedia(attachment));
}

export function listSharedFiles(message: Message): SharedAttachment[] {
  return listSharedAttachments(message).filter(({ attachment }) => getDisplayKind(attachment) === 'file');
}

/** An address that a message repeats is listed once. */
export function listSharedLinks(message: Message): SharedLink[] {
  const { text = '', linkPreview } = getMessageContent(message) ?? {};
  const labelsByUrl = new Map(findLinks(text).map(({ url, label }) => [url, label]));
  return [...labelsByUrl].map(([url, label]) => {
    const preview = linkPreview?.url === url ? linkPreview : undefined;
    return { key: `${message.id}/${url}`, message, url, label, title: preview?.title, image: preview?.image };
  });
}
