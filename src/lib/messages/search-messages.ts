import { yieldToEventLoop } from '../async/yield-to-event-loop';
import type { ClientCore } from '../client/client-core';
import { getMessageContent, type Message } from '../storage/stored-message';
import { containsAllTerms } from '../text/search-matches';
import { loadMessagesBefore } from './message-queries';

const SCAN_PAGE_SIZE = 500;

interface SearchRequest {
  conversationId: string;
  /** From `parseSearchTerms`. */
  terms: string[];
  signal?: AbortSignal;
  /** Receives all matches so far, each time that the scan finds more. */
  onProgress?(messageIds: string[]): void;
}

function getSearchableText(message: Message): string {
  const content = getMessageContent(message);
  if (!content) return '';
  const fileNames = (content.attachments ?? [])
    .filter(({ kind }) => kind === 'file')
    .map(({ fileName }) => fileName);
  return [content.text, content.linkPreview?.title ?? '', ...fileNames].join('\n');
}

/** Resolves to the ids of the matches, newest first. It scans, because an index would expose the sealed text. */
export async function searchMessages(
  core: ClientCore,
  { conversationId, terms, signal, onProgress }: SearchRequest,
): Promise<string[]> {
  let messageIds: string[] = [];
  let page = await loadMessagesBefore(core, conversationId, SCAN_PAGE_SIZE);
  while (page[0] && !signal?.aborted) {
    const matches = page.filter((message) => containsAllTerms(getSearchableText(message), terms));
    if (matches.length > 0) {
      messageIds = messageIds.concat(matches.map(({ id }) => id).reverse());
      onProgress?.(messageIds);
    }
    await yieldToEventLoop();
    page = await loadMessagesBefore(core, conversationId, SCAN_PAGE_SIZE, page[0].sortKey);
  }
  return messageIds;
}
