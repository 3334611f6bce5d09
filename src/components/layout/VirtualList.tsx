import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactNode, Ref } from 'react';
import { Platform } from 'react-native';
import { usePageScrollStyles } from './page-margin';

type VirtualListProps<Item> = LegendListProps<Item> & { ref?: Ref<LegendListRef> };

/** A vertical list that fills the remaining space. */
export function VirtualList<Item>({
  keyboardDismissMode = 'on-drag',
  automaticallyAdjustKeyboardInsets,
  contentContainerStyle,
  ...props
}: VirtualListProps<Item>): ReactNode {
  const { scrollViewStyle, contentStyle } = usePageScrollStyles();
  const keyboardProps = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode,
    automaticallyAdjustKeyboardInsets,
  } as const;
  return (
    <LegendList
      recycleItems={false}
      // The library's web build would pass these to the DOM as unknown attributes.
      {...(Platform.OS !== 'web' && keyboardProps)}
      {...props}
      style={scrollViewStyle}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
    />
  );
}
