import { ApiError } from '@protocol/errors';
import { LINK_PREVIEW_ERRORS, relayPreviewResourceEndpoint } from '@protocol/link-previews';
import type { ServerContext } from '../context';
import { PublicWebClient } from './public-web-client';

export function registerLinkPreviews({ rest, rateLimiter, services, clock }: ServerContext): void {
  const webClient = new PublicWebClient(clock, services.previewRelayAllowedAddresses);

  rest.addRoute(relayPreviewResourceEndpoint, async ({ url }, caller) => {
    await rateLimiter.consumePoints('linkPreview', caller.userId);
    // A network error names the address, so it must not reach the log.
    const resource = await webClient.fetchResource(url).catch(() => null);
    if (!resource) throw new ApiError(LINK_PREVIEW_ERRORS.previewUnavailable);
    return resource;
  });
}
