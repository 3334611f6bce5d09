import { useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { recordPress } from '@/platform/repeated-press';

let pressCount = 0;

function acceptPress(event: GestureResponderEvent, pressCountAtMount: number): boolean {
  const hasJustAppeared = pressCountAtMount === pressCount;
  pressCount++;
  const isRepeat = recordPress(event);
  return !(isRepeat && hasJustAppeared);
}

/** Returns a filter that rejects the second tap of a double tap when the first one made the control appear. */
export function usePressFilter(): (event: GestureResponderEvent) => boolean {
  const [pressCountAtMount] = useState(() => pressCount);
  return (event) => acceptPress(event, pressCountAtMount);
}
