import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

interface PageFrameProps {
  pageNumber: number;
  pageStride: number;
  /** The page number in the viewport. It is fractional during a swipe. */
  position: SharedValue<number>;
  pullDistance: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
}

/** Each page has its own transform: Android's native video controls get no touches outside an ancestor's bounds. */
export function PageFrame({
  pageNumber,
  pageStride,
  position,
  pullDistance,
  isCurrent,
  children,
}: PageFrameProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (pageNumber - position.get()) * pageStride },
      { translateY: pullDistance.get() },
    ],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[FRAME_STYLE, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
