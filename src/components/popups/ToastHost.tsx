import { useValue } from '@legendapp/state/react';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { toast$ } from '@/state/toast';
import { Text } from '../primitives/Text';

const BASE_DURATION_MS = 3500;
const DURATION_PER_CHARACTER_MS = 40;

/** Toasts sit below the header, where neither the keyboard nor the composer can cover them. */
export function ToastHost(): ReactNode {
  const toast = useValue(toast$);
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => toast$.set(null),
      BASE_DURATION_MS + toast.text.length * DURATION_PER_CHARACTER_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  return (
    <View style={styles.overlay}>
      <View role="alert" style={styles.toast}>
        <Text variant="small" color="page">
          {toast.text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  overlay: {
    position: 'absolute',
    top: runtime.insets.top + SIZES.header,
    left: SIZES.gutter,
    right: SIZES.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: SIZES.popupRadius,
    backgroundColor: theme.colors.text,
  },
}));
