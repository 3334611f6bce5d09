import { observablePrimitive } from '@legendapp/state';
import type { Conversation } from '@protocol/conversations';
import { createContext, use } from 'react';
import { account$ } from '../account';
import { chats$ } from '../chats';
import { getClient } from '../session/session-state';
import { Timeline } from '../timeline';
import { getEditObservable, type EditObservable } from './message-edits';

export type ReadOnlyReason = 'notMember' | 'peerBlocked' | 'peerDeleted';

/** What the parts of one conversation screen share. It lasts as long as the screen. */
export class ConversationState {
  readonly conversationId: string;
  readonly isGroup: boolean;
  readonly timeline: Timeline;
  /** Empty outside selection mode. */
  readonly selectedIds$ = observablePrimitive<string[]>([]);
  /** Separate from the draft, which returns when the edit ends. */
  readonly edit$: EditObservable;
  /** Null while search is closed. */
  readonly searchQuery$ = observablePrimitive<string | null>(null);
  /** Messages of blocked people that the user chose to see. */
  readonly revealedIds$ = observablePrimitive<string[]>([]);

  constructor(private readonly initialConversation: Conversation) {
    this.conversationId = initialConversation.id;
    this.isGroup = initialConversation.kind === 'group';
    this.edit$ = getEditObservable(initialConversation.id);
    this.timeline = new Timeline(getClient(), initialConversation.id);
  }

  /** Tracked when called inside a selector. */
  getConversation(): Conversation {
    return chats$[this.conversationId]?.get()?.conversation ?? this.initialConversation;
  }

  /** Null when the user can write here. Tracked when called inside a selector. */
  getReadOnlyReason(): ReadOnlyReason | null {
    const conversation = this.getConversation();
    if (conversation.kind === 'group') return conversation.isMember ? null : 'notMember';
    if (conversation.peer.handle === '') return 'peerDeleted';
    return account$.get()?.blockedUserIds.includes(conversation.peer.id) ? 'peerBlocked' : null;
  }

  toggleSelection(messageId: string): void {
    const selectedIds = this.selectedIds$.peek();
    this.selectedIds$.set(
      selectedIds.includes(messageId)
        ? selectedIds.filter((id) => id !== messageId)
        : [...selectedIds, messageId],
    );
  }
}

export const ConversationStateContext = createContext<ConversationState | null>(null);

export function useConversationState(): ConversationState {
  const state = use(ConversationStateContext);
  if (!state) throw new Error('useConversationState requires a ConversationStateContext provider');
  return state;
}
