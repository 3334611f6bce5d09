import { useValue } from '@legendapp/state/react';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { isAppFocused$ } from '@/state/app-focus';
import { getClient } from '@/state/session/session-state';

/** Marks messages up to `seenSeq` as read, but only while the chat is on screen and the app has focus. */
export function useReadReceipts(conversationId: string, seenSeq: number): void {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useValue(isAppFocused$);
  useEffect(() => {
    const client = getClient();
    if (isScreenFocused && isAppFocused)
      client.runInBackground(client.receipts.markRead(conversationId, seenSeq));
  }, [conversationId, seenSeq, isScreenFocused, isAppFocused]);
}
