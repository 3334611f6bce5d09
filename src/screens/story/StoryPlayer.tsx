import { useObservable, useValue } from '@legendapp/state/react';
import { markStorySeenEndpoint } from '@protocol/feed';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { navigateBack } from '@/components/layout/navigation';
import { usePageTitle } from '@/components/layout/use-page-title';
import { MenuButton } from '@/components/popups/MenuButton';
import { IconButton } from '@/components/primitives/IconButton';
import { Text } from '@/components/primitives/Text';
import { TextScaleLimit } from '@/components/primitives/TextScaleLimit';
import { useKeyHandlers } from '@/components/viewer/desktop-input';
import { SIZES } from '@/constants/layout';
import { MAX_BAR_SCALE } from '@/constants/typography';
import { findSlideIndex, type StorySlide } from '@/lib/feed/story-slides';
import { isAppFocused$ } from '@/state/app-focus';
import { hasOpenPopups } from '@/state/popups';
import { getClient } from '@/state/session/session-state';
import { AuthorLine } from '../feed/AuthorLine';
import { listPostActions } from '../feed/post-flows';
import { SlideContent } from './SlideContent';
import { StoryProgress } from './StoryProgress';
import { TapZones } from './TapZones';

const CONTROL_PROPS = { color: 'white', feedback: 'fade' } as const;

function closePlayer(): void {
  navigateBack('/feed');
}

function useMarkStorySeen(storyId: string | undefined): void {
  useEffect(() => {
    const client = getClient();
    if (storyId) client.runInBackground(client.rest.callEndpoint(markStorySeenEndpoint, { storyId }));
  }, [storyId]);
}

/** Plays one author's slides from the first unseen one, and closes after the last. */
export function StoryPlayer({ slides }: { slides: StorySlide[] }): ReactNode {
  const [chosenSlide, setChosenSlide] = useState(() => slides.find(({ story }) => !story.isSeen));
  const [isPausedByUser, setIsPausedByUser] = useState(false);
  const [isHeld, setIsHeld] = useState(false);
  const fraction$ = useObservable(0);
  const isFocused = useIsFocused();
  const isCovered = useValue(hasOpenPopups) || !isFocused;
  const isAppFocused = useValue(isAppFocused$);
  const index = chosenSlide ? findSlideIndex(slides, chosenSlide) : 0;
  const slide = slides[index];

  function moveSlide(offset: number): void {
    const target = slides[Math.max(0, index + offset)];
    if (target) setChosenSlide(target);
    else closePlayer();
  }

  useKeyHandlers(
    isCovered ? {} : { ArrowLeft: () => moveSlide(-1), ArrowRight: () => moveSlide(1), Escape: closePlayer },
  );
  usePageTitle('Story');
  useMarkStorySeen(slide?.story.id);
  if (!slide) return null;

  return (
    <View style={[styles.page, slide.attachment === null && styles.textPage]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.column}>
        <Text
          headingLevel={1}
          color="white"
          style={styles.visuallyHidden}
        >{`Story by ${slide.story.author.displayName}`}</Text>
        <StoryProgress slideCount={slides.length} currentIndex={index} fraction$={fraction$} />
        <TextScaleLimit value={MAX_BAR_SCALE}>
          <AuthorLine publication={slide.story} isOnDarkSurface>
            <IconButton
              {...CONTROL_PROPS}
              label={isPausedByUser ? 'Play' : 'Pause'}
              icon={isPausedByUser ? Play : Pause}
              onPress={() => setIsPausedByUser(!isPausedByUser)}
            />
            <MenuButton
              {...CONTROL_PROPS}
              label="Story options"
              actions={listPostActions('story', slide.story)}
            />
            <IconButton {...CONTROL_PROPS} label="Close" icon={X} onPress={closePlayer} />
          </AuthorLine>
        </TextScaleLimit>
        <SlideContent
          key={slide.key}
          slide={slide}
          fraction$={fraction$}
          isPaused={isPausedByUser || isHeld || isCovered || !isAppFocused}
          tapZones={
            <TapZones onPrevious={() => moveSlide(-1)} onNext={() => moveSlide(1)} onHoldChange={setIsHeld} />
          }
          onEnd={() => moveSlide(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  page: {
    flex: 1,
    alignItems: 'center',
    paddingTop: runtime.insets.top,
    paddingBottom: runtime.insets.bottom,
    backgroundColor: theme.colors.black,
  },
  visuallyHidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  textPage: { backgroundColor: theme.colors.outgoingBubble },
  column: { flex: 1, width: '100%', maxWidth: SIZES.contentMaxWidth },
}));
