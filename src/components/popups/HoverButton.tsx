import { useState, type ReactNode } from 'react';
import { Platform, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton, type IconButtonProps } from '../primitives/IconButton';

export function useHover(): {
  isHovered: boolean;
  hoverProps: Pick<ViewProps, 'onPointerEnter' | 'onPointerLeave'>;
} {
  const [isHovered, setIsHovered] = useState(false);
  return {
    isHovered,
    hoverProps: {
      onPointerEnter: ({ nativeEvent }) => setIsHovered(nativeEvent.pointerType === 'mouse'),
      onPointerLeave: () => setIsHovered(false),
    },
  };
}

/** The mouse and keyboard route to a gesture. It shows while its row is hovered or while it has focus. */
export function HoverButton({
  isRevealed,
  style,
  ...props
}: IconButtonProps & { isRevealed: boolean }): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  if (Platform.OS !== 'web') return null;
  return (
    <IconButton
      color="secondaryText"
      {...props}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[style, !isRevealed && !isFocused && styles.concealed]}
    />
  );
}

const styles = StyleSheet.create({ concealed: { opacity: 0, pointerEvents: 'none' } });
