import { GROUP_ERRORS, GROUP_LIMITS } from '@protocol/groups';
import { LIMITS } from '@protocol/limits';
import { deleteGroup, joinGroup, leaveGroup } from '@/lib/groups/group-actions';
import { changeMessage, sendMessage } from '@/lib/messages/message-actions';
import { chooseMessageAction, getQuote } from '../support/browser-chat';
import type { BrowserUser } from '../support/browser-user';
import { seedOfflineUsers } from '../support/offline-users';
import { createMediaAttachment } from '../support/test-attachments';
import { addTestMember, createTestGroup, removeTestMember, waitForTexts } from '../support/test-groups';
import { auditScreen } from './audit-screen';
import { expect, test } from './fixtures';

const AWAITED_HISTORY_TEXT = 'Recent messages will appear here once another member is online.';

function getGroupRow({ page }: BrowserUser, name: string) {
  return page.getByRole('group', { name, exact: true });
}

async function openDiscover(user: BrowserUser) {
  await user.openTab('Groups');
  await user.openTab('Discover');
}

async function joinFromDiscover(user: BrowserUser) {
  await openDiscover(user);
  await user.getButton('Join').click();
  await expect(user.getField('Message')).toBeVisible();
}

test('acceptance 7: one tap in Discover joins, and the newcomer posts while every member is offline', async ({
  createUser,
  createDevice,
}) => {
  const ivo = await createDevice('Ivo');
  const groupId = await createTestGroup(ivo);
  await ivo.sendText(groupId, 'Route for Sunday is up');
  ivo.goOffline();
  const carol = await createUser('Carol');
  await joinFromDiscover(carol);
  await carol.sendText('Count me in');

  await expect(carol.getMessage('Count me in').getByLabel('Sent', { exact: true })).toBeVisible();
  await expect(carol.getText(AWAITED_HISTORY_TEXT)).toBeVisible();
  await auditScreen(carol.page, 'group-awaiting-history');

  await ivo.goOnline();
  await waitForTexts(ivo, groupId, ['Route for Sunday is up', 'Count me in']);
  await expect(carol.getMessage('Route for Sunday is up')).toBeVisible();
  await expect(carol.getText(AWAITED_HISTORY_TEXT)).toBeHidden();
});

test('a slow join does not open the group once the user has moved on', async ({
  createUser,
  createDevice,
}) => {
  await createTestGroup(await createDevice('Ivo'));
  const carol = await createUser('Carol');
  await carol.openTab('Groups');
  await carol.openTab('Discover');
  await expect(carol.getButton('Join')).toBeVisible();
  carol.network.holdRequests();
  await carol.getButton('Join').click();
  await carol.openTab('Chats');
  await expect(carol.getField('Search chats')).toBeVisible();

  carol.network.goOnline();
  await expect(carol.getChatRow('Trail Runners')).toBeVisible();
  await expect(carol.page.locator('[aria-busy=true]')).toHaveCount(0);
  // A server round trip, by which time the join has settled.
  await carol.getChatRow('Trail Runners').click({ button: 'right' });
  await carol.chooseMenuItem('Archive');
  await expect(carol.getText('Archived')).toBeVisible();
});

test('history shows above "You joined", with replies, reactions and photos', async ({
  createUser,
  createDevice,
}) => {
  const [ivo, mei] = [await createDevice('Ivo'), await createDevice('Mei')];
  const groupId = await createTestGroup(ivo, [mei]);
  const photo = await createMediaAttachment(ivo, 'photos/order-1.jpg', { description: 'the north gate' });
  await sendMessage(ivo.client, groupId, { text: 'We start here', attachments: [photo] });
  await ivo.waitForEmptyOutbox();
  const messageId = await mei.sendText(groupId, 'Is there a slower group?');
  await ivo.synchronize();
  await changeMessage(ivo.client, messageId, { kind: 'reaction', emoji: '👍' });
  await sendMessage(ivo.client, groupId, { text: 'Always', replyTo: { messageId } });
  const carol = await createUser('Carol');
  await joinFromDiscover(carol);

  await expect(getQuote(carol, 'Always', 'Is there a slower group?')).toBeVisible();
  await expect(carol.page.getByRole('button', { name: /👍/ })).toBeVisible();
  await expect(carol.page.getByAltText('the north gate')).not.toHaveJSProperty('naturalWidth', 0);
  await expect(carol.getText('You joined')).toBeInViewport();
  const getTop = async (locator) => (await locator.boundingBox()).y;
  expect(await getTop(carol.getMessage('Always'))).toBeLessThan(await getTop(carol.getText('You joined')));
  await auditScreen(carol.page, 'group-history');
});

test('a long history leaves the newcomer at the join line', async ({ createUser, createDevice }) => {
  const ivo = await createDevice('Ivo');
  const groupId = await createTestGroup(ivo);
  for (let number = 1; number <= 150; number++) await ivo.queueText(groupId, `message ${number}`);
  const carol = await createUser('Carol');
  await ivo.waitForEmptyOutbox();
  ivo.goOffline();
  await joinFromDiscover(carol);
  await expect(carol.getText(AWAITED_HISTORY_TEXT)).toBeVisible();
  await ivo.goOnline();

  await expect(carol.getMessage('message 150')).toBeInViewport();
  await expect(carol.getText('You joined')).toBeInViewport();
});

