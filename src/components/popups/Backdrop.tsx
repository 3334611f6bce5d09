import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useIsArmed } from '../primitives/use-is-armed';

/** Not focusable: keyboards dismiss with Esc, and screen readers with their escape gesture. */
export function Backdrop({ isDimmed = true, onPress }: { isDimmed?: boolean; onPress(): void }): ReactNode {
  const isArmed = useIsArmed();
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => isArmed && onPress()}
      style={[styles.backdrop, isDimmed && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  dimmed: { backgroundColor: theme.colors.scrim },
}));
