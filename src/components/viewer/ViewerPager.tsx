import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';
import { SIZES } from '@/constants/layout';
import type { Size } from '@/lib/attachments/media-layout';
import { IconButton } from '../primitives/IconButton';
import { useKeyHandlers } from './desktop-input';
import { PageFrame } from './PageFrame';
import type { PageStep, ViewerItem } from './viewer-item';
import { ViewerPage } from './ViewerPage';

const PAGE_GAP = 16;
const SETTLE_ANIMATION = { duration: 200 };
const AXIS_LOCK_DISTANCE = 4;
const SWIPE_THRESHOLD = 90;
// A flick counts as the distance that it would cover in this time.
const FLICK_PROJECTION_SECONDS = 0.15;
// A drag that starts on a video's seek bar belongs to the player.
const VIDEO_CONTROLS_HEIGHT = 180;
const FILL_STYLE = { flex: 1 };

interface ViewerPagerProps<Item> {
  /** The previous, the current and the next item. */
  pages: [Item | undefined, Item, Item | undefined];
  size: Size;
  startsPlaying: boolean;
  onSelect(item: Item): void;
  onDismiss(): void;
}

/** A horizontal swipe turns the page and a vertical one dismisses, except while a photo is zoomed. */
export function ViewerPager<Item extends ViewerItem>({
  pages,
  size,
  startsPlaying,
  onSelect,
  onDismiss,
}: ViewerPagerProps<Item>): ReactNode {
  const [previous, current, next] = pages;
  // Counted from the first page shown rather than by index, so pages stay put when the list changes.
  const [pageNumber, setPageNumber] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const position = useSharedValue(0);
  const pullDistance = useSharedValue(0);
  const swipeAxis = useSharedValue<'horizontal' | 'vertical' | null>(null);
  const pageStride = size.width + PAGE_GAP;

  function turnPage(step: PageStep | 0): void {
    const target = step === 0 ? undefined : pages[1 + step];
    position.set(withTiming(target ? pageNumber + step : pageNumber, SETTLE_ANIMATION));
    if (!target) return;
    setPageNumber(pageNumber + step);
    onSelect(target);
  }

  const swipe = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .hitSlop({ bottom: current.attachment.kind === 'video' ? -VIDEO_CONTROLS_HEIGHT : 0 })
    .onStart(() => swipeAxis.set(null))
    .onUpdate(({ translationX, translationY }) => {
      if (swipeAxis.get() === null && Math.hypot(translationX, translationY) >= AXIS_LOCK_DISTANCE)
        swipeAxis.set(Math.abs(translationY) > Math.abs(translationX) ? 'vertical' : 'horizontal');
      if (swipeAxis.get() === 'vertical') pullDistance.set(translationY);
      if (swipeAxis.get() === 'horizontal') position.set(pageNumber - translationX / pageStride);
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, isCompleted) => {
      const isVertical = swipeAxis.get() === 'vertical';
      const distance = isVertical
        ? translationY + velocityY * FLICK_PROJECTION_SECONDS
        : translationX + velocityX * FLICK_PROJECTION_SECONDS;
      if (!isCompleted || Math.abs(distance) < SWIPE_THRESHOLD) {
        pullDistance.set(withTiming(0, SETTLE_ANIMATION));
        scheduleOnRN(turnPage, 0);
      } else if (isVertical) scheduleOnRN(onDismiss);
      else scheduleOnRN(turnPage, distance > 0 ? -1 : 1);
    });
  useKeyHandlers(isZoomed ? {} : { ArrowLeft: () => turnPage(-1), ArrowRight: () => turnPage(1) });

  return (
    <>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={FILL_STYLE}>
          {pages.map(
            (item, index) =>
              item && (
                <PageFrame
                  key={item.key}
                  pageNumber={pageNumber + index - 1}
                  pageStride={pageStride}
                  position={position}
                  pullDistance={pullDistance}
                  isCurrent={item === current}
                >
                  <ViewerPage
                    item={item}
                    isCurrent={item === current}
                    startsPlaying={startsPlaying}
                    isZoomed={isZoomed}
                    onZoomedChange={setIsZoomed}
                  />
                </PageFrame>
              ),
          )}
        </View>
      </GestureDetector>
      {previous && (
        <IconButton
          label="Previous"
          icon={ChevronLeft}
          color="white"
          feedback="fade"
          onPress={() => turnPage(-1)}
          style={[styles.pageButton, styles.previousButton]}
        />
      )}
      {next && (
        <IconButton
          label="Next"
          icon={ChevronRight}
          color="white"
          feedback="fade"
          onPress={() => turnPage(1)}
          style={[styles.pageButton, styles.nextButton]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  pageButton: {
    position: 'absolute',
    top: '50%',
    marginTop: -SIZES.touchTarget / 2,
    backgroundColor: theme.colors.mediaOverlay,
  },
  previousButton: { left: 8 },
  nextButton: { right: 8 },
}));