test(
  'Discover marks joined and full groups, searches and previews',
  { tag: '@large-text' },
  async ({ server, createUser, createDevice }) => {
    const [ivo, carol] = [await createDevice('Ivo'), await createUser('Carol')];
    await carol.openTab('Groups');
    await expect(carol.getText('No groups yet')).toBeVisible();
    await auditScreen(carol.page, 'groups-empty');

    await addTestMember(
      server,
      await createTestGroup(ivo, [], { description: 'Weekend routes at every pace' }),
      carol,
    );
    const fullGroupId = await createTestGroup(ivo, [], {
      name: 'Film Photography',
      description: 'Rolls, labs and scans',
    });
    await server.context.database
      .updateTable('groups')
      .set({ memberCount: LIMITS.groupMembers })
      .where('id', '=', fullGroupId)
      .execute();
    await ivo.sendText(
      await createTestGroup(ivo, [], { name: 'Café Français', description: 'Practise a little every day' }),
      'Bonjour',
    );
    await createTestGroup(ivo, [], { name: 'W'.repeat(GROUP_LIMITS.nameLength), description: 'שלום לכולם' });
    await carol.openTab('Discover');
    await expect(getGroupRow(carol, 'Trail Runners')).toContainText('Joined');
    await expect(getGroupRow(carol, 'Film Photography')).toContainText('Full');
    await auditScreen(carol.page, 'discover');

    await carol.getField('Search public groups').fill('FRANCAIS cafe');
    await expect(getGroupRow(carol, 'Trail Runners')).toBeHidden();
    await carol.getText('Café Français').click();
    await expect(carol.getText('Public · 1 member')).toBeVisible();
    await expect(carol.getText('Active now')).toBeVisible();
    await expect(carol.getText(/Anyone can join this group and read its recent messages/)).toBeVisible();
    await auditScreen(carol.page, 'group-preview');
  },
);

