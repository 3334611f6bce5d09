import type { Story } from '@protocol/feed';
import { SECOND_MS } from '@protocol/limits';
import type { Attachment } from '@protocol/message-content';

const MIN_SLIDE_DURATION_MS = 6 * SECOND_MS;
const READING_MS_PER_CHARACTER = 60;

/** One screen of the viewer: a text story, or one photo or video of a story. */
export interface StorySlide {
  key: string;
  story: Story;
  attachment: Attachment | null;
}

export function listStorySlides(stories: Story[]): StorySlide[] {
  return stories.flatMap((story) =>
    (story.media.length > 0 ? story.media : [null]).map((attachment, index) => ({
      key: `${story.id}/${index}`,
      story,
      attachment,
    })),
  );
}

/** For a slide that has expired or was deleted, the index of the one that followed it, or else of the last one. */
export function findSlideIndex(slides: StorySlide[], slide: StorySlide): number {
  const index = slides.findIndex(({ key }) => key === slide.key);
  if (index >= 0) return index;
  const nextIndex = slides.findIndex(({ story }) => story.createdAt > slide.story.createdAt);
  return nextIndex >= 0 ? nextIndex : slides.length - 1;
}

/** For text and photos. A video slide lasts as long as its video. */
export function getSlideDurationMs({ story }: StorySlide): number {
  return Math.max(MIN_SLIDE_DURATION_MS, story.text.length * READING_MS_PER_CHARACTER);
}
