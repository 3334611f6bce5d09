import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { LIMITS } from '@protocol/limits';
import type { ReplyTarget } from '@protocol/message-content';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { getClient } from '../session/session-state';

const KEY_PREFIX = 'draft/';
// A paste far beyond the message limit stays in memory, because it could exhaust a browser's localStorage.
const MAX_STORED_TEXT_LENGTH = 4 * LIMITS.messageTextBytes;

export interface Draft {
  text: string;
  replyTo?: ReplyTarget;
  /** The link whose card the user removed. */
  dismissedLinkUrl?: string;
}

const EMPTY_DRAFT: Draft = { text: '' };

/** By conversation id. */
const drafts$ = observable<Record<string, Draft>>({});

export function bindDrafts({ keyValues }: Client): Unsubscribe {
  for (const key of keyValues.listKeys(KEY_PREFIX))
    drafts$.assign({ [key.slice(KEY_PREFIX.length)]: keyValues.getValue<Draft>(key) });
  return () => drafts$.set({});
}

/** Tracked when called inside a selector. */
export function getDraft(conversationId: string): Draft {
  return drafts$[conversationId]?.get() ?? EMPTY_DRAFT;
}

export function useDraft(conversationId: string): Draft {
  return useValue(() => getDraft(conversationId));
}

export function isDraftEmpty({ text, replyTo }: Draft): boolean {
  return text.trim() === '' && !replyTo;
}

export function updateDraft(conversationId: string, changes: Partial<Draft>): void {
  const draft = { ...getDraft(conversationId), ...changes };
  drafts$.assign({ [conversationId]: draft });

  const { keyValues } = getClient();
  if (isDraftEmpty(draft)) keyValues.removeValue(KEY_PREFIX + conversationId);
  else if (draft.text.length <= MAX_STORED_TEXT_LENGTH)
    keyValues.setValue(KEY_PREFIX + conversationId, draft);
}

/** Shows `replyTo` above the chat's composer, and attaches it to the next message. */
export function startReply(conversationId: string, replyTo: ReplyTarget): void {
  updateDraft(conversationId, { replyTo });
}
