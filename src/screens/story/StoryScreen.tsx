import { useValue } from '@legendapp/state/react';
import { useLocalSearchParams } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { LoadingView, StatusView } from '@/components/layout/StatusView';
import { listStorySlides } from '@/lib/feed/story-slides';
import { isOnline$ } from '@/state/connection';
import { useUserStories } from '@/state/feed/feed-queries';
import { GO_TO_FEED_BUTTON } from '../feed/feed-navigation';
import { StoryPlayer } from './StoryPlayer';

export function StoryScreen(): ReactNode {
  const { id: authorId } = useLocalSearchParams<{ id: string }>();
  const stories = useUserStories(authorId);
  // The player starts at the first unseen story, which a cached list may not have yet.
  const isAwaitingFreshList = useValue(isOnline$) && !stories.isFetchedAfterMount;
  const slides = listStorySlides(stories.data ?? []);
  if (!isAwaitingFreshList && slides.length > 0) return <StoryPlayer key={authorId} slides={slides} />;

  return (
    <Screen title="Story" backHref="/feed">
      {isAwaitingFreshList ? (
        <LoadingView />
      ) : (
        <QueryView query={stories}>
          {() => (
            <StatusView
              icon={Hourglass}
              title="This story is gone"
              description="Stories disappear after 24 hours."
              action={GO_TO_FEED_BUTTON}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
