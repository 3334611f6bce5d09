import type { MessageContent } from '@protocol/message-content';
import type { Unsubscribe } from '../async/event-channel';
import type { ClientCore } from '../client/client-core';
import { openDirectConversation } from '../conversations/conversation-actions';
import type { DeliveryEngine } from '../delivery/delivery-engine';
import { queueMessage } from '../messages/message-actions';
import { loadMessages } from '../messages/message-queries';
import { outboxItems } from '../outbox/outbox-items';
import { getMessageContent, type Message } from '../storage/stored-message';
import type { ForwardTarget } from './forward-targets';

export interface ForwardSource {
  messageId: string;
  /** Forwards only this attachment of the message, with the caption. */
  attachmentIndex?: number;
}

export interface ForwardItem {
  /** Never sent. */
  sourceConversationId: string;
  content: MessageContent;
}

export interface ForwardResult {
  target: ForwardTarget;
  /** Absent on success. */
  error?: unknown;
}

/** Lists the allowed fields, so that a field added to `MessageContent` is not forwarded by accident. */
function buildForwardedContent(
  { text, attachments, linkPreview }: MessageContent,
  attachmentIndex: number | undefined,
): MessageContent {
  return {
    text,
    attachments: attachments?.filter((_attachment, index) => index === (attachmentIndex ?? index)),
    linkPreview,
    isForwarded: true,
  };
}

/** The current content of `sources`, in conversation order. Deleted messages and notices are left out. */
export async function loadForwardItems(core: ClientCore, sources: ForwardSource[]): Promise<ForwardItem[]> {
  const attachmentIndexes = new Map(
    sources.map(({ messageId, attachmentIndex }) => [messageId, attachmentIndex]),
  );
  const messages = await loadMessages(core, [...attachmentIndexes.keys()]);
  return messages.flatMap((message) => {
    const sourceContent = getMessageContent(message);
    if (!sourceContent) return [];
    const content = buildForwardedContent(sourceContent, attachmentIndexes.get(message.id));
    return [{ sourceConversationId: message.conversationId, content }];
  });
}

async function queueForTarget(
  engine: DeliveryEngine,
  target: ForwardTarget,
  contents: MessageContent[],
): Promise<ForwardResult> {
  try {
    const conversationId =
      target.kind === 'chat'
        ? target.conversation.id
        : await openDirectConversation(engine, target.profile.id);
    // One transaction, so that nothing comes between the messages and the comment.
    await engine.store.runTransaction(async (transaction) => {
      for (const content of contents) await queueMessage(engine, transaction, conversationId, content);
    });
    return { target };
  } catch (error) {
    return { target, error };
  }
}

/** Queues `items`, then `comment`, for each target. A result tells only whether the queueing succeeded. */
export function forwardMessages(
  engine: DeliveryEngine,
  items: ForwardItem[],
  targets: ForwardTarget[],
  comment: string,
): Promise<ForwardResult[]> {
  const contents = items.map(({ content }) => content);
  if (comment.trim() !== '') contents.push({ text: comment.trim() });
  return Promise.all(targets.map((target) => queueForTarget(engine, target, contents)));
}

/** Calls `listener` with each message forwarded on this device when it leaves the outbox, sent or failed. */
export function addForwardSettledListener(
  core: ClientCore,
  listener: (message: Message) => void,
): Unsubscribe {
  return core.events.storeChanged.addListener((changes) => {
    for (const [itemId, item] of changes.getRecordChanges(outboxItems)) {
      const message = item ? undefined : changes.messages.get(itemId);
      if (message && getMessageContent(message)?.isForwarded) listener(message);
    }
  });
}
