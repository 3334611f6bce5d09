import { test as baseTest, expect } from '@playwright/test';
import { signInWithTestLogin } from '../../dev/node-client/open-node-client';
import { AppPage } from '../support/app-page';
import { attachFromPicker } from '../support/browser-attachments';
import { playVoiceNote } from '../support/browser-chat';
import { PHONE_VIEWPORT } from '../support/browser-user';
import { createTestIdentity } from '../support/test-device';
import { startProductionServer } from './production-server';

interface Fixtures {
  server: Awaited<ReturnType<typeof startProductionServer>>;
  /** The origins that the pages of this test have contacted. */
  contactedOrigins: Set<string>;
  createUser(displayName: string, provider: 'Apple' | 'Google'): Promise<AppPage>;
}

const test = baseTest.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await startProductionServer();
    await provide(server);
    await server.close();
  },
  contactedOrigins: async ({}, provide) => provide(new Set()),
  createUser: async ({ browser, server, contactedOrigins }, provide) => {
    const users: AppPage[] = [];
    await provide(async (displayName, provider) => {
      const context = await browser.newContext({ viewport: PHONE_VIEWPORT, permissions: ['microphone'] });
      context.on(
        'request',
        (request) => request.url().startsWith('http') && contactedOrigins.add(new URL(request.url()).origin),
      );
      const user = new AppPage(await context.newPage(), createTestIdentity(displayName));
      users.push(user);
      server.identityProvider.subject = user.identity.handle;
      await user.page.goto(server.url);
      await user.getButton(`Continue with ${provider}`).click();
      await user.submitProfile();
      await expect(user.getText('No chats yet')).toBeVisible();
      return user;
    });
    await Promise.all(users.map(({ page }) => page.context().close()));
    // A violation of the content security policy is a console error.
    expect(users.flatMap(({ pageErrors }) => pageErrors)).toEqual([]);
  },
});

test('a message with a HEIC photo goes from an Apple account to a Google account', async ({
  server,
  createUser,
  contactedOrigins,
}) => {
  const alice = await createUser('Alice', 'Apple');
  const bob = await createUser('Bob', 'Google');
  await alice.startChatWith(bob);
  await attachFromPicker(alice, 'Photo or video', 'test/fixtures/geotagged/photo.heic');
  await alice.sendText('look');

  await bob.getChatRow('Alice').click();
  await expect(bob.getMessage('look').locator('img[src^="blob:"]').last()).toBeVisible();
  expect(contactedOrigins).toEqual(new Set([server.url, server.identityProvider.url]));
});

test('a voice note is recorded and played under the content security policy', async ({ createUser }) => {
  const alice = await createUser('Alice', 'Apple');
  const bob = await createUser('Bob', 'Google');
  await alice.startChatWith(bob);
  await alice.getButton('Record voice note').click();
  await expect(alice.page.getByRole('timer')).not.toHaveText(/^0:0[0-3]$/);
  await alice.getButton('Send voice note').click();

  await bob.getChatRow('Alice').click();
  await playVoiceNote(bob);
});

test('the built moderation command reads the database', async ({ server }) => {
  expect(await server.runModeration('reports')).toBe('No reports.\n');
});

test('the app opens from its cache while the server is stopped', async ({ server, createUser }) => {
  const alice = await createUser('Alice', 'Google');
  await alice.page.evaluate(() => navigator.serviceWorker.ready);
  await server.stop();
  await alice.page.reload();
  await expect(alice.getText('No chats yet')).toBeVisible();
});

test("pages may run only the server's own scripts", async ({ server }) => {
  const { headers } = await fetch(`${server.url}/me`, { headers: { accept: 'text/html' } });
  expect(headers.get('content-security-policy')?.split(';')).toContain(
    "script-src 'self' 'wasm-unsafe-eval'",
  );
});

test('a test login is refused', async ({ server }) => {
  await expect(signInWithTestLogin(server.url, createTestIdentity('Alice'))).rejects.toThrow(
    'Sign-in failed, try again',
  );
});

test('the readiness check passes', async ({ server }) => {
  expect((await fetch(`${server.url}/health/ready`)).status).toBe(200);
});

test('the iOS association file names the app', async ({ server }) => {
  const response = await fetch(`${server.url}/.well-known/apple-app-site-association`);
  expect(await response.json()).toMatchObject({
    applinks: { details: [{ appIDs: ['team-1.apple-client'] }] },
  });
});

test('SIGTERM ends the process cleanly', async ({ server }) => {
  expect(await server.stop()).toBe(0);
});
