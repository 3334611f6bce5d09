import { MIN_CHATS_FOR_PARTIAL_LOAD } from '@/lib/conversations/top-chats';
import { DESKTOP_VIEWPORT, type BrowserUser } from '../support/browser-user';
import { seedOfflineUsers } from '../support/offline-users';
import type { CreateDevice, TestDevice } from '../support/test-device';
import type { TestServer } from '../support/test-server';
import { auditScreen } from './audit-screen';
import { expect, test } from './fixtures';

async function receiveChats(user: BrowserUser, createDevice: CreateDevice, names: string[]) {
  for (const name of names) {
    const peer = await createDevice(name);
    await peer.sendText(await peer.openChatWith(user), 'hello');
    await expect(user.getChatRow(name)).toContainText('hello');
  }
}

/** Resolves to the function that finishes the swipe. */
async function startChatRowSwipe(user: BrowserUser, name: string) {
  const { mouse } = user.page;
  await user.getChatRow(name).hover();
  const { x, y, width, height } = await user.getChatRow(name).boundingBox();
  await mouse.move(x + width - 30, y + height / 2);
  // Dispatched together, because a delay before the first move is a long press.
  await Promise.all([mouse.down(), mouse.move(x + width - 70, y + height / 2)]);
  return async () => {
    await mouse.move(x + 40, y + height / 2, { steps: 8 });
    await mouse.up();
  };
}

async function swipeChatRow(user: BrowserUser, name: string) {
  const finishSwipe = await startChatRowSwipe(user, name);
  await finishSwipe();
}

test('acceptance 4: a sixth pin shows "Unpin a chat first"', async ({ createUser, createDevice }) => {
  const alice = await createUser('Alice');
  const names = ['Noor', 'Ivo', 'Mei', 'Kenji', 'Amara'];
  await receiveChats(alice, createDevice, [...names, 'Leo']);
  for (const name of names) {
    await swipeChatRow(alice, name);
    await alice.getButton('Pin').click();
    await expect(alice.getChatRow(name).getByLabel('Pinned')).toBeVisible();
  }

  await swipeChatRow(alice, 'Leo');
  await alice.getButton('Pin').click();
  await expect(alice.getText('Unpin a chat first')).toBeVisible();
});

test('search filters by name, ignoring case and accents', async ({ createUser, createDevice }) => {
  const alice = await createUser('Alice');
  await receiveChats(alice, createDevice, ['Zoë Müller', 'Ivo']);
  await alice.getField('Search chats').fill(' MULLER zoe ');
  await expect(alice.getChatRow('Ivo')).toBeHidden();
  await expect(alice.getChatRow('Zoë Müller')).toBeVisible();
});

test('a swipe that pauses is not a long press', async ({ createUser, createDevice }) => {
  const alice = await createUser('Alice');
  await receiveChats(alice, createDevice, ['Ivo']);
  await alice.page.clock.install();
  const finishSwipe = await startChatRowSwipe(alice, 'Ivo');
  await alice.page.clock.runFor(1000);
  await finishSwipe();

  await expect(alice.getButton('Archive')).toBeVisible();
  await expect(alice.page.getByRole('menuitem')).toHaveCount(0);
});

