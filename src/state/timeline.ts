import { observablePrimitive } from '@legendapp/state';
import type { CancelTimer } from '@protocol/clock';
import { useSyncExternalStore } from 'react';
import { EventChannel, type Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { findFirstUnreadMessage, loadConversationMessage } from '@/lib/messages/message-queries';
import { MessageWindow, type WindowSnapshot } from '@/lib/messages/message-window';
import type { UnreadMarker } from '@/lib/messages/timeline-rows';
import type { Message } from '@/lib/storage/stored-message';
import { chats$ } from './chats';
import { combineCleanups } from './session/store-binding';
import { showToast } from './toast';

const HIGHLIGHT_DURATION_MS = 3000;

/** The position of one open conversation: which messages are loaded, and the jumps between them. */
export class Timeline {
  readonly messageWindow: MessageWindow;
  /** Asks the list to scroll to a loaded message, or to its end for null. */
  readonly scrollRequested = new EventChannel<string | null>();
  /** Asks the list to keep the top of a message where it is, because the message is about to grow. */
  readonly anchorRequested = new EventChannel<string>();
  readonly unreadMarker$ = observablePrimitive<UnreadMarker | null>(null);
  readonly highlightedId$ = observablePrimitive<string | null>(null);
  /** The replies whose quotes were followed, the latest last. */
  readonly returnStack$ = observablePrimitive<Message[]>([]);
  private lastVisibleSortKey = 0;
  private cancelHighlightTimer: CancelTimer | undefined;

  constructor(
    private readonly client: Client,
    private readonly conversationId: string,
  ) {
    this.messageWindow = new MessageWindow(client, conversationId);
  }

  /** Keeps the loaded messages current until the returned function is called. */
  startUpdates(): Unsubscribe {
    return combineCleanups(this.messageWindow.subscribeToStore(), () => this.cancelHighlightTimer?.());
  }

  getLoadedMessage(messageId: string): Message | undefined {
    return this.messageWindow.snapshot?.messages.find(({ id }) => id === messageId);
  }

  /** Opens at the end when nothing is unread. */
  async openAtFirstUnread(): Promise<void> {
    const { conversation, unreadCount = 0 } = chats$.peek()[this.conversationId] ?? {};
    const firstUnread =
      conversation && unreadCount > 0 ? await findFirstUnreadMessage(this.client, conversation) : undefined;
    if (firstUnread) this.unreadMarker$.set({ messageId: firstUnread.id, count: unreadCount });
    await this.messageWindow.openAt(firstUnread ?? null);
  }

  async jumpToMessage(messageId: string): Promise<void> {
    if (this.getLoadedMessage(messageId)) {
      this.scrollRequested.emitEvent(messageId);
    } else {
      const message = await loadConversationMessage(this.client, this.conversationId, messageId);
      if (!message) return showToast("That message isn't on this device.");
      await this.messageWindow.openAt(message);
    }
    this.highlightedId$.set(messageId);
    this.cancelHighlightTimer?.();
    this.cancelHighlightTimer = this.client.clock.setTimer(HIGHLIGHT_DURATION_MS, () =>
      this.highlightedId$.set(null),
    );
  }

  async jumpToLatest(): Promise<void> {
    this.returnStack$.set([]);
    if (this.messageWindow.snapshot?.hasNewer) await this.messageWindow.openAt(null);
    else this.scrollRequested.emitEvent(null);
  }

  followQuote(reply: Message, quotedId: string): Promise<void> {
    this.returnStack$.set([...this.returnStack$.peek().filter(({ id }) => id !== reply.id), reply]);
    return this.jumpToMessage(quotedId);
  }

  /** Returns to the reply whose quote was followed last, or else to the latest message. */
  jumpBack(): Promise<void> {
    const reply = this.returnStack$.peek().at(-1);
    if (!reply) return this.jumpToLatest();
    this.returnStack$.set(this.returnStack$.peek().slice(0, -1));
    return this.jumpToMessage(reply.id);
  }

  /** Forgets the replies up to `sortKey`, which the user has scrolled back to without the button. */
  pruneReturnStack(sortKey: number): void {
    // A reply is still visible at the start of the jump away from it.
    const hasScrolledDown = sortKey > this.lastVisibleSortKey;
    this.lastVisibleSortKey = sortKey;
    if (hasScrolledDown)
      this.returnStack$.set(this.returnStack$.peek().filter((reply) => reply.sortKey > sortKey));
  }
}

export function useWindowSnapshot({ messageWindow }: Timeline): WindowSnapshot | null {
  return useSyncExternalStore(
    (onChange) => messageWindow.changed.addListener(onChange),
    () => messageWindow.snapshot,
  );
}