test('Discover loads further pages on scrolling', async ({ createUser, createDevice }) => {
  const ivo = await createDevice('Ivo');
  await createTestGroup(ivo, [], { name: 'Last result', description: 'chess' });
  for (let number = 1; number <= GROUP_LIMITS.discoverPageSize; number++)
    await createTestGroup(ivo, [], { name: `Chess ${number}` });
  const carol = await createUser('Carol');
  await openDiscover(carol);
  await carol.getField('Search public groups').fill('zzzz');
  await expect(carol.getText('No groups match')).toBeVisible();
  await carol.getField('Search public groups').fill('chess');
  await carol.getButton('Join').first().hover();

  await expect(async () => {
    await carol.page.mouse.wheel(0, 1500);
    await expect(getGroupRow(carol, 'Last result')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a shared link survives sign-in and profile setup', async ({
  createUser,
  openBrowser,
  createDevice,
}) => {
  await createTestGroup(await createDevice('Ivo'));
  const sharer = await createUser('Mei', { permissions: ['clipboard-read', 'clipboard-write'] });
  await openDiscover(sharer);
  await sharer.getText('Trail Runners').click();
  await sharer.getButton('Share link').click();
  await expect(sharer.getText('Link copied')).toBeVisible();

  const link = await sharer.page.evaluate(() => navigator.clipboard.readText());
  const carol = await openBrowser('Carol');
  await carol.page.goto(link);
  await carol.submitTestLogin();
  await carol.submitProfile();
  await carol.getButton('Join').click();
  await expect(carol.getText('You joined')).toBeVisible();
});

test('a link in a message opens the group in the app, and says so once the group is gone', async ({
  createUser,
  createDevice,
  webAppUrl,
}) => {
  const [ivo, carol] = [await createDevice('Ivo'), await createUser('Carol')];
  const groupId = await createTestGroup(ivo);
  await ivo.sendText(await ivo.openChatWith(carol), `Join us: ${webAppUrl}/group/${groupId}`);
  await carol.getChatRow('Ivo').click();
  await carol.page.getByRole('link', { name: groupId }).click();
  await expect(carol.getButton('Join')).toBeVisible();

  await deleteGroup(ivo.client, groupId);
  await carol.getButton('Join').click();
  await expect(carol.getText(GROUP_ERRORS.groupNotFound.message).first()).toBeVisible();
  await carol.getButton('Find a group').click();
  await expect(carol.getField('Search public groups')).toBeVisible();
});

test('leaving keeps the messages, and rejoining restores the composer', async ({
  createUser,
  createDevice,
}) => {
  const [ivo, carol] = [await createDevice('Ivo'), await createUser('Carol')];
  const groupId = await createTestGroup(ivo);
  await joinFromDiscover(carol);
  await ivo.sendText(groupId, 'Welcome');
  await carol.getButton('Chat info').click();
  await carol.getButton('Leave group').click();
  await carol.confirmDialog('Leave');
  await carol.openTab('Chats');
  await carol.getChatRow('Trail Runners').click();
  await expect(carol.getMessage('Welcome')).toBeVisible();
  await expect(carol.getField('Message')).toBeHidden();
  await auditScreen(carol.page, 'group-left');

  await carol.getButton('Rejoin').click();
  await carol.sendText('Back again');
  await waitForTexts(ivo, groupId, ['Welcome', 'Back again']);
});

test('a removed member is told, and is not offered to rejoin', async ({ createUser, createDevice }) => {
  const [ivo, carol] = [await createDevice('Ivo'), await createUser('Carol')];
  const groupId = await createTestGroup(ivo);
  await joinFromDiscover(carol);
  await removeTestMember(ivo, groupId, carol);

  await expect(carol.getText('Ivo removed you')).toBeVisible();
  await expect(carol.getText('An admin banned you from this group.')).toBeVisible();
  await expect(carol.getButton('Rejoin')).toBeHidden();
});

test('joins and leaves fold into one line, and every member can be found', async ({
  server,
  createUser,
  createDevice,
}) => {
  const [ivo, mei, carol] = [await createDevice('Ivo'), await createDevice('Mei'), await createUser('Carol')];
  const groupId = await createTestGroup(ivo);
  await joinFromDiscover(carol);
  await joinGroup(mei.client, groupId);
  for (const user of await seedOfflineUsers(server, { userCount: 12 }))
    await addTestMember(server, groupId, user);
  await leaveGroup(mei.client, groupId);
  await expect(carol.getText('Mei, Member 1 and 11 others joined · Mei left')).toBeVisible();

  await carol.getButton('Chat info').click();
  await carol.getButton('Show all 14 members').click();
  await carol.getField('Search members').fill('IVO');
  await expect(carol.getText('Member 1')).toBeHidden();
  await expect(carol.getText('Owner')).toBeVisible();
  await auditScreen(carol.page, 'group-members');
});

test('an admin bans a spammer who has left, and clears the spam in one step', async ({
  createUser,
  createDevice,
}) => {
  const [laptop, spammer] = [await createDevice('Alice'), await createDevice('Spammer')];
  const alice = await createUser(laptop);
  const groupId = await createTestGroup(laptop, [spammer]);
  for (let number = 1; number <= 40; number++) await spammer.queueText(groupId, `spam ${number}`);
  await spammer.waitForEmptyOutbox();
  await leaveGroup(spammer.client, groupId);
  await expect(alice.getChatRow('Trail Runners').getByLabel('40 unread')).toBeVisible();
  await alice.getChatRow('Trail Runners').click();

  await chooseMessageAction(alice, 'spam 1', 'Ban sender');
  await alice.confirmDialog('Ban');
  await expect(alice.getText('Spammer is banned')).toBeVisible();
  await expect(joinGroup(spammer.client, groupId)).rejects.toThrow(GROUP_ERRORS.bannedFromGroup.message);

  await chooseMessageAction(alice, 'spam 1', 'Delete all from sender');
  await alice.confirmDialog('Delete all');
  await expect(alice.getText('You deleted all messages from Spammer')).toBeVisible();
  await expect(alice.getText(/^spam \d+/)).toHaveCount(0);
});

test('a member reports a message, and blocking its sender hides all of theirs', async ({
  server,
  createUser,
  createDevice,
}) => {
  const [spammer, carol] = [await createDevice('Spammer'), await createUser('Carol')];
  const groupId = await createTestGroup(spammer);
  await joinFromDiscover(carol);
  for (let number = 1; number <= 40; number++) await spammer.queueText(groupId, `spam ${number}`);

  await chooseMessageAction(carol, 'spam 40', 'Report');
  await expect(carol.page.getByRole('dialog')).toContainText('to the operator');
  await auditScreen(carol.page, 'report');
  await carol.confirmDialog('Report');
  await expect(carol.getText('Report sent. Thank you.')).toBeVisible();
  expect(
    await server.context.database.selectFrom('reports').select(['content', 'reportedUserId']).execute(),
  ).toEqual([{ content: 'spam 40', reportedUserId: spammer.userId }]);

  await chooseMessageAction(carol, 'spam 40', 'Block sender');
  await carol.confirmDialog('Block');
  await expect(carol.getText(/^spam \d+/)).toHaveCount(0);
});

test('an author sees who has read a message', async ({ createUser, createDevice }) => {
  const [ivo, mei, carol] = [await createDevice('Ivo'), await createDevice('Mei'), await createUser('Carol')];
  const groupId = await createTestGroup(ivo, [mei]);
  mei.goOffline();
  await joinFromDiscover(carol);
  await carol.sendText('Hello');
  await mei.goOnline();
  for (const reader of [ivo, mei]) {
    await waitForTexts(reader, groupId, ['Hello']);
    await reader.client.receipts.markRead(groupId, (await reader.getChat(groupId)).lastMessage.seq);
  }
  await expect(carol.getMessage('Hello').getByLabel('Read', { exact: true })).toBeVisible();

  await chooseMessageAction(carol, 'Hello', 'Read by');
  await expect(carol.page.getByRole('dialog')).toContainText(/Read · 2.*Ivo.*Mei/);
  await auditScreen(carol.page, 'read-by');
});
