import { z } from 'zod';
import { defineEndpoint } from './contract';
import { defineErrors } from './errors';
import { MIB, SECOND_MS } from './limits';
import { linkPreviewSchema } from './message-content';

/** `timeoutMs` and `redirects` apply to the page and to its image separately. Lengths count grapheme clusters. */
export const LINK_PREVIEW_LIMITS = {
  timeoutMs: 5 * SECOND_MS,
  redirects: 5,
  pageBytes: MIB,
  imageBytes: 5 * MIB,
  titleLength: 200,
  descriptionLength: 300,
} as const;

/** Further links in one text stay plain, since each link is a view of its own. */
export const MAX_LINKS_PER_TEXT = 500;

export const PREVIEW_ACCEPT_HEADER = 'text/html,application/xhtml+xml,image/*;q=0.9';
export const PREVIEW_USER_AGENT = 'Mozilla/5.0 (compatible; LinkPreviewBot/1.0)';

const PAGE_CONTENT_TYPE = /^(text\/html|application\/xhtml\+xml)\s*(;|$)/i;
// Object stores often serve images as octet streams. SVG is excluded because it is a document.
const IMAGE_CONTENT_TYPE =
  /^(image\/(jpe?g|a?png|gif|webp|avif)|(application|binary)\/octet-stream)\s*(;|$)/i;

export const LINK_PREVIEW_ERRORS = defineErrors({
  // One error for every cause, so that a caller learns nothing about the server's network.
  previewUnavailable: [422, 'No preview is available for this link.'],
});

/** Fetches one page or image for a browser that may not read it. POST keeps `url` out of access logs. */
export const relayPreviewResourceEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/link-previews/relay',
  input: z.object({ url: linkPreviewSchema.shape.url }),
  output: z.object({ finalUrl: z.string(), contentType: z.string(), bodyBase64: z.string() }),
});

export function isPageContentType(contentType: string): boolean {
  return PAGE_CONTENT_TYPE.test(contentType);
}

/**
 * Reads a response body up to the limit of its `contentType`, counting the bytes read and ignoring any declared
 * length. A longer page is truncated. Returns null for a longer image and for every other content type.
 */
export async function readPreviewBody(
  contentType: string,
  readChunk: () => Promise<Uint8Array | undefined>,
): Promise<Uint8Array | null> {
  const isPage = isPageContentType(contentType);
  if (!isPage && !IMAGE_CONTENT_TYPE.test(contentType)) return null;

  const body = new Uint8Array(isPage ? LINK_PREVIEW_LIMITS.pageBytes : LINK_PREVIEW_LIMITS.imageBytes);
  let byteCount = 0;
  for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
    body.set(chunk.subarray(0, body.length - byteCount), byteCount);
    byteCount += chunk.length;
    if (byteCount > body.length) return isPage ? body : null;
  }
  return body.slice(0, byteCount);
}
