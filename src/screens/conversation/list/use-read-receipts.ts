import { useValue } from '@legendapp/state/react';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { Message } from '@/lib/storage/stored-message';
import { isAppFocused$ } from '@/state/app-focus';
import { getClient } from '@/state/session/session-state';

/** Marks `seenMessages` as read, but only while the chat is on screen and the app has focus. */
export function useReadReceipts(conversationId: string, seenMessages: Message[]): void {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useValue(isAppFocused$);
  const seenSeq = seenMessages.findLast(
    ({ senderId, seq }) => senderId !== getClient().userId && seq !== null,
  )?.seq;
  useEffect(() => {
    const client = getClient();
    if (seenSeq && isScreenFocused && isAppFocused)
      client.runInBackground(client.receipts.markRead(conversationId, seenSeq));
  }, [conversationId, seenSeq, isScreenFocused, isAppFocused]);
}
