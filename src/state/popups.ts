import { observablePrimitive } from '@legendapp/state';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { EventChannel } from '@/lib/async/event-channel';
import { hasTouchScreen } from '@/platform/input-devices';

interface OpenPopup {
  id: number;
  /** The accessible name. */
  label: string;
  element: ReactNode;
  dismiss(): void;
}

/** Closes a pop-up. Null means that it was dismissed. */
export type ClosePopup<Result> = (result: Result | null) => void;

export const openPopups$ = observablePrimitive<OpenPopup[]>([]);
let lastPopupId = 0;

/** Tracked when called inside a selector. */
export function hasOpenPopups(): boolean {
  return openPopups$.get().length > 0;
}

/** Shows a pop-up and resolves with its result, so that a flow reads top to bottom. */
export function showPopup<Result>(
  label: string,
  renderPopup: (close: ClosePopup<Result>) => ReactNode,
): Promise<Result | null> {
  // On phones a pop-up takes no focus, so the field beneath it would keep the keyboard.
  if (hasTouchScreen()) Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = ++lastPopupId;
    const close: ClosePopup<Result> = (result) => {
      openPopups$.set(openPopups$.peek().filter((popup) => popup.id !== id));
      resolve(result);
    };
    openPopups$.set([
      ...openPopups$.peek(),
      { id, label, element: renderPopup(close), dismiss: () => close(null) },
    ]);
  });
}

/** Fires at the start of `dismissAllPopups`, so that a pop-up can save its input. */
export const popupsDismissing = new EventChannel();

export function dismissAllPopups(): void {
  popupsDismissing.emitEvent();
  for (const popup of openPopups$.peek()) popup.dismiss();
}
