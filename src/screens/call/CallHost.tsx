import type { ReactNode } from 'react';

export function CallHost(): ReactNode {
  return null;
}
