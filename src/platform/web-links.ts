import { openBrowserAsync } from 'expo-web-browser';

/** Native text has no anchor attributes. */
export function getAnchorProps(_url: string): object {
  return {};
}

export async function openInBrowser(url: string): Promise<void> {
  await openBrowserAsync(url);
}
