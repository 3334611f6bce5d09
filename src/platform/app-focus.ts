import { AppState } from 'react-native';
import type { Unsubscribe } from '@/lib/async/event-channel';

export function isAppFocused(): boolean {
  return AppState.currentState === 'active';
}

export function addAppFocusListener(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
