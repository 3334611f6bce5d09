import { getReactionOfUser, setReaction } from '@/lib/reactions/reactions';
import type { BrowserUser } from '../support/browser-user';
import type { TestDevice } from '../support/test-device';
import { auditScreen } from './audit-screen';
import { test as baseTest, expect } from './fixtures';

const TEXT = 'See you at eight then';

interface Fixtures {
  alice: BrowserUser;
  bob: TestDevice;
  /** A message from Bob, in the chat that Alice has open. */
  messageId: string;
  /** Waits until Bob's device has `emoji` as Alice's reaction. */
  expectReaction(emoji: string | null): Promise<void>;
}

const test = baseTest.extend<Fixtures>({
  alice: async ({ createUser }, provide) => provide(await createUser('Alice')),
  bob: async ({ createDevice }, provide) => provide(await createDevice('Bob')),
  messageId: async ({ alice, bob }, provide) => {
    const messageId = await bob.sendText(await bob.openChatWith(alice), TEXT);
    await alice.getChatRow('Bob').click();
    await provide(messageId);
  },
  expectReaction: ({ alice, bob, messageId }, provide) =>
    provide((emoji) =>
      expect.poll(async () => getReactionOfUser(await bob.getMessage(messageId), alice.userId)).toBe(emoji),
    ),
});

function openMessageMenu(user: BrowserUser) {
  return user.getMessage(TEXT).getByText(TEXT).click({ button: 'right' });
}

test('the quick row sets a reaction and takes it back', async ({ alice, expectReaction }) => {
  await openMessageMenu(alice);
  await alice.getButton('React with ❤️').click();
  await expectReaction('❤️');
  await openMessageMenu(alice);
  await auditScreen(alice.page, 'quick-reactions');
  await alice.getButton('Remove ❤️').click();
  await expectReaction(null);
});

test('the chips list who reacted, and my row takes mine back', async ({
  alice,
  bob,
  messageId,
  expectReaction,
}) => {
  await openMessageMenu(alice);
  await alice.getButton('React with 👍').click();
  await expectReaction('👍');
  await setReaction(bob.client, messageId, '😂');
  const chips = alice.getButton('Reactions: 👍 1, 😂 1');
  await expect(chips).toBeVisible();
  await auditScreen(alice.page, 'reaction-chips');

  await chips.click();
  await expect(alice.page.getByRole('dialog')).toContainText('Bob😂');
  await auditScreen(alice.page, 'reaction-list');
  await alice.getButton(/Remove my reaction/).click();
  await expectReaction(null);
});

test('a name in the list of reactions opens that profile', async ({ alice, bob, messageId }) => {
  await expect(alice.getMessage(TEXT)).toBeVisible();
  await setReaction(bob.client, messageId, '😂');
  await alice.getButton('Reactions: 😂 1').click();
  await alice.page.getByRole('dialog').getByRole('button', { name: 'Bob' }).click();
  await expect(alice.page).toHaveURL(`/user/${bob.client.userId}`);
});

test('the full picker offers emoji by category', async ({ alice, expectReaction }) => {
  await openMessageMenu(alice);
  await alice.getButton('More reactions').click();
  await expect(alice.getButton('grinning face')).toBeVisible();
  await auditScreen(alice.page, 'emoji-picker');
  await alice.page.getByRole('tab', { name: 'Animals and nature' }).click();
  await alice.getButton('fox').click();
  await expectReaction('🦊');
});

test('the full picker searches, in the chosen skin tone', async ({ alice, expectReaction }) => {
  await openMessageMenu(alice);
  await alice.getButton('More reactions').click();
  await alice.getButton('Skin tone').click();
  await alice.page.getByRole('radio', { name: 'Medium', exact: true }).click();
  await alice.getField('Search emoji').fill('Clap');
  await alice.getButton('clapping hands').click();
  await expectReaction('👏🏽');
});
