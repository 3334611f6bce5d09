import { drainPages } from '../async/drain-pages';
import { runInSlices } from '../async/run-in-slices';
import type { ClientCore } from '../client/client-core';
import type { MessageRow } from '../storage/sealed-tables';
import { getMessageContent, type Message } from '../storage/stored-message';
import { containsAllTerms } from '../text/search-matches';
import { decodeMessageRow, loadMessageRowsBefore } from './message-queries';

const SCAN_PAGE_SIZE = 500;
const ROWS_PER_SLICE = 100;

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
  await drainPages<{ rows: MessageRow[]; hasMore: boolean }>({
    async fetchPage(previousPage) {
      const sortKey = previousPage?.rows.at(-1)?.sortKey;
      const rows = await loadMessageRowsBefore(core, conversationId, SCAN_PAGE_SIZE, sortKey);
      return { rows, hasMore: rows.length === SCAN_PAGE_SIZE && !signal?.aborted };
    },
    async processPage({ rows }) {
      if (signal?.aborted) return;
      const matchIds: string[] = [];
      await runInSlices(rows, ROWS_PER_SLICE, async (row) => {
        if (containsAllTerms(getSearchableText(decodeMessageRow(core, row)), terms)) matchIds.push(row.id);
      });
      if (matchIds.length === 0 || signal?.aborted) return;
      messageIds = messageIds.concat(matchIds);
      onProgress?.(messageIds);
    },
  });
  return messageIds;
}
