import type { ReactNode } from 'react';

export interface ModalLayerProps {
  label: string;
  children: ReactNode;
  /** Esc, Android's Back button, or a screen reader's escape gesture. */
  onRequestClose(): void;
}
