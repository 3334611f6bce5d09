import type { ClientCore } from '../client/client-core';
import { compareChats, isChatListed } from './chat-list';
import type { ChatSummary } from './chat-summaries';

const STORAGE_KEY = 'topChatIds';
// Fills a tablet's screen.
const TOP_CHAT_COUNT = 20;
/** Fewer chats than this load within a frame. */
export const MIN_CHATS_FOR_PARTIAL_LOAD = 100;

/** The chats that the list needs for its first screen. Undefined when all chats should be loaded at once. */
export function loadTopChatIds({ keyValues }: ClientCore): string[] | undefined {
  return keyValues.getValue<string[]>(STORAGE_KEY);
}

function selectTopChatIds(summaries: ChatSummary[]): string[] | undefined {
  const listedChats = summaries.filter(isChatListed);
  if (listedChats.length < MIN_CHATS_FOR_PARTIAL_LOAD) return undefined;
  const conversations = listedChats.sort(compareChats).map(({ conversation }) => conversation);
  const topConversations = [
    ...conversations.filter(({ isArchived }) => !isArchived).slice(0, TOP_CHAT_COUNT),
    // Keeps the "Archived" row from appearing later and shifting the list.
    ...conversations.filter(({ isArchived }) => isArchived).slice(0, 1),
  ];
  return topConversations.map(({ id }) => id);
}

export function saveTopChatIds(core: ClientCore, summaries: ChatSummary[]): void {
  const chatIds = selectTopChatIds(summaries);
  if (chatIds?.join() === loadTopChatIds(core)?.join()) return;
  if (chatIds) core.keyValues.setValue(STORAGE_KEY, chatIds);
  else core.keyValues.removeValue(STORAGE_KEY);
}
