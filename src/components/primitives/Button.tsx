import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LEAF_CORNERS, SIZES } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { Icon, type IconGlyph } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  leaf: 'text',
  danger: 'white',
  text: 'accentText',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconGlyph;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const color = LABEL_COLORS[variant];
  const isFilled = variant === 'primary' || variant === 'danger';
  return (
    <Touchable
      {...props}
      feedback={isFilled ? 'fade' : 'highlight'}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <View aria-hidden>
          <Spinner color={color} />
        </View>
      ) : (
        icon && <Icon glyph={icon} size={18} color={color} />
      )}
      <Text variant="button" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    ...LEAF_CORNERS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 18,
    paddingVertical: 8,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: theme.colors.accent },
  danger: { backgroundColor: theme.colors.dangerFill },
  leaf: { borderWidth: 1, borderColor: theme.colors.secondaryText },
  text: { paddingHorizontal: 12 },
}));
