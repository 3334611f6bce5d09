import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/gestures';

const MAX_DISTANCE = 20;

let previousTap = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/** Records a press, and returns whether it continues a double tap or double click. */
export function recordPress({ nativeEvent: { timestamp, pageX, pageY } }: GestureResponderEvent): boolean {
  const distance = Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY);
  const isRepeat = timestamp - previousTap.timestamp < DOUBLE_TAP_INTERVAL_MS && distance < MAX_DISTANCE;
  previousTap = { timestamp, pageX, pageY };
  return isRepeat;
}
