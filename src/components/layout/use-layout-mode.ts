import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '@/constants/layout';

export function useLayoutMode(): { hasSidebar: boolean; hasSplitView: boolean } {
  const { width } = useWindowDimensions();
  return { hasSidebar: width >= BREAKPOINTS.sidebar, hasSplitView: width >= BREAKPOINTS.splitView };
}
