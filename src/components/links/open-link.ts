import { router, type Href } from 'expo-router';
import type { GestureResponderEvent } from 'react-native';
import { getAppRoute } from '@/lib/links/app-links';
import { parseWebUrl } from '@/lib/links/web-url';
import { getAnchorProps, openInBrowser } from '@/platform/web-links';
import { listAppUrls } from '@/state/links/app-urls';
import { showErrorToast } from '@/state/toast';

/** Opens an http or https URL: one of the app's own screens in the app, and any other in a browser. */
function openLink(url: string): void {
  const webUrl = parseWebUrl(url);
  const route = getAppRoute(url, listAppUrls());
  if (route) router.push(route as Href);
  else if (webUrl) openInBrowser(webUrl.href).catch(showErrorToast);
}

/** Props that make a text or a touchable a link to `url`. */
export function createLinkProps(url: string): { role: 'link'; onPress(event?: GestureResponderEvent): void } {
  return {
    ...getAnchorProps(url),
    role: 'link',
    onPress(event) {
      event?.preventDefault();
      openLink(url);
    },
  };
}
