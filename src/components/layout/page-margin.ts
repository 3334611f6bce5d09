import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';

/** The width of the empty space on each side of a screen's column. */
export const PageMarginContext = createContext(0);

/** Extends a scroll view across the page's margins, so that it scrolls from there too. Its content stays in the column. */
export function usePageScrollStyles(): { scrollViewStyle: ViewStyle; contentStyle: ViewStyle } {
  const margin = use(PageMarginContext);
  return {
    scrollViewStyle: { flex: 1, marginLeft: -margin, marginRight: -margin },
    contentStyle: { paddingLeft: margin, paddingRight: margin },
  };
}
