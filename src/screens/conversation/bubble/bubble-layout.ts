import { useWindowDimensions } from 'react-native';
import { useLayoutMode } from '@/components/layout/use-layout-mode';
import { SIZES } from '@/constants/layout';

/** Around media and cards. */
export const BUBBLE_PADDING = 4;
/** Added to `BUBBLE_PADDING` on both sides of text. */
export const TEXT_INSET = 10;
export const SENDER_AVATAR_SIZE = 30;
export const AVATAR_COLUMN_WIDTH = SENDER_AVATAR_SIZE + 8;

const MAX_WIDTH_FRACTION = 0.82;

/** Computed instead of measured, so that media has its final size in the first frame. */
export function useMaxBubbleWidth(hasAvatarColumn: boolean): number {
  const { width } = useWindowDimensions();
  const { hasSidebar, hasSplitView } = useLayoutMode();
  const paneWidth = width - (hasSidebar ? SIZES.sidebar : 0) - (hasSplitView ? SIZES.chatListPane : 0);
  const rowWidth = paneWidth - 2 * SIZES.conversationGutter;
  const freeWidth = rowWidth - SIZES.touchTarget - (hasAvatarColumn ? AVATAR_COLUMN_WIDTH : 0);
  return Math.min(Math.floor(rowWidth * MAX_WIDTH_FRACTION), freeWidth, SIZES.bubbleMaxWidth);
}
