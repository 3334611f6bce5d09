import type { Observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';

// More segments would be thinner than the gaps between them.
const SEGMENTS_PER_PAGE = 30;

/** The only part of the viewer that renders on every frame. */
function CurrentFill({ fraction$ }: { fraction$: Observable<number> }): ReactNode {
  const fraction = useValue(fraction$);
  return (
    <View style={{ width: `${fraction * 100}%` }}>
      <View style={styles.fill} />
    </View>
  );
}

interface StoryProgressProps {
  slideCount: number;
  currentIndex: number;
  /** The elapsed part of the current slide, from 0 to 1. */
  fraction$: Observable<number>;
}

export function StoryProgress({ slideCount, currentIndex, fraction$ }: StoryProgressProps): ReactNode {
  const percent = useValue(() => Math.floor(fraction$.get() * 10) * 10);
  const currentSegment = currentIndex % SEGMENTS_PER_PAGE;
  const segmentCount = Math.min(SEGMENTS_PER_PAGE, slideCount - currentIndex + currentSegment);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Story ${currentIndex + 1} of ${slideCount}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.segments}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={styles.segment}>
          <View style={styles.track} />
          {index < currentSegment && <View style={styles.fill} />}
          {index === currentSegment && <CurrentFill fraction$={fraction$} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  segments: {
    flexDirection: 'row',
    gap: 3,
    marginHorizontal: SIZES.gutter,
    marginVertical: 12,
    overflow: 'hidden',
  },
  segment: { flex: 1, height: 3, borderRadius: 2, overflow: 'hidden' },
  track: { position: 'absolute', inset: 0, opacity: 0.35, backgroundColor: theme.colors.white },
  fill: { height: 3, backgroundColor: theme.colors.white },
}));
