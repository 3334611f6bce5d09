import type { ReactNode } from 'react';

/** Files are pasted and dropped only in a browser. */
export function FileDropTarget(_props: { conversationId: string }): ReactNode {
  return null;
}
