import type { Observable } from '@legendapp/state';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { getSlideDurationMs, type StorySlide } from '@/lib/feed/story-slides';
import { StoryPhoto } from './StoryPhoto';
import { StoryCaption, StoryText } from './StoryText';
import { useSlideTimer } from './use-slide-timer';

interface SlideContentProps {
  slide: StorySlide;
  /** Receives the elapsed part of the slide, from 0 to 1. */
  fraction$: Observable<number>;
  isPaused: boolean;
  tapZones: ReactNode;
  onEnd(): void;
}

/** Mount one per slide. */
export function SlideContent({ slide, fraction$, isPaused, tapZones, onEnd }: SlideContentProps): ReactNode {
  const { story, attachment } = slide;
  const [isPhotoLoaded, setIsPhotoLoaded] = useState(false);
  useLayoutEffect(() => void fraction$.set(0), [fraction$]);
  useSlideTimer({
    fraction$,
    durationMs: getSlideDurationMs(slide),
    isRunning: !isPaused && (attachment === null || isPhotoLoaded),
    onEnd,
  });

  if (!attachment) return <StoryText text={story.text} tapZones={tapZones} />;
  return (
    <>
      <View style={styles.media}>
        {tapZones}
        {attachment.kind === 'video' ? (
          <VideoPlayer
            attachment={attachment}
            startsPlaying
            isPaused={isPaused}
            hasControls={false}
            onProgress={(fraction) => fraction$.set(fraction)}
            onEnd={onEnd}
          />
        ) : (
          <StoryPhoto attachment={attachment} onLoad={() => setIsPhotoLoaded(true)} />
        )}
      </View>
      {story.text !== '' && <StoryCaption text={story.text} />}
    </>
  );
}

const styles = StyleSheet.create({ media: { flex: 1, marginTop: 12 } });
