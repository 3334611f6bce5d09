import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconGlyph;
  color?: ColorName;
  /** The round green action. */
  isFilled?: boolean;
}

export function IconButton({
  label,
  icon,
  color = 'text',
  isFilled = false,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      feedback={isFilled ? 'fade' : 'highlight'}
      {...props}
      style={[styles.button, isFilled && styles.filled, style]}
    >
      <Icon glyph={icon} color={isFilled ? 'onAccent' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: theme.colors.accent },
}));
