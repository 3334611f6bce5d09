import { parseWebUrl } from './web-url';

/** Screens that only show something. A link in someone else's message must not start an action. */
const SHAREABLE_PATH = /^\/(group|invite|user|post)\/[\w-]+\/?$/;

export function isAppUrl(url: string, appUrls: string[]): boolean {
  const origin = parseWebUrl(url)?.origin;
  return origin !== undefined && appUrls.some((appUrl) => parseWebUrl(appUrl)?.origin === origin);
}

/** The route that `url` names, or null when it is not a shareable screen at one of `appUrls`. */
export function getAppRoute(url: string, appUrls: string[]): string | null {
  const pathname = parseWebUrl(url)?.pathname ?? '';
  return isAppUrl(url, appUrls) && SHAREABLE_PATH.test(pathname) ? pathname : null;
}
