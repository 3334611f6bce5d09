import { drainPages } from '../async/drain-pages';
import { runInSlices } from '../async/run-in-slices';
import type { ClientCore } from '../client/client-core';
import type { MessageRow } from '../storage/sealed-tables';
import { getMessageContent, type Message } from '../storage/stored-message';
import { containsAllTerms } from '../text/search-matches';
import { applyPendingChanges } from './message-changes';
import { decodeMessageRow, loadMessageRowsBefore } from './message-queries';

const SCAN_PAGE_SIZE = 500;
const ROWS_PER_SLICE = 100;

export type SearchMatch = Pick<Message, 'id' | 'sortKey'>;

export interface SearchResult {
  /** Newest first. */
  matches: SearchMatch[];
  isComplete: boolean;
}

interface SearchRequest {
  conversationId: string;
  /** From `parseSearchTerms`. */
  terms: string[];
  /** Until it aborts, the result follows new, edited and deleted messages. */
  signal: AbortSignal;
  onResult(result: SearchResult): void;
}

function getSearchableText(message: Message): string {
  const content = getMessageContent(message);
  if (!content) return '';
  const fileNames = (content.attachments ?? [])
    .filter(({ kind }) => kind === 'file')
    .map(({ fileName }) => fileName);
  return [content.text, content.linkPreview?.title ?? '', ...fileNames].join('\n');
}

/** Resolves when the stored messages have been scanned. There is no index, which would expose the sealed text. */
export async function searchMessages(
  core: ClientCore,
  { conversationId, terms, signal, onResult }: SearchRequest,
): Promise<void> {
  const matchesById = new Map<string, SearchMatch>();
  // The scan skips these, because it may have read their rows before the change.
  const changedIds = new Set<string>();
  let isComplete = false;

  function updateMatch(id: string, message: Message | undefined): void {
    if (message?.conversationId === conversationId && containsAllTerms(getSearchableText(message), terms))
      matchesById.set(id, { id, sortKey: message.sortKey });
    else matchesById.delete(id);
  }

  function reportResult(): void {
    if (signal.aborted) return;
    const matches = [...matchesById.values()].sort((first, second) => second.sortKey - first.sortKey);
    onResult({ matches, isComplete });
  }

  const unsubscribe = core.events.storeChanged.addListener((changes) => {
    if (!changes.listMessageConversationIds().includes(conversationId)) return;
    for (const id of [...changes.messages.keys(), ...changes.removedMessages.keys()]) {
      changedIds.add(id);
      const message = changes.messages.get(id);
      updateMatch(id, message && applyPendingChanges(message, core.userId));
    }
    const clearedSortKey = changes.clearedBeforeSortKey.get(conversationId) ?? 0;
    for (const { id, sortKey } of matchesById.values()) if (sortKey < clearedSortKey) matchesById.delete(id);
    reportResult();
  });
  signal.addEventListener('abort', unsubscribe);

  await drainPages<{ rows: MessageRow[]; hasMore: boolean }>({
    async fetchPage(previousPage) {
      const sortKey = previousPage?.rows.at(-1)?.sortKey;
      const rows = await loadMessageRowsBefore(core, conversationId, SCAN_PAGE_SIZE, sortKey);
      return { rows, hasMore: rows.length === SCAN_PAGE_SIZE && !signal.aborted };
    },
    async processPage({ rows }) {
      if (signal.aborted) return;
      const previousCount = matchesById.size;
      await runInSlices(rows, ROWS_PER_SLICE, async (row) => {
        if (!changedIds.has(row.id)) updateMatch(row.id, decodeMessageRow(core, row));
      });
      if (matchesById.size !== previousCount) reportResult();
    },
  });
  isComplete = true;
  reportResult();
}
