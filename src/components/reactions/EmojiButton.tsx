import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';

interface EmojiButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  emoji: string;
  label: string;
  isSelected?: boolean;
}

export function EmojiGlyph({ emoji }: { emoji: string }): ReactNode {
  return (
    <Text maxScale={1} selectable={false} style={styles.glyph}>
      {emoji}
    </Text>
  );
}

export function EmojiButton({ emoji, label, isSelected = false, ...props }: EmojiButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, isSelected && styles.selected]}>
      <EmojiGlyph emoji={emoji} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.touchTarget / 2,
  },
  selected: { borderWidth: 1, borderColor: theme.colors.accentText, backgroundColor: theme.colors.highlight },
  glyph: { fontSize: 26, lineHeight: 34 },
}));
