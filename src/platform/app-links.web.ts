import { setStringAsync } from 'expo-clipboard';

export function getAppOrigin(): string {
  return location.origin;
}

/** Most desktop browsers have no share sheet. */
export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  await setStringAsync(url);
  return 'copied';
}
