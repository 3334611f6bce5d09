import { dumpBrowserStorage } from '../support/browser-storage';
import { auditScreen } from './audit-screen';
import { expect, test } from './fixtures';

test('acceptance 1: a fresh install signs in, sets up a profile and shows "No chats yet"', async ({
  openBrowser,
}) => {
  const alice = await openBrowser('Alice');
  await alice.page.goto('/');
  await alice.submitTestLogin();
  await alice.submitProfile();
  await expect(alice.getText('No chats yet')).toBeVisible();
  await expect(alice.page).toHaveTitle('Chats · Fernline');
});

test('a failed sign-in says so and can be repeated', async ({ openBrowser }) => {
  const alice = await openBrowser('Alice');
  alice.network.goOffline();
  await alice.page.goto('/');
  await alice.getButton('Continue with Google').click();
  await expect(alice.getText('Sign-in failed, try again')).toBeVisible();

  alice.network.goOnline();
  await alice.submitTestLogin();
  await expect(alice.getField('Handle')).toBeVisible();
});

test('a taken handle is reported beside its field, and the input is kept', async ({
  openBrowser,
  createDevice,
}) => {
  const [alice, bob] = await Promise.all([openBrowser('Alice'), createDevice('Bob')]);
  await alice.page.goto('/');
  await alice.submitTestLogin();
  await alice.submitProfile({ displayName: 'Alice', handle: `@${bob.identity.handle}` });
  await expect(alice.getField('Handle')).toHaveAccessibleDescription('That handle is taken');
  await expect(alice.getField('Display name')).toHaveValue('Alice');
});

test('an address opened while signed out is shown after sign-in and setup', async ({ openBrowser }) => {
  const alice = await openBrowser('Alice');
  await alice.page.goto('/settings/privacy');
  await alice.submitTestLogin();
  await alice.submitProfile();
  await expect(alice.getText('Who can message me')).toBeVisible();
});

test('an edited profile shows on Me', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await alice.openTab('Me');
  await alice.getButton('Edit profile').click();
  await expect(alice.getField('Display name')).toHaveValue('Alice');
  await auditScreen(alice.page, 'edit-profile');
  await alice.submitProfile({ displayName: '  Alicia ', handle: ' @Alicia_2 ' });
  await expect(alice.getText('@alicia_2')).toBeVisible();
});

test('leaving an edited profile asks before discarding it', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await alice.openTab('Me');
  await alice.getButton('Edit profile').click();
  await alice.getField('Display name').fill('Alicia');
  await alice.getButton('Back').click();
  await alice.confirmDialog('Cancel');
  await expect(alice.getField('Display name')).toHaveValue('Alicia');
});

test('the chosen theme survives a reload', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await alice.openTab('Me');
  await alice.page.getByRole('radio', { name: 'Dark' }).click();
  await alice.page.reload();
  await expect(alice.getText('Privacy')).toHaveCSS('color', 'rgb(238, 247, 247)');
});

test('signing out erases the stored chats', async ({ createUser, createDevice }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  const chatId = await bob.openChatWith(alice);
  await bob.sendText(chatId, 'hi');
  await expect(alice.getChatRow('Bob')).toContainText('hi');

  await alice.openTab('Me');
  await alice.getButton('Sign out').click();
  await alice.confirmDialog('Sign out');
  await expect(alice.getButton('Continue with Apple')).toBeVisible();
  expect((await dumpBrowserStorage(alice.page)).includes(chatId)).toBe(false);
});

test('signing in again without a reload links a working device', async ({ createUser, createDevice }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  await alice.openTab('Me');
  await alice.getButton('Sign out').click();
  await alice.confirmDialog('Sign out');
  await alice.submitTestLogin();
  await expect(alice.getText('No chats yet')).toBeVisible();

  await bob.sendText(await bob.openChatWith(alice), 'welcome back');
  await expect(alice.getChatRow('Bob')).toContainText('welcome back');
});

test('a ninth device asks which one to remove', async ({ openBrowser, createDevice }) => {
  const firstDevice = await createDevice('Alice');
  for (let count = 1; count < 8; count++) await createDevice(firstDevice);
  const alice = await openBrowser(firstDevice);
  await alice.page.goto('/');
  await alice.submitTestLogin();
  const removeButtons = alice.getButton(/^Remove/);
  await expect(removeButtons).toHaveCount(8);
  await auditScreen(alice.page, 'device-limit');
  await removeButtons.first().click();
  await alice.confirmDialog('Remove');
  await expect(alice.getField('Search chats')).toBeVisible();
  await expect.poll(() => firstDevice.client.socket.isOnline).toBe(false);
});

test('a second tab can take over from the first', async ({ createUser }) => {
  const alice = await createUser('Alice');
  const secondTab = await alice.page.context().newPage();
  await secondTab.goto('/');
  await secondTab.getByRole('button', { name: 'Use here' }).click();
  await expect(secondTab.getByText('No chats yet')).toBeVisible();
  await expect(alice.getText('Fernline is open in another tab')).toBeVisible();
});

test('a second tab keeps its address while it waits to take over', async ({ createUser }) => {
  const alice = await createUser('Alice');
  const secondTab = await alice.page.context().newPage();
  await secondTab.goto('/settings/privacy');
  await expect(secondTab.getByText('Fernline is open in another tab')).toBeVisible();
  await auditScreen(secondTab, 'open-elsewhere');
  await expect(secondTab).toHaveURL('/settings/privacy');
});

test('cached settings show while offline, and a failed write is reported', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await alice.page.goto('/settings/privacy');
  const messagePolicy = alice.page.getByRole('radiogroup', { name: 'Who can message me' });
  await expect(messagePolicy).toBeVisible();

  alice.network.goOffline();
  await alice.page.reload();
  await messagePolicy.getByRole('radio', { name: 'Nobody' }).click();
  await expect(alice.page.getByRole('alert')).toHaveText("You're offline");
  await expect(messagePolicy.getByRole('radio', { name: 'Everyone' })).toBeChecked();
});
