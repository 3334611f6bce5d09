import { Share } from 'react-native';

/** The origin of links into the app. The server also serves the web app. */
export function getAppOrigin(serverUrl: string): string {
  return serverUrl;
}

export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: url });
  return 'shared';
}
