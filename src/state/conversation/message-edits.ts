import { observablePrimitive, type ObservablePrimitive } from '@legendapp/state';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import type { SendFailure } from '@/lib/client/client-core';
import type { StoreChanges } from '@/lib/storage/store-changes';
import { getMessageContent, type Message } from '@/lib/storage/stored-message';
import { confirmAppUnloadWhile } from '@/platform/app-unload';
import { combineCleanups } from '../session/store-binding';

export interface MessageEdit {
  message: Message;
  text: string;
}

/** Null while no message of the conversation is being edited. */
export type EditObservable = ObservablePrimitive<MessageEdit | null>;

/** By conversation id, so that an edit outlasts its screen. */
const editObservables = new Map<string, EditObservable>();
/** By message id: the text of an edit that the server refused, until the user opens it again. */
export const refusedEditTexts = new Map<string, string>();

export function getEditObservable(conversationId: string): EditObservable {
  const edit$ = editObservables.get(conversationId) ?? observablePrimitive<MessageEdit | null>(null);
  editObservables.set(conversationId, edit$);
  return edit$;
}

export function hasChangedText(edit$: EditObservable): boolean {
  const edit = edit$.peek();
  return edit !== null && edit.text !== getMessageContent(edit.message)?.text;
}

/** Returns whether the failure was an edit of the text. */
export function retainRefusedEdit({ header, message }: SendFailure): boolean {
  const payload = message.pendingChanges?.find(({ id }) => id === header.id)?.payload;
  if (payload?.kind !== 'edit' || payload.text === undefined) return false;
  refusedEditTexts.set(message.id, payload.text);
  return true;
}

function closeEditsOfDeletedMessages(changes: StoreChanges): void {
  for (const edit$ of editObservables.values()) {
    const edit = edit$.peek();
    if (edit && changes.isMessageDeleted(edit.message.id)) edit$.set(null);
  }
}

export function bindMessageEdits({ events }: Client): Unsubscribe {
  return combineCleanups(
    events.storeChanged.addListener(closeEditsOfDeletedMessages),
    confirmAppUnloadWhile(() => [...editObservables.values()].some(hasChangedText)),
    () => editObservables.clear(),
    () => refusedEditTexts.clear(),
  );
}
