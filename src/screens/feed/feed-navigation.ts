import type { PostKind } from '@protocol/feed';
import { router } from 'expo-router';
import { navigateToTab } from '@/components/layout/navigation';
import type { ButtonProps } from '@/components/primitives/Button';

export function navigateToComposer(kind: PostKind): void {
  router.push({ pathname: '/compose', params: { kind } });
}

export function navigateToPost(postId: string): void {
  router.push({ pathname: '/post/[id]', params: { id: postId } });
}

export function navigateToStories(authorId: string): void {
  router.push({ pathname: '/story/[id]', params: { id: authorId } });
}

export const GO_TO_FEED_BUTTON: ButtonProps = { label: 'Go to Feed', onPress: () => navigateToTab('/feed') };
