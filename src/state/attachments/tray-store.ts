import { observablePrimitive } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import type { PickedFile } from '@/lib/media/picked-file';
import type { SendMode } from '@/lib/media/prepare-attachment';
import type { PhotoQuality } from '@/lib/media/prepare-photo';
import type { PreparedAttachment } from '@/lib/media/prepared-attachment';
import type { TemporaryFile } from '@/platform/files/temporary-file-types';

export interface TrayItem {
  id: string;
  conversationId: string;
  file: PickedFile;
  mode: SendMode;
  quality: PhotoQuality;
  description: string;
  /** Undefined until the first preparation ends. */
  prepared?: PreparedAttachment;
  preview?: TemporaryFile;
  /** The encrypted share, from 0 to 1. Undefined until the user sends the item. */
  sendProgress?: number;
  /** Aborted when the item is removed. */
  removal: AbortController;
}

/** The items of every conversation's tray, in the order in which they were added. */
const trayItems$ = observablePrimitive<TrayItem[]>([]);

function isUnsentItemOf(conversationId: string, item: TrayItem): boolean {
  return item.conversationId === conversationId && item.sendProgress === undefined;
}

export function useTrayItems(conversationId: string): TrayItem[] {
  return useValue(trayItems$).filter((item) => item.conversationId === conversationId);
}

/** How many attachments the next message has. */
export function useUnsentItemCount(conversationId: string): number {
  return useValue(() => trayItems$.get().filter((item) => isUnsentItemOf(conversationId, item)).length);
}

export function hasAnyTrayItem(): boolean {
  return trayItems$.peek().length > 0;
}

export function listUnsentTrayItems(conversationId: string): TrayItem[] {
  return trayItems$.peek().filter((item) => isUnsentItemOf(conversationId, item));
}

/** Undefined once the item has been removed. */
export function getTrayItem(itemId: string): TrayItem | undefined {
  return trayItems$.peek().find(({ id }) => id === itemId);
}

export function appendTrayItems(items: TrayItem[]): void {
  trayItems$.set([...trayItems$.peek(), ...items]);
}

export function updateTrayItem(itemId: string, changes: Partial<TrayItem>): void {
  trayItems$.set(trayItems$.peek().map((item) => (item.id === itemId ? { ...item, ...changes } : item)));
}

export function removeTrayItem(itemId: string): void {
  const item = getTrayItem(itemId);
  if (!item) return;
  trayItems$.set(trayItems$.peek().filter(({ id }) => id !== itemId));
  item.removal.abort();
  item.file.release();
  void item.preview?.deleteFile();
}

export function clearAllTrays(): void {
  for (const { id } of trayItems$.peek()) removeTrayItem(id);
}
