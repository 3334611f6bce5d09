import { createContext, use, useImperativeHandle, type Ref } from 'react';

/** Null inside a pop-up that another one covers. */
export const DismissHandlerContext = createContext<Ref<() => void>>(null);

/** Makes Esc and Android's Back button call `onDismiss` instead of closing the pop-up, so that it can ask first. */
export function useDismissHandler(onDismiss: () => void): void {
  useImperativeHandle(use(DismissHandlerContext), () => onDismiss, [onDismiss]);
}
