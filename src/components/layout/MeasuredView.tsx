import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Size } from '@/lib/attachments/media-layout';

const FILL_STYLE = { flex: 1, overflow: 'hidden' } as const;

/** Fills the remaining space, and renders its content once that has a size. */
export function MeasuredView({ children }: { children(size: Size): ReactNode }): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      style={FILL_STYLE}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {size.width > 0 && children(size)}
    </View>
  );
}
