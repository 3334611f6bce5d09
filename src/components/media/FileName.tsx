import type { ReactNode } from 'react';
import { Text, type TextProps } from '../primitives/Text';

/** One line. A long name is cut in the middle, so that its extension stays visible. */
export function FileName({
  fileName,
  ...textProps
}: { fileName: string } & Pick<TextProps, 'variant' | 'color'>): ReactNode {
  return (
    <Text {...textProps} numberOfLines={1} ellipsizeMode="middle">
      {fileName}
    </Text>
  );
}
