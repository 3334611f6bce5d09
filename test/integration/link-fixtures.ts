import { LinkPreviewLoader, type LinkPreviewLoaderOptions } from '@/lib/links/link-preview-loader';
import { createMemoryByteSource } from '@/lib/storage/byte-source';
import type { TestDevice } from '../support/test-device';
import { TestSite } from '../support/test-site';
import { test as baseTest } from './fixtures';

/** A phone's loader by default. Node has no image codec, so images are stored as fetched. */
export function createLoader({ client }: TestDevice, overrides: Partial<LinkPreviewLoaderOptions> = {}) {
  return new LinkPreviewLoader(client, {
    isBrowser: false,
    appUrls: [client.rest.serverUrl],
    getPreferences: () => ({ isEnabled: true, isRelayAllowed: false }),
    createImage: async (bytes) => ({
      blob: await client.blobs.createBlob(createMemoryByteSource(bytes)),
      mimeType: 'image/png',
      width: 1,
      height: 1,
    }),
    ...overrides,
  });
}

export const test = baseTest.extend<{ site: TestSite }>({
  site: async ({}, provide) => {
    const site = await TestSite.start();
    await provide(site);
    await site.close();
  },
});
