import type { ReactNode } from 'react';

export function HistoryPromptHost(): ReactNode {
  return null;
}
