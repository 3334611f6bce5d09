import { getAppOrigin, shareLink } from '@/platform/app-links';
import { getClient } from '../session/session-state';
import { showErrorToast, showToast } from '../toast';

export async function shareGroupLink(path: `/group/${string}` | `/invite/${string}`): Promise<void> {
  try {
    const outcome = await shareLink(getAppOrigin(getClient().rest.serverUrl) + path);
    if (outcome === 'copied') showToast('Link copied');
  } catch (error) {
    showErrorToast(error);
  }
}
