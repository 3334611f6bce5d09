import { getAppOrigin } from '@/platform/app-links';
import { getClient } from '../session/session-state';

/** The server's URL and the app's own, which differ when the web app is hosted apart from the API. */
export function listAppUrls(): string[] {
  const { serverUrl } = getClient().rest;
  return [serverUrl, getAppOrigin(serverUrl)];
}
