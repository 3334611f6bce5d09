import { fromBase64 } from '@exodus/bytes/base64.js';
import type { Clock } from '@protocol/clock';
import { matchesError } from '@protocol/errors';
import {
  LINK_PREVIEW_ERRORS,
  LINK_PREVIEW_LIMITS,
  PREVIEW_ACCEPT_HEADER,
  PREVIEW_USER_AGENT,
  readPreviewBody,
  relayPreviewResourceEndpoint,
} from '@protocol/link-previews';
import { create as createAxios, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { RestClient } from '../api/rest-client';
import { waitForDelay } from '../async/wait-for-delay';
import { parseWebUrl } from './web-url';

export interface WebResource {
  /** The URL after redirects. */
  finalUrl: string;
  contentType: string;
  body: Uint8Array;
}

/** Resolves to null when the site answers with anything but a page or an image within the limits. */
export type FetchResource = (url: string, signal: AbortSignal) => Promise<WebResource | null>;

/** The request failed or timed out. In a browser, this includes a site that sends no CORS headers. */
export class SiteUnreachableError extends Error {
  override name = 'SiteUnreachableError';
}

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

// A browser hides redirects from scripts, and any header but Accept would need a CORS preflight.
const BROWSER_FETCH_OPTIONS: RequestInit = {
  headers: { accept: PREVIEW_ACCEPT_HEADER },
  referrerPolicy: 'no-referrer',
  cache: 'no-store',
};
const PHONE_FETCH_OPTIONS: RequestInit = {
  // Expo's fetch ignores `cache`. The header keeps the page out of Android's HTTP cache.
  headers: { accept: PREVIEW_ACCEPT_HEADER, 'user-agent': PREVIEW_USER_AGENT, 'cache-control': 'no-store' },
  redirect: 'manual',
};

/** An axios adapter. The built-in ones buffer a whole response on React Native, whatever its size. */
async function sendStreamingRequest(
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse<WebResource | null>> {
  const response = await fetch(String(config.url), {
    ...config.fetchOptions,
    credentials: 'omit',
    signal: config.signal as AbortSignal,
  });
  const { status, statusText, url: finalUrl } = response;
  const contentType = response.headers.get('content-type') ?? '';
  const reader = status === 200 ? response.body?.getReader() : undefined;
  const body = reader ? await readPreviewBody(contentType, async () => (await reader.read()).value) : null;
  const headers = { location: response.headers.get('location') ?? '' };
  return { data: body && { finalUrl, contentType, body }, status, statusText, headers, config };
}

const http = createAxios({ adapter: sendStreamingRequest });

/**
 * Resolves a redirect or an image reference. An https page leads only to https, which keeps it from
 * directing the device to a router or camera on the local network.
 */
export function resolveReference(reference: string, baseUrl: string): string | null {
  const url = reference === '' ? null : parseWebUrl(reference, baseUrl);
  if (url && baseUrl.startsWith('https:')) url.protocol = 'https:';
  return url && url.href;
}

async function followRedirects(
  firstUrl: string,
  fetchOptions: RequestInit,
  signal: AbortSignal,
): Promise<WebResource | null> {
  let url: string | null = firstUrl;
  for (
    let redirectCount = 0;
    url !== null && redirectCount <= LINK_PREVIEW_LIMITS.redirects;
    redirectCount++
  ) {
    const response: AxiosResponse<WebResource | null> = await http.get(url, { fetchOptions, signal });
    if (!REDIRECT_STATUSES.includes(response.status)) return response.data;
    url = resolveReference(String(response.headers.location), url);
  }
  return null;
}

/** Fetches from the site itself, without cookies. Rejects with `SiteUnreachableError`. */
export function createDirectFetcher(clock: Clock, isBrowser: boolean): FetchResource {
  return async (url, signal) => {
    const controller = new AbortController();
    void waitForDelay(clock, LINK_PREVIEW_LIMITS.timeoutMs, signal).then(() => controller.abort());
    try {
      return await followRedirects(
        url,
        isBrowser ? BROWSER_FETCH_OPTIONS : PHONE_FETCH_OPTIONS,
        controller.signal,
      );
    } catch (error) {
      throw new SiteUnreachableError('preview request failed', { cause: error });
    } finally {
      // Closes the connection of a body that was not read to its end.
      controller.abort();
    }
  };
}

/** Fetches through the app's server, which thereby sees the URL up to its fragment. */
export function createRelayFetcher(rest: RestClient): FetchResource {
  return async (url, signal) => {
    try {
      const input = { url: url.replace(/#.*/, '') };
      const { bodyBase64, ...resource } = await rest.callEndpoint(
        relayPreviewResourceEndpoint,
        input,
        signal,
      );
      return { ...resource, body: fromBase64(bodyBase64) };
    } catch (error) {
      if (matchesError(error, LINK_PREVIEW_ERRORS.previewUnavailable)) return null;
      throw error;
    }
  };
}
