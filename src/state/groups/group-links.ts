import { router } from 'expo-router';
import { parseGroupLink, type GroupLinkPath } from '@/lib/groups/group-links';
import { getAppOrigin, shareLink } from '@/platform/app-links';
import { getClient } from '../session/session-state';
import { showErrorToast, showToast } from '../toast';

/** Navigates and returns true if `url` is a group or invite link of this app. */
export function openAppLink(url: string): boolean {
  const path = parseGroupLink(url, getAppOrigin(getClient().rest.serverUrl));
  if (path) router.push(path);
  return path !== null;
}

export async function shareGroupLink(path: GroupLinkPath): Promise<void> {
  try {
    const outcome = await shareLink(getAppOrigin(getClient().rest.serverUrl) + path);
    if (outcome === 'copied') showToast('Link copied');
  } catch (error) {
    showErrorToast(error);
  }
}
