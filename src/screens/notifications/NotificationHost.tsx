import type { ReactNode } from 'react';

export function NotificationHost(): ReactNode {
  return null;
}
