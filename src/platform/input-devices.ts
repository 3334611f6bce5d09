import { BackHandler } from 'react-native';
import type { Unsubscribe } from '@/lib/async/event-channel';

/** True when the primary pointer is a mouse or trackpad, which implies a hardware keyboard. */
export function hasMouse(): boolean {
  return false;
}

export function hasTouchScreen(): boolean {
  return true;
}

/** Listens for Android's Back button, or for Esc in a browser. `listener` returns whether it handled the key. */
export function addCancelKeyListener(listener: () => boolean): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
  return () => subscription.remove();
}
