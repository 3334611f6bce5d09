import type { ReactNode } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FONTS, type ColorName } from '@/constants/theme';

function createTypeStyle(
  font: string,
  fontSize: number,
  lineHeight: number,
): { fontFamily: string; fontSize: number; lineHeight: number } {
  // Phones fall back to the system font for other scripts by themselves.
  return {
    fontFamily: Platform.OS === 'web' ? `${font}, system-ui, sans-serif` : font,
    fontSize,
    lineHeight,
  };
}

export const TYPE_STYLES = {
  wordmark: createTypeStyle(FONTS.heading, 27, 34),
  title: createTypeStyle(FONTS.headingStrong, 20, 26),
  section: createTypeStyle(FONTS.headingStrong, 16, 22),
  tabLabel: createTypeStyle(FONTS.heading, 12, 16),
  tabLabelStrong: createTypeStyle(FONTS.headingStrong, 12, 16),
  body: createTypeStyle(FONTS.body, 16, 22),
  bodyStrong: createTypeStyle(FONTS.bodyStrong, 16, 22),
  button: createTypeStyle(FONTS.bodyStrong, 15, 20),
  small: createTypeStyle(FONTS.body, 14, 20),
  smallStrong: createTypeStyle(FONTS.bodyStrong, 14, 20),
  caption: createTypeStyle(FONTS.body, 12, 16),
  captionStrong: createTypeStyle(FONTS.bodyStrong, 12, 16),
  timestamp: createTypeStyle(FONTS.body, 11, 14),
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE_STYLES;
  color?: ColorName;
  isCentered?: boolean;
  /** Marks the text as a heading. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  headingLevel,
  style,
  ...props
}: TextProps): ReactNode {
  const headingProps = headingLevel && { role: 'heading' as const, 'aria-level': headingLevel };
  return (
    <NativeText
      {...headingProps}
      {...props}
      style={[styles.text(variant, color), isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: keyof typeof TYPE_STYLES, color: ColorName) => ({
    ...TYPE_STYLES[variant],
    color: theme.colors[color],
  }),
  centered: { textAlign: 'center' },
}));
