import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import type { ColorName } from '@/constants/theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
  /** Omit for a decorative icon. */
  label?: string;
}

export function Icon({ glyph: Glyph, size = 22, color = 'text', label }: IconProps): ReactNode {
  const { theme } = useUnistyles();
  const accessibilityProps = label
    ? { accessible: true, role: 'img' as const, 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps}>
      <Glyph size={size} color={theme.colors[color]} strokeWidth={size < 18 ? 2 : 1.75} />
    </View>
  );
}
