import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { addCancelKeyListener } from '@/platform/input-devices';
import type { ConversationState } from '@/state/conversation/conversation-state';
import { getDraft, updateDraft } from '@/state/conversation/drafts';
import { hasOpenPopups } from '@/state/popups';
import { closeEdit } from './composer/composer-modes';

/** Returns whether there was a mode to cancel. */
function cancelInnermostMode(state: ConversationState): boolean {
  const { conversationId, selectedIds$, searchQuery$, edit$ } = state;
  // Android's Back leaves the chat instead, and the draft keeps the reply.
  const canCancelReply = Platform.OS === 'web' && getDraft(conversationId).replyTo !== undefined;
  if (selectedIds$.peek().length > 0) selectedIds$.set([]);
  else if (searchQuery$.peek() !== null) searchQuery$.set(null);
  else if (edit$.peek()) void closeEdit(state);
  else if (canCancelReply) updateDraft(conversationId, { replyTo: undefined });
  else return false;
  return true;
}

/** Makes Esc and Android's Back end a selection, search, edit or reply, while no pop-up covers the screen. */
export function useCancelKey(state: ConversationState): void {
  useFocusEffect(
    useCallback(() => addCancelKeyListener(() => !hasOpenPopups() && cancelInnermostMode(state)), [state]),
  );
}
