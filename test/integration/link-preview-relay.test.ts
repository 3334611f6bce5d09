import { ERRORS } from '@protocol/errors';
import { DEFAULT_RATE_LIMITS } from '@protocol/limits';
import { LINK_PREVIEW_LIMITS } from '@protocol/link-previews';
import { describe, expect } from 'vitest';
import { RestClient } from '@/lib/api/rest-client';
import { createRelayFetcher } from '@/lib/links/fetch-resource';
import { createDeviceFactory, type TestDevice } from '../support/test-device';
import { startTestServer, type TestServer } from '../support/test-server';
import { TestSite } from '../support/test-site';
import { test as baseTest } from './link-fixtures';

// Every URL in this file belongs to a TestSite on loopback.

const test = baseTest.extend<{ permissiveServer: TestServer; relayUser: TestDevice }>({
  permissiveServer: [
    async ({}, provide) => {
      const server = await startTestServer({ previewRelayAllowedAddresses: ['127.0.0.1'] });
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  relayUser: async ({ permissiveServer }, provide) => {
    const { createDevice, closeDevices } = createDeviceFactory(permissiveServer);
    await provide(await createDevice('Alice'));
    expect(await closeDevices()).toEqual([]);
    expect(permissiveServer.takeLoggedErrors()).toEqual([]);
  },
});

function fetchThroughRelay({ client }: TestDevice, url: string) {
  return createRelayFetcher(client.rest)(url, new AbortController().signal);
}

describe('with no allowed addresses', () => {
  test.for(['127.0.0.1', 'localhost', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]'])(
    'the relay does not connect to loopback written as %s',
    async (host, { alice, site }) => {
      const url = site.addPage('/page', { title: 'Internal' }).replace('127.0.0.1', host);
      expect(await fetchThroughRelay(alice, url)).toBeNull();
      expect(site.requests).toEqual([]);
    },
  );
});

describe('with 127.0.0.1 allowed', () => {
  test('the relay returns the body and the URL after redirects', async ({ relayUser, site }) => {
    const finalUrl = site.addResource('/page', 'text/html; charset=koi8-r', new Uint8Array([0xf0, 0xd2]));
    const url = site.addRedirectChain(LINK_PREVIEW_LIMITS.redirects, '/page');
    expect(await fetchThroughRelay(relayUser, url)).toEqual({
      finalUrl,
      contentType: 'text/html; charset=koi8-r',
      body: new Uint8Array([0xf0, 0xd2]),
    });
  });

  // Only Linux has a second IPv4 loopback address by default.
  test.runIf(process.platform === 'linux')(
    'the address is checked again after a redirect',
    async ({ relayUser, site, onTestFinished }) => {
      const internalSite = await TestSite.start('127.0.0.2');
      onTestFinished(() => internalSite.close());
      const url = site.addRedirect('/redirect', internalSite.addPage('/page', { title: 'Internal' }));
      expect(await fetchThroughRelay(relayUser, url)).toBeNull();
      expect([site.requests.length, internalSite.requests.length]).toEqual([1, 0]);
    },
  );

  test('one redirect too many is refused', async ({ relayUser, site }) => {
    site.addPage('/page', { title: 'Title' });
    expect(
      await fetchThroughRelay(relayUser, site.addRedirectChain(LINK_PREVIEW_LIMITS.redirects + 1, '/page')),
    ).toBeNull();
  });

  test('a page that never ends is cut at the size limit and its connection closed', async ({
    relayUser,
    site,
  }) => {
    const url = site.addRoute('/endless', (response) => {
      response
        .writeHead(200, { 'content-type': 'text/html' })
        .write('x'.repeat(2 * LINK_PREVIEW_LIMITS.pageBytes));
    });
    expect((await fetchThroughRelay(relayUser, url)).body.length).toBe(LINK_PREVIEW_LIMITS.pageBytes);
    await expect.poll(() => site.requests[0].socket.destroyed).toBe(true);
  });

  test('a body that stalls times out', async ({ relayUser, site, permissiveServer }) => {
    const url = site.addRoute('/stalled', (response) =>
      response.writeHead(200, { 'content-type': 'text/html' }).write('<'),
    );
    const resource = fetchThroughRelay(relayUser, url);
    await expect.poll(() => site.requests).toHaveLength(1);
    await permissiveServer.clock.advanceBy(LINK_PREVIEW_LIMITS.timeoutMs);
    expect(await resource).toBeNull();
  });

  test('only pages and images are relayed', async ({ relayUser, site }) => {
    expect(
      await fetchThroughRelay(relayUser, site.addResource('/data', 'application/json', '{}')),
    ).toBeNull();
  });

  test('a URL with another scheme is invalid', async ({ relayUser, site }) => {
    await expect(fetchThroughRelay(relayUser, site.url.replace('http:', 'ftp:'))).rejects.toMatchObject({
      code: ERRORS.invalidInput.code,
    });
  });

  test('the relay requires a session', async ({ permissiveServer, site }) => {
    const fetchResource = createRelayFetcher(new RestClient(permissiveServer.url, null));
    await expect(fetchResource(site.url, new AbortController().signal)).rejects.toMatchObject({
      status: 401,
    });
  });

  test('the session token is not passed on to the site', async ({ relayUser, site }) => {
    await fetchThroughRelay(relayUser, site.addPage('/page', { title: 'Title' }));
    expect(site.requests[0].rawHeaders.join()).not.toContain(relayUser.client.rest.token);
  });

  test('a failed fetch logs no address', async ({ relayUser, site, permissiveServer }) => {
    await fetchThroughRelay(
      relayUser,
      site.addRoute('/private-path', (response) => response.destroy()),
    );
    await expect.poll(() => permissiveServer.logLines.join()).toContain('link-previews');
    expect(permissiveServer.logLines.join()).not.toMatch(/private-path|127\.0\.0\.1/);
  });

  test('the relay is rate-limited per account', async ({ relayUser, site, permissiveServer }) => {
    const { points } = DEFAULT_RATE_LIMITS.linkPreview;
    await permissiveServer.context.rateLimiter.consumePoints('linkPreview', relayUser.userId, points);
    await expect(fetchThroughRelay(relayUser, site.url)).rejects.toMatchObject({
      code: ERRORS.rateLimited.code,
    });
  });
});
