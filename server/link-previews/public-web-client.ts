import type { Readable } from 'node:stream';
import { toBase64 } from '@exodus/bytes/base64.js';
import type { Clock } from '@protocol/clock';
import {
  LINK_PREVIEW_LIMITS,
  PREVIEW_ACCEPT_HEADER,
  PREVIEW_USER_AGENT,
  readPreviewBody,
  type relayPreviewResourceEndpoint,
} from '@protocol/link-previews';
import { create as createAxios, type AxiosInstance } from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import type { z } from 'zod';

type RelayedResource = z.output<typeof relayPreviewResourceEndpoint.output>;

/** Connects only to public IP addresses and to `allowedAddresses`. The agents check each connection after DNS resolution. */
export class PublicWebClient {
  private readonly http: AxiosInstance;

  constructor(
    private readonly clock: Clock,
    allowedAddresses: string[],
  ) {
    const agentOptions = { allowIPAddressList: allowedAddresses };
    this.http = createAxios({
      adapter: 'http',
      httpAgent: new RequestFilteringHttpAgent(agentOptions),
      httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
      // Through a proxy from the environment, the agents would check the proxy's address only.
      proxy: false,
      maxRedirects: LINK_PREVIEW_LIMITS.redirects,
      responseType: 'stream',
      validateStatus: null,
      headers: { accept: PREVIEW_ACCEPT_HEADER, 'user-agent': PREVIEW_USER_AGENT },
    });
  }

  /** Resolves to null when the response is not a page or an image within the limits. */
  async fetchResource(url: string): Promise<RelayedResource | null> {
    const controller = new AbortController();
    const cancelTimeout = this.clock.setTimer(LINK_PREVIEW_LIMITS.timeoutMs, () => controller.abort());
    let finalUrl = url;
    try {
      const response = await this.http.get<Readable>(url, {
        signal: controller.signal,
        beforeRedirect: ({ href }) => void (finalUrl = String(href)),
      });
      const contentType = String(response.headers['content-type'] ?? '');
      const chunks: AsyncIterator<Uint8Array, undefined> = response.data.iterator();
      const body =
        response.status === 200
          ? await readPreviewBody(contentType, async () => (await chunks.next()).value)
          : null;
      return body && { finalUrl, contentType, bodyBase64: toBase64(body) };
    } finally {
      cancelTimeout();
      // Closes the connection of a body that was not read to its end.
      controller.abort();
    }
  }
}
