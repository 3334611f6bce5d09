import { DESKTOP_VIEWPORT } from '../support/browser-user';
import { auditScreen } from './audit-screen';
import { expect, test } from './fixtures';

test('the sign-in and account screens are accessible', { tag: '@large-text' }, async ({ openBrowser }) => {
  const alice = await openBrowser('Alice');
  await alice.page.goto('/');
  await expect(alice.getButton('Continue with Apple')).toBeVisible();
  await auditScreen(alice.page, 'sign-in');

  await alice.submitTestLogin();
  await alice.submitProfile({ displayName: 'Alice', handle: 'a' });
  await expect(alice.page.getByRole('alert')).toBeVisible();
  await auditScreen(alice.page, 'profile-setup');

  await alice.submitProfile();
  await expect(alice.getText('No chats yet')).toBeVisible();
  await auditScreen(alice.page, 'chats-empty');

  await alice.openTab('Me');
  await expect(alice.getButton('Privacy')).toBeVisible();
  await auditScreen(alice.page, 'me');

  await alice.getButton('Privacy').click();
  await expect(alice.getText('Who can message me')).toBeVisible();
  await auditScreen(alice.page, 'privacy');
});

test('the chat screens are accessible', { tag: '@large-text' }, async ({ createUser, createDevice }) => {
  const [alice, noor, other] = await Promise.all([
    createUser('Alice'),
    createDevice('Noor'),
    createDevice('Maximiliana Featherstonehaugh-Okonkwo'),
  ]);
  await other.sendText(
    await other.openChatWith(alice),
    'The route for Sunday is up. We start at the north gate, so bring water.',
  );
  await noor.sendText(await noor.openChatWith(alice), 'The ridge last spring');
  await expect(alice.getChatRow('Noor')).toContainText('The ridge');
  await auditScreen(alice.page, 'chats');

  await alice.getChatRow('Noor').click({ button: 'right' });
  await expect(alice.page.getByRole('menu')).toBeVisible();
  await auditScreen(alice.page, 'chat-menu');
  await alice.page.keyboard.press('Escape');

  await alice.getButton('New chat').click();
  await alice.getField('Search by handle').fill('noor');
  await expect(alice.getButton(/@noor/)).toBeVisible();
  await auditScreen(alice.page, 'new-chat');

  await alice.getButton(/@noor/).click();
  await alice.sendText("That's the one. Saturday?");
  await auditScreen(alice.page, 'conversation');

  await alice.getButton('Chat info').click();
  await expect(alice.page.getByRole('group', { name: 'Safety number' })).toBeVisible();
  await auditScreen(alice.page, 'chat-info');
});

test('an unknown address leads back to Chats', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await alice.page.goto('/unknown');
  await expect(alice.getText("There's nothing at this address")).toBeVisible();
  await auditScreen(alice.page, 'not-found');
  await alice.getButton('Go to Chats').click();
  await expect(alice.getText('No chats yet')).toBeVisible();
});

test('a wide page scrolls with the pointer beside its column', async ({ createUser }) => {
  const alice = await createUser('Alice', { viewport: DESKTOP_VIEWPORT });
  await alice.openTab('Me');
  await expect(alice.getButton('Albums')).toBeVisible();
  await expect(alice.getButton('Delete account')).not.toBeInViewport();
  await alice.page.mouse.move(DESKTOP_VIEWPORT.width - 50, 400);
  // The scroll view covers the margin only after the page has been measured.
  await expect(async () => {
    await alice.page.mouse.wheel(0, 1000);
    await expect(alice.getButton('Delete account')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("text follows the browser's font size", { tag: '@large-text' }, async ({ openBrowser }) => {
  const { page } = await openBrowser('Alice');
  await page.goto('/');
  const rootFontSize = await page.evaluate(() => getComputedStyle(document.documentElement).fontSize);
  await expect(page.getByText('Continue with Apple')).toHaveCSS('font-size', rootFontSize);
});
