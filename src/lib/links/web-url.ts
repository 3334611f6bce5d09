import { toASCII } from 'punycode.js';

/** Returns null unless `input`, resolved against `baseUrl`, is a valid http or https URL. */
export function parseWebUrl(input: string, baseUrl?: string): URL | null {
  try {
    const url = new URL(input, baseUrl);
    if (url.protocol !== 'http:' && url.protocol !== 'https:') return null;
    // Expo's URL implementation does not encode international host names.
    url.hostname = toASCII(url.hostname.normalize('NFKC'));
    return url;
  } catch {
    return null;
  }
}
