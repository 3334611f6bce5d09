import type { GestureResponderEvent } from 'react-native';
import { playLightHaptic } from '@/platform/haptics';

/** A point in window coordinates. */
export interface Anchor {
  x: number;
  y: number;
}

const LONG_PRESS_DELAY_MS = 350;

// Not per trigger: opening the menu re-renders the row between the long-press and the end of the touch.
let hasLongPressFired = false;

export function getPressAnchor({ nativeEvent, target }: GestureResponderEvent): Anchor {
  if (nativeEvent.pageX) return { x: nativeEvent.pageX, y: nativeEvent.pageY };
  // A press from the keyboard has no pointer position.
  const { left, bottom } = target.getBoundingClientRect();
  return { x: left, y: bottom };
}

export interface MenuTriggerProps {
  delayPressIn: number;
  delayLongPress: number;
  onLongPress(event: GestureResponderEvent): void;
  onTouchStart(): void;
  onTouchEnd(event: GestureResponderEvent): void;
  onContextMenu(event: GestureResponderEvent): void;
}

/** Pressable props that open a menu on long-press and on right-click. */
export function createMenuTriggerProps(openMenu: (anchor: Anchor) => unknown): MenuTriggerProps {
  return {
    // react-native-web ignores moves during this delay, so a quick swipe would not cancel the long-press.
    delayPressIn: 0,
    delayLongPress: LONG_PRESS_DELAY_MS,
    onTouchStart() {
      hasLongPressFired = false;
    },
    onTouchEnd(event) {
      // Otherwise a browser clicks the menu item that has appeared under the finger.
      if (hasLongPressFired && event.cancelable) event.preventDefault();
    },
    onLongPress(event) {
      hasLongPressFired = true;
      playLightHaptic();
      openMenu(getPressAnchor(event));
    },
    onContextMenu(event) {
      event.preventDefault();
      event.stopPropagation();
      // Mobile browsers also fire this for a long-press, which has opened the menu already.
      const isTouch = 'pointerType' in event.nativeEvent && event.nativeEvent.pointerType === 'touch';
      if (!isTouch) openMenu(getPressAnchor(event));
    },
  };
}
