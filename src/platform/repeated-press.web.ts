import type { GestureResponderEvent } from 'react-native';

/** The browser counts clicks itself, at the user's double-click speed. */
export function recordPress({ nativeEvent }: GestureResponderEvent): boolean {
  return nativeEvent instanceof MouseEvent && nativeEvent.detail > 1;
}
