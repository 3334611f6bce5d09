import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { LINK_PREVIEW_LIMITS, relayPreviewResourceEndpoint } from '@protocol/link-previews';
import { expect } from 'vitest';
import type { TestDevice } from '../support/test-device';
import { buildPageHtml } from '../support/test-site';
import { createLoader, test } from './link-fixtures';

const IMAGE_BYTES = new Uint8Array(3000).fill(7);
const UNAVAILABLE = { status: 'unavailable' };

function loadPreview(device: TestDevice, url: string, overrides = {}) {
  return createLoader(device, overrides).loadPreview(url, new AbortController().signal);
}

test('a page gives its title, description and image', async ({ alice, site }) => {
  site.addResource('/lake.png', 'image/png', IMAGE_BYTES);
  const url = site.addPage('/lake', { title: 'Lake Loop', description: '11 km', image: '/lake.png' });
  expect((await loadPreview(alice, url)).preview).toMatchObject({
    url,
    title: 'Lake Loop',
    description: '11 km',
    image: { blob: { size: IMAGE_BYTES.length } },
  });
});

test('a relative image is resolved against the URL after redirects', async ({ alice, site }) => {
  site.addResource('/moved/photos/order-2.jpg', 'image/jpeg', IMAGE_BYTES);
  site.addResource(
    '/moved/pages/a',
    'text/html',
    readFileSync('test/fixtures/pages/quotes-order-relative.html'),
  );
  const { preview } = await loadPreview(alice, site.addRedirect('/a', '/moved/pages/a'));
  expect(preview.image.blob.size).toBe(IMAGE_BYTES.length);
});

test('redirects that end at an image give a card for the typed URL', async ({ alice, site }) => {
  site.addResource('/files/map.png', 'image/png', IMAGE_BYTES);
  const url = site.addRedirect('/short', site.addRedirect('/files/latest', 'map.png', 302), 301);
  expect((await loadPreview(alice, url)).preview).toMatchObject({ url, image: { blob: { size: 3000 } } });
});

test.for([
  [LINK_PREVIEW_LIMITS.redirects, 'ready'],
  [LINK_PREVIEW_LIMITS.redirects + 1, 'unavailable'],
] as const)('a page behind %i redirects is %s', async ([redirectCount, expectedStatus], { alice, site }) => {
  site.addPage('/page', { title: 'Title' });
  expect((await loadPreview(alice, site.addRedirectChain(redirectCount, '/page'))).status).toBe(
    expectedStatus,
  );
});

test('a redirect loop gives no card', async ({ alice, site }) => {
  expect(await loadPreview(alice, site.addRedirect('/loop', '/loop'))).toEqual(UNAVAILABLE);
});

test('an image of exactly the size limit is kept without a declared length', async ({ alice, site }) => {
  const image = site.addResource('/image', 'image/png', new Uint8Array(LINK_PREVIEW_LIMITS.imageBytes));
  const { preview } = await loadPreview(alice, site.addPage('/page', { title: 'Title', image }));
  expect(preview.image.blob.size).toBe(LINK_PREVIEW_LIMITS.imageBytes);
});

test('a card goes without an image that is one byte over the limit', async ({ alice, site }) => {
  const image = site.addResource('/image', 'image/png', new Uint8Array(LINK_PREVIEW_LIMITS.imageBytes + 1));
  const url = site.addPage('/page', { title: 'Title', image });
  expect((await loadPreview(alice, url)).preview).toEqual({ url, title: 'Title', description: '' });
});

test('a card goes without an image whose connection breaks', async ({ alice, site }) => {
  const image = site.addRoute('/image', (response) => response.destroy());
  const url = site.addPage('/page', { title: 'Title', image });
  expect((await loadPreview(alice, url)).preview).toEqual({ url, title: 'Title', description: '' });
});

test('a page that never ends is read up to the size limit', async ({ alice, site }) => {
  const url = site.addRoute('/endless', (response) => {
    response.writeHead(200, { 'content-type': 'text/html' });
    response.write(buildPageHtml({ title: 'Endless' }) + ' '.repeat(LINK_PREVIEW_LIMITS.pageBytes));
  });
  expect((await loadPreview(alice, url)).preview.title).toBe('Endless');
});

test('the page size limit counts decompressed bytes', async ({ alice, site }) => {
  const html = ' '.repeat(LINK_PREVIEW_LIMITS.pageBytes) + buildPageHtml({ title: 'Past the limit' });
  const url = site.addResource('/page', 'text/html', gzipSync(html), { 'content-encoding': 'gzip' });
  expect(await loadPreview(alice, url)).toEqual(UNAVAILABLE);
});

test.for(['application/pdf', 'image/svg+xml', 'text/plain'])(
  '%s gives no card',
  async (type, { alice, site }) => {
    expect(await loadPreview(alice, site.addResource('/file', type, '<title>Title</title>'))).toEqual(
      UNAVAILABLE,
    );
  },
);

test('an error page gives no card', async ({ alice, site }) => {
  expect(await loadPreview(alice, `${site.url}/missing`)).toEqual(UNAVAILABLE);
});

test('a site that does not answer times out', async ({ alice, site }) => {
  site.holdResponses();
  const result = loadPreview(alice, site.addPage('/page', { title: 'Title' }));
  await expect.poll(() => site.requests).toHaveLength(1);
  await alice.clock.advanceBy(LINK_PREVIEW_LIMITS.timeoutMs);
  expect(await result).toEqual(UNAVAILABLE);
});

test('a phone never uses the relay', async ({ alice, site, server }) => {
  const url = site.addRoute('/page', (response) => response.destroy());
  const getPreferences = () => ({ isEnabled: true, isRelayAllowed: true });
  expect(await loadPreview(alice, url, { getPreferences })).toEqual(UNAVAILABLE);
  expect(server.logLines.join()).not.toContain(relayPreviewResourceEndpoint.path);
});

test('a browser does not use the relay without consent', async ({ alice, site, server }) => {
  const url = site.addRoute('/page', (response) => response.destroy());
  expect(await loadPreview(alice, url, { isBrowser: true })).toEqual({ status: 'needsRelay' });
  expect(server.logLines.join()).not.toContain(relayPreviewResourceEndpoint.path);
});
