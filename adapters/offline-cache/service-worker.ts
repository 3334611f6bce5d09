import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Every file of the web build, supplied by scripts/build.ts. */
declare const PRECACHE_MANIFEST: PrecacheEntry[];

/** Pages come from the network when it answers, so that a release takes effect on the next load. */
async function loadPage({ request }: { request: Request }): Promise<Response> {
  const response = await fetch(request).catch(() => Response.error());
  const isServerUnreachable = response.type === 'error' || response.status >= 500;
  return (isServerUnreachable && (await matchPrecache('/index.html'))) || response;
}

registerRoute(new NavigationRoute(loadPage));
precacheAndRoute(PRECACHE_MANIFEST);
