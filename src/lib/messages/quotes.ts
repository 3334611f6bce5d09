import type { ClientCore } from '../client/client-core';
import { conversations } from '../conversations/stored-conversations';
import { getSortKeyOfSeq, type Message } from '../storage/stored-message';
import { hiddenMessages } from './apply-entry';
import { loadConversationMessage, queryMessages } from './message-queries';

export type QuoteResolution =
  { status: 'available'; message: Message } | { status: 'deleted' | 'beforeJoin' | 'notOnDevice' };

export function toQuoteResolution(message: Message): QuoteResolution {
  return message.body.type === 'deleted' ? { status: 'deleted' } : { status: 'available', message };
}

/** True when the device holds the user's own join notice, and therefore everything sent after it. */
async function hasHistorySinceJoin(core: ClientCore, conversationId: string): Promise<boolean> {
  const conversation = await core.store.getRecord(conversations, conversationId);
  if (conversation?.kind !== 'group' || conversation.joinedSeq === 0) return false;
  const joinNotices = await queryMessages(core, 'conversation_id = ? and sort_key = ?', [
    conversationId,
    getSortKeyOfSeq(conversation.joinedSeq + 1),
  ]);
  return joinNotices.length > 0;
}

/** A reply carries only `messageId`, so its quote comes from this device's own copy of the conversation. */
export async function resolveQuote(
  core: ClientCore,
  conversationId: string,
  messageId: string,
): Promise<QuoteResolution> {
  const message = await loadConversationMessage(core, conversationId, messageId);
  if (message) return toQuoteResolution(message);
  if (await core.store.getRecord(hiddenMessages, messageId)) return { status: 'deleted' };
  return { status: (await hasHistorySinceJoin(core, conversationId)) ? 'beforeJoin' : 'notOnDevice' };
}
