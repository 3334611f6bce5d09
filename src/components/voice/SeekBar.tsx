import { SECOND_MS } from '@protocol/limits';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { formatDuration } from '@/lib/text/quantity-labels';

const STEP_MS = 5 * SECOND_MS;
const THUMB_SIZE = 14;
// Below the thresholds of the bubble's own swipe and long-press.
const DRAG_THRESHOLD = 6;
const MAX_TAP_DURATION_MS = 300;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** By key or accessibility action. */
const SEEK_OFFSETS_MS: Record<string, number> = {
  increment: STEP_MS,
  ArrowRight: STEP_MS,
  ArrowUp: STEP_MS,
  End: Infinity,
  decrement: -STEP_MS,
  ArrowLeft: -STEP_MS,
  ArrowDown: -STEP_MS,
  Home: -Infinity,
};

interface SeekBarProps {
  positionMs: number;
  durationMs: number;
  color: ColorName;
  onSeek(positionMs: number): void;
}

export function SeekBar({ positionMs, durationMs, color, onSeek }: SeekBarProps): ReactNode {
  const [width, setWidth] = useState(1);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const clampPosition = (unclampedMs: number): number => Math.min(durationMs, Math.max(0, unclampedMs));
  const shownPositionMs = clampPosition(dragPositionMs ?? positionMs);

  const getPositionAt = (x: number): number => clampPosition((x / width) * durationMs);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDragPositionMs(getPositionAt(x)))
    .onEnd(({ x }) => onSeek(getPositionAt(x)))
    .onFinalize(() => setDragPositionMs(null));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd(({ x }) => onSeek(getPositionAt(x)));

  function seekByCommand(command: string): void {
    onSeek(clampPosition(positionMs + (SEEK_OFFSETS_MS[command] ?? 0)));
  }

  function handleKeyDown(event: { key: string; preventDefault(): void }): void {
    if (!(event.key in SEEK_OFFSETS_MS)) return;
    event.preventDefault();
    seekByCommand(event.key);
  }

  const fraction = durationMs > 0 ? shownPositionMs / durationMs : 0;
  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        focusable
        role="slider"
        aria-label="Position in voice note"
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs / SECOND_MS)}
        aria-valuenow={Math.round(shownPositionMs / SECOND_MS)}
        aria-valuetext={`${formatDuration(shownPositionMs)} of ${formatDuration(durationMs)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => seekByCommand(nativeEvent.actionName)}
        {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.bar(color)}
      >
        <View style={[styles.track(color), { flexGrow: fraction }]} />
        <View style={styles.thumb(color)} />
        <View style={[styles.track(color), styles.remainingTrack, { flexGrow: 1 - fraction }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (color: ColorName) => ({
    flex: 1,
    height: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    cursor: 'pointer',
    borderRadius: 8,
    outlineColor: theme.colors[color],
  }),
  track: (color: ColorName) => ({
    height: 4,
    borderRadius: 2,
    backgroundColor: theme.colors[color],
  }),
  remainingTrack: { opacity: 0.35 },
  thumb: (color: ColorName) => ({
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -2,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: theme.colors[color],
  }),
}));
