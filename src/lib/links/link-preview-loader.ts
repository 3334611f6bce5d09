import { ApiError, isTransientError } from '@protocol/errors';
import { isPageContentType } from '@protocol/link-previews';
import { linkPreviewSchema, type ImagePointer, type LinkPreview } from '@protocol/message-content';
import type { Client } from '../client/client';
import { isAppUrl } from './app-links';
import {
  createDirectFetcher,
  createRelayFetcher,
  resolveReference,
  SiteUnreachableError,
  type FetchResource,
  type WebResource,
} from './fetch-resource';
import { findLinks } from './find-links';

export interface LinkPreviewPreferences {
  isEnabled: boolean;
  /** Whether the relay may be used without asking. */
  isRelayAllowed: boolean;
}

export interface LinkPreviewLoaderOptions {
  /** Only a browser is subject to CORS, and only a browser uses the relay. */
  isBrowser: boolean;
  /** Links to these origins get no card. */
  appUrls: string[];
  getPreferences(): LinkPreviewPreferences;
  /** Shrinks and re-encodes an image into a local blob. Resolves to null when `bytes` is not an image. */
  createImage(bytes: Uint8Array): Promise<ImagePointer | null>;
}

export type LinkPreviewResult =
  | { status: 'ready'; preview: LinkPreview }
  /** The browser may not read the site, and the user has not agreed to the relay. */
  | { status: 'needsRelay' }
  | { status: 'unavailable' };

function isFetchFailure(error: unknown): boolean {
  return error instanceof SiteUnreachableError || error instanceof ApiError;
}

/** Builds link cards on the sender's device. */
export class LinkPreviewLoader {
  private readonly fetchDirectly: FetchResource;
  private readonly fetchThroughRelay: FetchResource;

  constructor(
    private readonly client: Client,
    private readonly options: LinkPreviewLoaderOptions,
  ) {
    this.fetchDirectly = createDirectFetcher(client.clock, options.isBrowser);
    this.fetchThroughRelay = createRelayFetcher(client.rest);
  }

  /** The first link in `text` that may get a card. Null while previews are turned off. */
  findPreviewUrl(text: string): string | null {
    if (!this.options.getPreferences().isEnabled) return null;
    const link = findLinks(text).find(
      ({ url }) => !isAppUrl(url, this.options.appUrls) && linkPreviewSchema.shape.url.safeParse(url).success,
    );
    return link?.url ?? null;
  }

  /** `hasRelayConsent` is true when the user has agreed to the relay for this `url`. Never rejects. */
  async loadPreview(url: string, signal: AbortSignal, hasRelayConsent = false): Promise<LinkPreviewResult> {
    const { isBrowser, getPreferences } = this.options;
    const canUseRelay = isBrowser && (hasRelayConsent || getPreferences().isRelayAllowed);
    const fetchResource: FetchResource = (resourceUrl) =>
      this.fetchDirectly(resourceUrl, signal).catch((error: unknown) => {
        if (!canUseRelay || signal.aborted) throw error;
        return this.fetchThroughRelay(resourceUrl, signal);
      });

    try {
      const preview = await this.buildPreview(url, fetchResource, signal);
      return preview ? { status: 'ready', preview } : { status: 'unavailable' };
    } catch (error) {
      if (!signal.aborted && !isFetchFailure(error)) this.client.reportError(error);
      return { status: isBrowser && error instanceof SiteUnreachableError ? 'needsRelay' : 'unavailable' };
    }
  }

  private async buildPreview(
    url: string,
    fetchResource: FetchResource,
    signal: AbortSignal,
  ): Promise<LinkPreview | null> {
    const resource = await fetchResource(url, signal);
    if (!resource) return null;
    if (!isPageContentType(resource.contentType)) {
      const image = await this.storeImage(resource, signal);
      return image ? { url, title: '', description: '', image } : null;
    }

    const { parsePageMetadata } = await import('./page-metadata');
    const { title, description, imageReference } = await parsePageMetadata(
      resource.body,
      resource.contentType,
    );
    const imageUrl = resolveReference(imageReference, resource.finalUrl);
    const image = imageUrl ? await this.loadImage(imageUrl, fetchResource, signal) : undefined;
    return title || description || image ? { url, title, description, image } : null;
  }

  /** A card goes without an image that cannot be fetched or stored. */
  private async loadImage(
    url: string,
    fetchResource: FetchResource,
    signal: AbortSignal,
  ): Promise<ImagePointer | undefined> {
    try {
      const resource = await fetchResource(url, signal);
      return resource ? await this.storeImage(resource, signal) : undefined;
    } catch (error) {
      if (!isFetchFailure(error)) throw error;
      return undefined;
    }
  }

  /** Uploads before the card is ready, so that its message never waits for the image. */
  private async storeImage({ body }: WebResource, signal: AbortSignal): Promise<ImagePointer | undefined> {
    const image = await this.options.createImage(body);
    if (!image) return undefined;
    try {
      await this.client.blobs.uploadBlobs([image.blob.blobId], signal);
    } catch (error) {
      // The outbox uploads it with the message once the server is reachable.
      if (!isTransientError(error)) throw error;
    }
    return image;
  }
}
