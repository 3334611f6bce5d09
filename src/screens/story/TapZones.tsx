import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const HOLD_DELAY_MS = 250;

interface TapZonesProps {
  onPrevious(): void;
  onNext(): void;
  onHoldChange(isHeld: boolean): void;
}

/** Fills its parent. A tap on the first third goes back, a tap elsewhere goes on, and holding pauses. */
export function TapZones({ onPrevious, onNext, onHoldChange }: TapZonesProps): ReactNode {
  const zoneProps = {
    role: 'button',
    delayLongPress: HOLD_DELAY_MS,
    onLongPress: () => onHoldChange(true),
    onPressOut: () => onHoldChange(false),
  } as const;
  return (
    <View style={styles.zones}>
      <Pressable {...zoneProps} aria-label="Previous story" onPress={onPrevious} style={styles.previous} />
      <Pressable {...zoneProps} aria-label="Next story" onPress={onNext} style={styles.next} />
    </View>
  );
}

const styles = StyleSheet.create({
  zones: { position: 'absolute', inset: 0, flexDirection: 'row' },
  previous: { flex: 1 },
  next: { flex: 2 },
});
