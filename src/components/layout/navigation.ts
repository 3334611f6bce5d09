import { router, type Href } from 'expo-router';
import { navigateUnlessUnsaved } from '../forms/use-discard-confirmation';

/** A screen opened by its address has no history, so it falls back to its parent. */
export function navigateBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

export function dismissToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
}

/** The tabs lie beneath the stack, so navigating to one from above would push a second set of them. */
export function navigateToTab(href: Href): void {
  void navigateUnlessUnsaved(() => {
    dismissToTabs();
    router.navigate(href);
  });
}

/** Opens a chat directly above the tabs, so that Back leaves it for a list rather than for another chat. */
export function navigateToChat(conversationId: string, params?: { messageId: string }): void {
  void navigateUnlessUnsaved(() => {
    dismissToTabs();
    router.push({ pathname: '/chat/[id]', params: { id: conversationId, ...params } });
  });
}
