import { use, type ReactNode } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/constants/theme';
import { MAX_TEXT_SCALE, TYPE_VARIANTS, type TypeVariantName } from '@/constants/typography';
import { toFontLength } from '@/platform/text-scale';
import { TextScaleLimit } from './TextScaleLimit';

export function getTypeStyle(
  variant: TypeVariantName,
  maxScale = TYPE_VARIANTS[variant].maxScale,
): { fontFamily: string; fontSize: number; lineHeight: number } {
  const { font, size, lineHeight } = TYPE_VARIANTS[variant];
  return {
    // Phones fall back to the system font for other scripts by themselves.
    fontFamily: Platform.OS === 'web' ? `${font}, system-ui, sans-serif` : font,
    fontSize: toFontLength(size, maxScale),
    lineHeight: toFontLength(lineHeight, maxScale),
  };
}

export interface TextProps extends Omit<NativeTextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  variant?: TypeVariantName;
  color?: ColorName;
  isCentered?: boolean;
  /** Marks the text as a heading. */
  headingLevel?: 1 | 2 | 3;
  /** `TextScaleLimit` for this text alone. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  headingLevel,
  maxScale = MAX_TEXT_SCALE,
  style,
  ...props
}: TextProps): ReactNode {
  const headingProps = headingLevel && { role: 'heading' as const, 'aria-level': headingLevel };
  const scaleLimit = Math.min(maxScale, TYPE_VARIANTS[variant].maxScale, use(TextScaleLimit));
  return (
    <NativeText
      {...headingProps}
      {...props}
      maxFontSizeMultiplier={scaleLimit}
      style={[styles.text(variant, color, scaleLimit), isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TypeVariantName, color: ColorName, maxScale: number) => ({
    ...getTypeStyle(variant, maxScale),
    color: theme.colors[color],
  }),
  centered: { textAlign: 'center' },
}));
