import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../primitives/Icon';

/** Decorative: the row around it carries the role and the checked state. */
export function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon glyph={Check} size={16} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 1,
    borderColor: theme.colors.secondaryText,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accent },
}));
