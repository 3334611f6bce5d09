import { yieldToEventLoop } from '../async/yield-to-event-loop';
import type { ClientCore } from '../client/client-core';
import { loadMessages, queryMessages } from '../messages/message-queries';
import type { Message } from '../storage/stored-message';

const SCAN_PAGE_SIZE = 200;
// Enough that fast swiping does not outrun the next load.
const NEIGHBOUR_COUNT = 5;

/** Content is sealed, so `isMatch` runs on decrypted messages. */
export interface MessageFilter {
  conversationId: string;
  /** Lets an index skip the messages that have no blob. */
  requiresBlobs: boolean;
  isMatch(message: Message): boolean;
}

interface ScanPage {
  /** In scan order. */
  matches: Message[];
  /** Where the next page starts. Null at the end of the conversation. */
  nextSortKey: number | null;
}

export async function scanMessagePage(
  core: ClientCore,
  { conversationId, requiresBlobs, isMatch }: MessageFilter,
  direction: 'older' | 'newer',
  sortKey: number,
): Promise<ScanPage> {
  await yieldToEventLoop();
  const range =
    direction === 'older' ? 'sort_key < ? order by sort_key desc' : 'sort_key > ? order by sort_key';
  const messages = await queryMessages(
    core,
    `conversation_id = ? ${requiresBlobs ? 'and blob_ids is not null' : ''} and ${range} limit ?`,
    [conversationId, sortKey, SCAN_PAGE_SIZE],
  );
  return { matches: messages.filter(isMatch), nextSortKey: messages[SCAN_PAGE_SIZE - 1]?.sortKey ?? null };
}

/** The message and its nearest matches on both sides, oldest first. Empty when the message is gone. */
export async function loadMessageWithNeighbours(
  core: ClientCore,
  filter: MessageFilter,
  messageId: string,
): Promise<Message[]> {
  async function findNeighbours(direction: 'older' | 'newer', startSortKey: number): Promise<Message[]> {
    const neighbours: Message[] = [];
    let sortKey: number | null = startSortKey;
    while (sortKey !== null && neighbours.length < NEIGHBOUR_COUNT) {
      const page = await scanMessagePage(core, filter, direction, sortKey);
      neighbours.push(...page.matches);
      sortKey = page.nextSortKey;
    }
    return neighbours.slice(0, NEIGHBOUR_COUNT);
  }

  const [message] = await loadMessages(core, [messageId]);
  if (!message) return [];
  const older = await findNeighbours('older', message.sortKey);
  const newer = await findNeighbours('newer', message.sortKey);
  // A pending message moves when the server accepts it, so two scans can both find it.
  return [...new Map([...older.reverse(), message, ...newer].map((match) => [match.id, match])).values()];
}
