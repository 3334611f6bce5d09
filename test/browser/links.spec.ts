import { readFileSync } from 'node:fs';
import { relayPreviewResourceEndpoint } from '@protocol/link-previews';
import type { BrowserUser } from '../support/browser-user';
import type { TestDevice } from '../support/test-device';
import { createTestGroup } from '../support/test-groups';
import { buildPageHtml, TestSite } from '../support/test-site';
import { auditScreen } from './audit-screen';
import { test as baseTest, expect } from './fixtures';

const TITLE = 'Lake Loop: 11 km, easy';
const PHOTO_BYTES = readFileSync('test/fixtures/photos/order-2.jpg');
const CORS_HEADERS = { 'access-control-allow-origin': '*' };

interface Fixtures {
  site: TestSite;
  /** A page with an image, which a browser may not read. */
  pageUrl: string;
  bob: TestDevice;
  /** A browser that shows its chat with `bob`. */
  alice: BrowserUser;
}

const test = baseTest.extend<Fixtures>({
  site: async ({}, provide) => {
    const site = await TestSite.start();
    await provide(site);
    await site.close();
  },
  pageUrl: ({ site }, provide) => {
    const image = site.addResource('/lake.jpg', 'image/jpeg', PHOTO_BYTES);
    return provide(
      site.addPage('/lake', { title: TITLE, description: 'A flat walk along the shore.', image }),
    );
  },
  bob: async ({ createDevice }, provide) => provide(await createDevice('Bob')),
  alice: async ({ createUser, bob }, provide) => {
    const alice = await createUser('Alice');
    await alice.startChatWith(bob);
    await provide(alice);
  },
});

test.use({ serverOverrides: { previewRelayAllowedAddresses: ['127.0.0.1'] } });

function getComposerCard({ page }: BrowserUser) {
  return page.getByRole('group', { name: 'Link preview' });
}

function getMessageCard({ page }: BrowserUser) {
  return page.getByRole('link', { name: TITLE });
}

async function getLastContent(device: TestDevice, peer: BrowserUser) {
  return (await device.getChat(await device.openChatWith(peer))).lastMessage?.body.content;
}

test(
  'a site without CORS headers is relayed only after Load preview',
  { tag: '@large-text' },
  async ({ alice, pageUrl, server }) => {
    await alice.getField('Message').fill(pageUrl);
    await expect(getComposerCard(alice)).toContainText('will see the address');
    await auditScreen(alice.page, 'link-relay-offer');
    expect(server.logLines.join()).not.toContain(relayPreviewResourceEndpoint.path);

    await alice.getButton('Load preview').click();
    await expect(getComposerCard(alice)).toContainText(TITLE);
    await auditScreen(alice.page, 'link-composer-card');
  },
);

