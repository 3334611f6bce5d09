import type { ClientCore } from '../client/client-core';
import { conversations } from '../conversations/stored-conversations';
import type { Message } from '../storage/stored-message';
import { hiddenMessages, receivedJoinSeqs } from './apply-entry';
import { loadConversationMessage } from './message-queries';

export type QuoteResolution =
  { status: 'available'; message: Message } | { status: 'deleted' | 'beforeJoin' | 'notOnDevice' };

export function toQuoteResolution(message: Message): QuoteResolution {
  return message.body.type === 'deleted' ? { status: 'deleted' } : { status: 'available', message };
}

/** True when the device has read the log since the user joined, and none of that was deleted with the chat. */
async function hasHistorySinceJoin({ store }: ClientCore, conversationId: string): Promise<boolean> {
  const conversation = await store.getRecord(conversations, conversationId);
  const joinSeq = await store.getRecord(receivedJoinSeqs, conversationId);
  return conversation !== undefined && joinSeq !== undefined && joinSeq > conversation.clearedSeq;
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
