import type { LinkPreview } from '@protocol/message-content';
import type { Client } from '../client/client';
import { changeMessage } from '../messages/message-actions';
import { loadMessages } from '../messages/message-queries';
import { getMessageContent, type Message } from '../storage/stored-message';
import { containsLink } from './find-links';
import type { LinkPreviewLoader } from './link-preview-loader';

/** Adds a late card, unless the message or its link has gone meanwhile. The message is not marked as edited. */
export async function attachLinkPreview(
  client: Client,
  messageId: string,
  linkPreview: LinkPreview,
): Promise<void> {
  const [message] = await loadMessages(client, [messageId]);
  const content = message && getMessageContent(message);
  if (content && containsLink(content.text, linkPreview.url))
    await changeMessage(client, messageId, { kind: 'edit', linkPreview });
}

/** Replaces the text. A card goes with its link, and a link that the edit adds gets a late card. */
export async function editMessageText(
  client: Client,
  loader: LinkPreviewLoader,
  message: Message,
  text: string,
): Promise<void> {
  const content = getMessageContent(message);
  const keepsCard = content?.linkPreview !== undefined && containsLink(text, content.linkPreview.url);
  const removesCard = content?.linkPreview !== undefined && !keepsCard;
  await changeMessage(client, message.id, {
    kind: 'edit',
    text,
    linkPreview: removesCard ? null : undefined,
  });

  const url = loader.findPreviewUrl(text);
  if (!content || content.attachments?.length || keepsCard || !url || containsLink(content.text, url)) return;
  client.runInBackground(
    loader.loadPreview(url, client.closeSignal).then(async (result) => {
      if (result.status === 'ready') await attachLinkPreview(client, message.id, result.preview);
    }),
  );
}