test('the recipient sees the card and its image without contacting the site', async ({
  alice,
  createUser,
  pageUrl,
  site,
}) => {
  const carol = await createUser('Carol');
  await carol.startChatWith(alice);
  await alice.getButton('Back').click();
  await alice.startChatWith(carol);
  await alice.getField('Message').fill(pageUrl);
  await alice.getButton('Load preview').click();
  await expect(getComposerCard(alice)).toContainText(TITLE);
  const senderRequestCount = site.requests.length;
  await alice.getButton('Send').click();

  await expect(getMessageCard(carol).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  expect(site.requests).toHaveLength(senderRequestCount);
  await auditScreen(alice.page, 'link-card-outgoing');
  await auditScreen(carol.page, 'link-card-incoming');
});

test('a site that allows CORS is read directly, without cookies or a referrer', async ({ alice, site }) => {
  await alice.page.context().addCookies([{ name: 'session', value: 'secret', url: site.url }]);
  await alice
    .getField('Message')
    .fill(site.addResource('/open', 'text/html', buildPageHtml({ title: TITLE }), CORS_HEADERS));
  await expect(getComposerCard(alice)).toContainText(TITLE);
  expect(site.requests.map(({ headers }) => [headers.cookie, headers.referer])).toEqual([
    [undefined, undefined],
  ]);
});

test('a link that is pasted and sent at once gets its card afterwards', async ({ alice, bob, site }) => {
  const url = site.addResource('/slow', 'text/html', buildPageHtml({ title: TITLE }), CORS_HEADERS);
  const releaseResponses = site.holdResponses();
  await alice.sendText(url);
  // Polls often, because the held request times out after five seconds.
  await expect.poll(() => getLastContent(bob, alice), { intervals: [20] }).toEqual({ text: url });
  releaseResponses();
  await expect(getMessageCard(alice)).toBeVisible();
  await expect(alice.getMessage(url)).not.toContainText(/edited/i);
});

test('a link sent before the relay was offered can still load its preview', async ({
  alice,
  bob,
  pageUrl,
  site,
}) => {
  const releaseResponses = site.holdResponses();
  await alice.sendText(pageUrl);
  releaseResponses();
  await alice.getButton('Load preview').click();
  await expect.poll(async () => (await getLastContent(bob, alice))?.linkPreview?.title).toBe(TITLE);
  await expect(getComposerCard(alice)).toBeHidden();
});

test('the choice of the relay is remembered across a reload', async ({ alice, pageUrl, site }) => {
  await alice.getField('Message').fill(site.addPage('/first', { title: 'First' }));
  await alice.page.getByRole('checkbox', { name: 'Always' }).click();
  await alice.getButton('Load preview').click();
  await alice.page.reload();
  await alice.getField('Message').fill(pageUrl);
  await expect(getComposerCard(alice)).toContainText(TITLE);
});

test('a preview that cannot be loaded says so', async ({ alice, site }) => {
  await alice.getField('Message').fill(site.addRedirect('/loop', '/loop'));
  await alice.getButton('Load preview').click();
  await expect(getComposerCard(alice)).toContainText('No preview is available');
});

test('a removed card is not sent', async ({ alice, bob, pageUrl }) => {
  await alice.getField('Message').fill(pageUrl);
  await alice.getButton('Load preview').click();
  await expect(getComposerCard(alice)).toContainText(TITLE);
  await alice.getButton('Remove link preview').click();
  await alice.getButton('Send').click();
  await expect.poll(() => getLastContent(bob, alice)).toEqual({ text: pageUrl });
});

test('a removed card stays removed after a reload', async ({ alice, bob, site }) => {
  const url = site.addResource('/open', 'text/html', buildPageHtml({ title: TITLE }), CORS_HEADERS);
  await alice.getField('Message').fill(url);
  await expect(getComposerCard(alice)).toContainText(TITLE);
  await alice.getButton('Remove link preview').click();
  await alice.page.reload();
  await alice.getButton('Send').click();
  await expect.poll(() => getLastContent(bob, alice)).toEqual({ text: url });
  expect(site.requests).toHaveLength(1);
});

test('with previews turned off, the site is not contacted', async ({ alice, bob, pageUrl, site }) => {
  const chatUrl = alice.page.url();
  await alice.page.goto('/settings/privacy');
  await alice.page.getByRole('switch', { name: 'Link previews' }).click();
  await alice.page.goto(chatUrl);
  await alice.sendText(pageUrl);
  await expect.poll(() => getLastContent(bob, alice)).toEqual({ text: pageUrl });
  expect(site.requests).toEqual([]);
});

test('a link opens in a new tab, without the full stop of its sentence', async ({ alice, bob, pageUrl }) => {
  await bob.sendText(await bob.openChatWith(alice), `see ${pageUrl}.`);
  const newPage = alice.page.context().waitForEvent('page');
  await alice.page.getByRole('link', { name: pageUrl }).press('Enter');
  await expect(await newPage).toHaveURL(pageUrl);
});

test("a link to a group on the app's own server opens inside the app", async ({ alice, bob, webAppUrl }) => {
  const groupUrl = `${webAppUrl}/group/${await createTestGroup(bob)}`;
  await bob.sendText(await bob.openChatWith(alice), groupUrl);
  await alice.page.getByRole('link', { name: groupUrl }).click();
  await expect(alice.getButton('Join')).toBeVisible();
  expect(alice.page.context().pages()).toHaveLength(1);
});