test('a chat opened straight after Back stays open when the history traversal is slow', async ({
  createUser,
  createDevice,
}) => {
  const alice = await createUser('Alice');
  await receiveChats(alice, createDevice, ['Ivo']);
  await alice.getChatRow('Ivo').click();
  await expect(alice.getField('Message')).toBeVisible();
  const traversal = await alice.page.evaluateHandle(() => {
    const traverseHistory = history.go.bind(history);
    history.go = (delta) => void setTimeout(() => traverseHistory(delta), 200);
    return { finished: new Promise<void>((resolve) => addEventListener('popstate', () => resolve())) };
  });

  await alice.getButton('Back').click();
  await alice.getChatRow('Ivo').click();
  await traversal.evaluate(({ finished }) => finished);
  await expect(alice.page).toHaveURL(/\/chat\//);
  await expect(alice.getField('Message')).toBeVisible();
});

test('an archived chat moves to the archived list', async ({ createUser, createDevice }) => {
  const alice = await createUser('Alice');
  await receiveChats(alice, createDevice, ['Ivo']);
  await swipeChatRow(alice, 'Ivo');
  await alice.getButton('Archive').click();
  await expect(alice.getChatRow('Ivo')).toBeHidden();
  await alice.getButton(/^Archived/).click();
  await expect(alice.getChatRow('Ivo')).toBeVisible();
  await auditScreen(alice.page, 'archived');
});

test('a chat can be deleted with the keyboard, after a question', async ({ createUser, createDevice }) => {
  const alice = await createUser('Alice', { viewport: DESKTOP_VIEWPORT });
  await receiveChats(alice, createDevice, ['Ivo']);
  await alice.getButton('Chat options').press('Enter');
  await alice.page.getByRole('menuitem', { name: 'Delete for me' }).press('Enter');
  await alice.getButton('Delete for me').press('Enter');
  await expect(alice.getText('No chats yet')).toBeVisible();
});

test('a chat muted in Chat info is marked in the list', async ({ createUser, createDevice }) => {
  const alice = await createUser('Alice', { viewport: DESKTOP_VIEWPORT });
  await receiveChats(alice, createDevice, ['Ivo']);
  await alice.getChatRow('Ivo').click();
  await alice.getButton('Chat info').click();
  await alice.getButton('Mute').click();
  await alice.chooseMenuItem('For 8 hours');
  await expect(alice.getChatRow('Ivo').getByLabel('Muted')).toBeVisible();
});

test(
  'someone blocked in Chat info can be unblocked from the blocked list',
  { tag: '@large-text' },
  async ({ createUser, createDevice }) => {
    const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
    await alice.startChatWith(bob);
    await alice.getButton('Chat info').click();
    await alice.getButton('Block').click();
    await alice.confirmDialog('Block');
    await expect(alice.getButton('Unblock')).toBeVisible();

    await alice.page.goto('/settings/blocked');
    await expect(alice.getButton('Unblock Bob')).toBeVisible();
    await auditScreen(alice.page, 'blocked');
    await alice.getButton('Unblock Bob').click();
    await expect(alice.getText("You haven't blocked anyone")).toBeVisible();
  },
);

test('a menu at phone width rests on the bottom edge', async ({ createUser, createDevice }) => {
  const alice = await createUser('Alice');
  await receiveChats(alice, createDevice, ['Ivo']);
  await alice.getChatRow('Ivo').click({ button: 'right' });
  const measureGapBelow = () =>
    alice.page
      .getByRole('menu')
      .evaluate((menu) => innerHeight - menu.parentElement.getBoundingClientRect().bottom);
  await expect.poll(async () => Math.abs(await measureGapBelow())).toBeLessThanOrEqual(1);
});

/** Resolves to the id of the oldest chat, which is with "Member 1". */
async function seedChats(server: TestServer, owner: TestDevice) {
  const conversationIds: string[] = [];
  for (const peer of await seedOfflineUsers(server, { userCount: MIN_CHATS_FOR_PARTIAL_LOAD })) {
    conversationIds.push(await owner.openChatWith(peer));
    await owner.sendText(conversationIds.at(-1), `hello ${peer.identity.displayName}`);
  }
  return conversationIds[0];
}

test('a start with many chats also loads those below the first screen', async ({
  server,
  createUser,
  createDevice,
}) => {
  const alice = await createUser('Alice');
  const oldestChatId = await seedChats(server, await createDevice(alice));
  const newestChatRow = alice.getChatRow(`Member ${MIN_CHATS_FOR_PARTIAL_LOAD}`);
  await expect(newestChatRow).toContainText('hello');
  alice.network.goOffline();

  await alice.page.reload();
  await expect(newestChatRow).toBeVisible();
  await alice.getField('Search chats').fill('Member 27');
  await expect(alice.getChatRow('Member 27')).toContainText('hello Member 27');

  await alice.page.goto(`/chat/${oldestChatId}`);
  await expect(alice.getMessage('hello Member 1')).toBeVisible();
});
