import {
  openDirectConversationEndpoint,
  updateConversationEndpoint,
  type ConversationSettings,
} from '@protocol/conversations';
import { setBlockedEndpoint } from '@protocol/privacy';
import type { DeliveryEngine } from '../delivery/delivery-engine';
import { deleteMessagesForMe } from '../messages/message-actions';
import { loadMessagesFrom, queryMessages } from '../messages/message-queries';
import { getSeqOfSortKey, getSortKeyOfSeq, PENDING_SORT_KEY_BASE } from '../storage/stored-message';
import { conversations } from './stored-conversations';

/** Returns the id of the chat with `userId`. An existing chat is found offline too. */
export async function openDirectConversation(engine: DeliveryEngine, userId: string): Promise<string> {
  for (const conversation of (await engine.store.listRecords(conversations)).values()) {
    if (conversation.kind === 'direct' && conversation.peer.id === userId) return conversation.id;
  }
  const { conversationId } = await engine.rest.callEndpoint(openDirectConversationEndpoint, { userId });
  await engine.inbox.refreshState();
  return conversationId;
}

export async function updateConversation(
  engine: DeliveryEngine,
  conversationId: string,
  settings: ConversationSettings,
): Promise<void> {
  await engine.rest.callEndpoint(updateConversationEndpoint, { conversationId, ...settings });
  await engine.inbox.refreshState();
}

/** The end of the conversation, which can be on other devices only, short of messages that were still on their way. */
async function findClearedSeq(engine: DeliveryEngine, conversationId: string): Promise<number> {
  const { store, inbox } = engine;
  const lastSortKey = await store.runTransaction((transaction) => transaction.getLastSortKey(conversationId));
  const lastSeenSeq = getSeqOfSortKey(lastSortKey ?? 0);
  await inbox.synchronize();

  const [firstUnseen] = await loadMessagesFrom(engine, conversationId, getSortKeyOfSeq(lastSeenSeq + 1), 1);
  if (firstUnseen?.seq) return firstUnseen.seq - 1;
  const conversation = await store.getRecord(conversations, conversationId);
  return Math.max(lastSeenSeq, conversation?.lastSeq ?? 0);
}

/** Deletes the chat's messages from all of the user's devices. */
export async function clearConversation(engine: DeliveryEngine, conversationId: string): Promise<void> {
  const clearedSeq = await findClearedSeq(engine, conversationId);
  await updateConversation(engine, conversationId, { clearedSeq });

  // Failed and pending messages have no sequence number for `clearedSeq` to cover.
  await engine.store.runTransaction((transaction) =>
    transaction.removeMessagesBefore(conversationId, getSortKeyOfSeq(clearedSeq + 1)),
  );
  const pendingMessages = await queryMessages(engine, 'conversation_id = ? and sort_key >= ?', [
    conversationId,
    PENDING_SORT_KEY_BASE,
  ]);
  await deleteMessagesForMe(
    engine,
    pendingMessages.map(({ id }) => id),
  );
}

export async function setUserBlocked(
  engine: DeliveryEngine,
  userId: string,
  isBlocked: boolean,
): Promise<void> {
  await engine.rest.callEndpoint(setBlockedEndpoint, { userId, isBlocked });
  await engine.inbox.refreshState();
}
