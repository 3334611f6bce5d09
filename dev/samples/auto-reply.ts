import { setTimeout as sleep } from 'node:timers/promises';
import type { Client } from '@/lib/client/client';
import { conversations } from '@/lib/conversations/stored-conversations';
import { sendMessage } from '@/lib/messages/message-actions';
import type { Message } from '@/lib/storage/stored-message';

const REPLY_DELAY_MS = 800;
const REPLIES = [
  'Hi! Good to hear from you 🌿',
  'Only the two of us can read this. The server just passes the ciphertext along.',
  'A few of us are walking the ridge on Saturday. Want to come?',
  'Sounds good. See you at eight then!',
];

/** Makes a sample member read and answer every direct message. */
export function startAutoReply(client: Client): void {
  const replyCounts = new Map<string, number>();

  async function replyToMessage({ conversationId, seq }: Message): Promise<void> {
    if ((await client.store.getRecord(conversations, conversationId))?.kind !== 'direct') return;
    const replyCount = replyCounts.get(conversationId) ?? 0;
    replyCounts.set(conversationId, replyCount + 1);
    await client.receipts.markRead(conversationId, seq ?? 0);
    await sleep(REPLY_DELAY_MS);
    await sendMessage(client, conversationId, { text: REPLIES[replyCount % REPLIES.length] ?? '' });
  }

  client.events.messageReceived.addListener((message) => client.runInBackground(replyToMessage(message)));
}
