import { observablePrimitive, type ObservablePrimitive } from '@legendapp/state';
import type { Message } from '@/lib/storage/stored-message';

export interface MessageEdit {
  message: Message;
  text: string;
}

/** Null while no message of the conversation is being edited. */
export type EditObservable = ObservablePrimitive<MessageEdit | null>;

/** By conversation id, so that an edit outlasts its screen. */
const editObservables = new Map<string, EditObservable>();

export function getEditObservable(conversationId: string): EditObservable {
  const edit$ = editObservables.get(conversationId) ?? observablePrimitive<MessageEdit | null>(null);
  editObservables.set(conversationId, edit$);
  return edit$;
}

export function clearAllEdits(): void {
  editObservables.clear();
}
