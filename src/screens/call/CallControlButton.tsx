import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconGlyph } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { MAX_COMPACT_SCALE } from '@/constants/typography';
import { CALL_SURFACE_COLOR } from './call-colors';

const DIAMETER = 56;

interface CallControlButtonProps {
  label: string;
  icon: IconGlyph;
  tone?: 'neutral' | 'accept' | 'danger';
  /** Makes the button a toggle. */
  isOn?: boolean;
  onPress(): void;
}

export function CallControlButton({
  label,
  icon,
  tone = 'neutral',
  isOn,
  onPress,
}: CallControlButtonProps): ReactNode {
  return (
    <Touchable
      feedback="fade"
      // Browsers read the first, and phones the second.
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, styles[tone], isOn && styles.on]}>
        <Icon glyph={icon} size={24} color={isOn || tone === 'accept' ? 'onAccent' : 'white'} />
      </View>
      <Text variant="caption" color="white" isCentered maxScale={MAX_COMPACT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { flex: 1, maxWidth: 96, alignItems: 'center', gap: 6, borderRadius: 12 },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  neutral: { backgroundColor: CALL_SURFACE_COLOR },
  accept: { backgroundColor: theme.colors.accent },
  danger: { backgroundColor: theme.colors.dangerFill },
  on: { backgroundColor: theme.colors.white },
}));
