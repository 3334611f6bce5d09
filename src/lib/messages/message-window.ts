import pLimit from 'p-limit';
import { EventChannel, type Unsubscribe } from '../async/event-channel';
import type { ClientCore } from '../client/client-core';
import type { StoreChanges } from '../storage/store-changes';
import { PENDING_SORT_KEY_BASE, type Message } from '../storage/stored-message';
import { applyPendingChanges } from './message-changes';
import { loadMessagesBefore, loadMessagesFrom } from './message-queries';

export const PAGE_SIZE = 50;
export const MAX_WINDOW_SIZE = 10 * PAGE_SIZE;

export interface WindowSnapshot {
  /** Oldest first. */
  messages: Message[];
  /** The message before `messages`, so that loading older ones never changes the layout of the first row. */
  precedingMessage: Message | undefined;
  hasOlder: boolean;
  hasNewer: boolean;
  /** The message that the window was opened at. Null means the end of the conversation. */
  anchorId: string | null;
  /** Rises with each `openAt`. */
  generation: number;
}

/** A sliding window over one conversation. Its cost does not depend on the conversation's length. */
export class MessageWindow {
  readonly changed = new EventChannel();
  /** Null until `openAt` has finished once. */
  snapshot: WindowSnapshot | null = null;

  // Loads and store changes share one queue, so a page read before a commit cannot overwrite it.
  private readonly runSerially = pLimit(1);
  /** Every stored message whose sort key is from `minSortKey` to `maxSortKey`. */
  private messages: Message[] = [];
  private minSortKey = -Infinity;
  private maxSortKey = Infinity;
  private anchorId: string | null = null;
  private generation = 0;

  constructor(
    private readonly core: ClientCore,
    private readonly conversationId: string,
  ) {}

  subscribeToStore(): Unsubscribe {
    const { core, conversationId } = this;
    const unsubscribers = [
      core.events.storeChanged.addListener((changes) => {
        if (changes.listMessageConversationIds().includes(conversationId))
          core.runInBackground(this.runSerially(() => this.applyStoreChanges(changes)));
      }),
      core.events.messageSaving.addListener(({ message, saved }) => {
        if (message.conversationId === conversationId)
          core.runInBackground(this.showUnsavedMessage(message, saved));
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  /** Replaces the window with the pages around `anchor`, or with the last page when it is null. */
  openAt(anchor: Message | null): Promise<void> {
    return this.runSerially(async () => {
      const sortKey = Math.min(anchor?.sortKey ?? Infinity, PENDING_SORT_KEY_BASE);
      const messages = [...(await this.readOlderPage(sortKey)), ...(await this.readNewerPage(sortKey))];
      this.anchorId = anchor?.id ?? null;
      this.generation += 1;
      this.publishMessages(messages);
    });
  }

  loadOlderPage(): Promise<void> {
    const { minSortKey } = this;
    return this.runSerially(async () => {
      if (minSortKey === -Infinity || minSortKey !== this.minSortKey) return;
      const messages = [...(await this.readOlderPage(minSortKey)), ...this.messages];
      const lastRetained = messages[MAX_WINDOW_SIZE - 1];
      if (lastRetained && lastRetained.sendState !== 'pending') this.maxSortKey = lastRetained.sortKey;
      this.publishMessages(messages);
    });
  }

  loadNewerPage(): Promise<void> {
    const { maxSortKey } = this;
    return this.runSerially(async () => {
      if (maxSortKey === Infinity || maxSortKey !== this.maxSortKey) return;
      const messages = [...this.messages, ...(await this.readNewerPage(maxSortKey + 1))];
      const firstRetained = messages.at(-MAX_WINDOW_SIZE);
      if (firstRetained && firstRetained.sendState !== 'pending') this.minSortKey = firstRetained.sortKey;
      this.publishMessages(messages);
    });
  }

  /** Reads the page before `sortKey`, and lowers `minSortKey` to cover it. */
  private async readOlderPage(sortKey: number): Promise<Message[]> {
    const page = await loadMessagesBefore(this.core, this.conversationId, PAGE_SIZE, sortKey);
    this.minSortKey = page.at(-PAGE_SIZE)?.sortKey ?? -Infinity;
    return page;
  }

  /** Reads the page from `sortKey` on, and raises `maxSortKey` to cover it. */
  private async readNewerPage(sortKey: number): Promise<Message[]> {
    const page = await loadMessagesFrom(this.core, this.conversationId, sortKey, PAGE_SIZE);
    const lastOfFullPage = page[PAGE_SIZE - 1];
    // A pending message gets a lower sort key when it is sent, so it cannot be a bound.
    if (lastOfFullPage?.sendState === 'pending') {
      this.maxSortKey = Infinity;
      return loadMessagesFrom(this.core, this.conversationId, sortKey);
    }
    this.maxSortKey = lastOfFullPage?.sortKey ?? Infinity;
    return page;
  }

  /** The stored copy replaces `message`. If storing fails, the caller of `sendMessage` reports why. */
  private async showUnsavedMessage(message: Message, saved: Promise<unknown>): Promise<void> {
    if (!this.snapshot) return;
    await this.runSerially(() => this.publishMessages([...this.messages, message]));
    await saved.catch(() =>
      this.runSerially(() => this.publishMessages(this.messages.filter(({ id }) => id !== message.id))),
    );
  }

  private applyStoreChanges({ messages, removedMessages, clearedBeforeSortKey }: StoreChanges): void {
    if (!this.snapshot) return;
    const clearedSortKey = clearedBeforeSortKey.get(this.conversationId) ?? -Infinity;
    const writtenMessages = [...messages.values()]
      .filter(({ conversationId }) => conversationId === this.conversationId)
      .map((message) => applyPendingChanges(message, this.core.userId));
    this.publishMessages(
      [...this.messages, ...writtenMessages].filter(
        ({ id, sortKey }) => !removedMessages.has(id) && sortKey >= clearedSortKey,
      ),
    );
  }

  /** Of several versions of one message in `candidates`, the last wins. */
  private publishMessages(candidates: Message[]): void {
    this.messages = [...new Map(candidates.map((message) => [message.id, message])).values()]
      .filter(({ sortKey }) => sortKey >= this.minSortKey && sortKey <= this.maxSortKey)
      .sort((first, second) => first.sortKey - second.sortKey);
    const hasOlder = this.minSortKey > -Infinity;
    this.snapshot = {
      messages: hasOlder ? this.messages.slice(1) : this.messages,
      precedingMessage: hasOlder ? this.messages[0] : undefined,
      hasOlder,
      hasNewer: this.maxSortKey < Infinity,
      anchorId: this.anchorId,
      generation: this.generation,
    };
    this.changed.emitEvent();
  }
}
