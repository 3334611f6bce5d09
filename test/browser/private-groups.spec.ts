import type { Route } from '@playwright/test';
import {
  inviteUserEndpoint,
  listInvitationsEndpoint,
  requestToJoinEndpoint,
} from '@protocol/group-invitations';
import { getGroupDetailsEndpoint, GROUP_ERRORS } from '@protocol/groups';
import { acceptInvitation } from '@/lib/groups/group-actions';
import { sendMessage } from '@/lib/messages/message-actions';
import type { BrowserUser } from '../support/browser-user';
import { addTestMember, createTestGroup } from '../support/test-groups';
import { auditScreen } from './audit-screen';
import { expect, test } from './fixtures';

async function openGroupInfo(user: BrowserUser) {
  await user.getChatRow('Trail Runners').click();
  await user.getButton('Chat info').click();
  await expect(user.getText('Owner')).toBeVisible();
}

test('acceptance 6: an ordinary member of an exclusive group can neither invite nor see the invite link', async ({
  createUser,
}) => {
  const [alice, bob] = [await createUser('Alice'), await createUser('Bob')];
  await alice.openTab('Groups');
  await alice.getButton('Create group').click();
  await alice.getField('Name').fill('Committee');
  await alice.getField('Description').fill('Plans for the summer fair');
  await alice.page.getByRole('radio', { name: 'Exclusive' }).click();
  await alice.getField('Search by handle').fill(bob.identity.handle);
  await alice.page.getByRole('checkbox', { name: 'Bob' }).click();
  await auditScreen(alice.page, 'create-group');
  await alice.getButton('Create').click();
  await expect(alice.getText('You created the group')).toBeVisible();
  await alice.getButton('Chat info').click();
  await expect(alice.getButton(/invite/i)).toHaveCount(2);

  await bob.openTab('Groups');
  await bob.getButton(/^Invitations/).click();
  await expect(bob.getText('Committee')).toBeVisible();
  await auditScreen(bob.page, 'invitations');
  await bob.getButton('Accept').click();
  await bob.getButton('Chat info').click();
  await expect(bob.getText('Owner')).toBeVisible();
  await expect(bob.getButton(/^(Invite people|Share|Edit|Delete group|Manage)/)).toHaveCount(0);
});

test('the form names a broken limit, and asks before discarding text', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await alice.openTab('Groups');
  await alice.getButton('Create group').click();
  await alice.getField('Name').fill('n'.repeat(61));
  await alice.getButton('Create').click();
  await expect(alice.getText('Name can have at most 60 characters')).toBeVisible();

  await alice.getButton('Back').click();
  await alice.confirmDialog('Cancel');
  await expect(alice.getField('Name')).toHaveValue('n'.repeat(61));
  await alice.getButton('Back').click();
  await alice.confirmDialog('Discard');
  await expect(alice.getText('No groups yet')).toBeVisible();
});

test(
  'an invite link files a request that an admin approves',
  { tag: '@large-text' },
  async ({ createUser, createDevice }) => {
    const laptop = await createDevice('Alice');
    const alice = await createUser(laptop, { permissions: ['clipboard-read', 'clipboard-write'] });
    await createTestGroup(laptop, [], { type: 'private' });
    await openGroupInfo(alice);
    await alice.getButton('Share invite link').click();
    await expect(alice.getText('Link copied')).toBeVisible();
    const link = await alice.page.evaluate(() => navigator.clipboard.readText());

    const bob = await createUser('Bob');
    await bob.page.goto(link);
    await bob.getButton('Ask to join').click();
    await expect(bob.getText('Request sent')).toBeVisible();
    await auditScreen(bob.page, 'invite-link');
    await alice.getButton('Approve Bob').click();
    await bob.getButton('Open chat').click();
    await expect(bob.getText('You joined')).toBeVisible();
  },
);

test('a quote of a message from before joining says so', async ({ server, createUser, createDevice }) => {
  const [bob, carol] = [await createDevice('Bob'), await createUser('Carol')];
  const groupId = await createTestGroup(bob, [], { type: 'private' });
  const messageId = await bob.sendText(groupId, 'the door code');
  await addTestMember(server, groupId, carol);
  await sendMessage(bob.client, groupId, { text: 'Still valid', replyTo: { messageId } });
  await carol.getChatRow('Trail Runners').click();

  await expect(carol.getMessage('Still valid')).toContainText('sent before you joined');
  await expect(carol.page.getByText('door code')).toHaveCount(0);
});

test('an invitation that arrives while the list first loads is shown', async ({
  openBrowser,
  createDevice,
}) => {
  const [alice, bob] = [await createDevice('Alice'), await openBrowser('Bob')];
  const heldRoutes: Route[] = [];
  let isHolding = true;
  await bob.page.route(`**${listInvitationsEndpoint.path}`, async (route) => {
    if (isHolding) heldRoutes.push(route);
    else await route.continue();
  });
  await bob.signIn();
  await bob.openTab('Groups');
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);

  const emptyList = await alice.client.rest.callEndpoint(listInvitationsEndpoint, {});
  isHolding = false;
  await createTestGroup(alice, [], { type: 'private', inviteeIds: [bob.userId] });
  for (const route of heldRoutes) await route.fulfill({ json: emptyList });
  await expect(bob.getButton('Invitations 1 waiting')).toBeVisible();
});

test('a declined invitation leaves the list', async ({ createUser, createDevice }) => {
  const [alice, bob] = [await createDevice('Alice'), await createUser('Bob')];
  await bob.openTab('Groups');
  await createTestGroup(alice, [], { type: 'private', inviteeIds: [bob.userId] });
  await bob.getButton('Invitations 1 waiting').click();
  await bob.getButton('Decline').click();

  await expect(bob.getText('No invitations')).toBeVisible();
});

test('an admin invites someone and revokes the invitation', async ({ createUser, createDevice }) => {
  const [laptop, bob] = [await createDevice('Alice'), await createDevice('Bob')];
  const alice = await createUser(laptop);
  const groupId = await createTestGroup(laptop, [], { type: 'private' });
  await openGroupInfo(alice);
  await alice.getButton('Invite people').click();
  await alice.getField('Search by handle').fill(bob.identity.handle);
  await alice.getButton('Invite Bob').click();
  await expect(alice.getText('Invited')).toBeVisible();
  expect(await bob.client.rest.callEndpoint(listInvitationsEndpoint, {})).toHaveLength(1);
  await auditScreen(alice.page, 'invite-people');

  await alice.getButton('Back').click();
  await alice.getButton(/^Revoke/).click();
  await expect(alice.getText('Pending invites')).toBeHidden();
  await expect(acceptInvitation(bob.client, groupId)).rejects.toThrow('no longer open');
});

test('an admin bans and unbans, and can leave only after promoting someone', async ({
  createUser,
  createDevice,
}) => {
  const [laptop, ivo, mei, noor, kenji] = await Promise.all(
    ['Alice', 'Ivo', 'Mei', 'Noor', 'Kenji'].map((name) => createDevice(name)),
  );
  const groupId = await createTestGroup(laptop, [ivo, mei], {
    type: 'private',
    description: 'Weekend routes at every pace',
  });
  const { inviteCode } = await laptop.client.rest.callEndpoint(getGroupDetailsEndpoint, { groupId });
  await noor.client.rest.callEndpoint(requestToJoinEndpoint, { code: inviteCode });
  await laptop.client.rest.callEndpoint(inviteUserEndpoint, { groupId, userId: kenji.userId });
  const alice = await createUser(laptop);
  await openGroupInfo(alice);

  await alice.getButton('Manage Mei').click();
  await alice.chooseMenuItem('Ban');
  await alice.confirmDialog('Ban');
  await expect(alice.getText('Private · 2 members')).toBeVisible();
  await auditScreen(alice.page, 'group-info');
  await alice.getButton('Unban Mei').click();
  await expect(alice.getText('Banned')).toBeHidden();

  await alice.getButton('Leave group').click();
  await alice.confirmDialog('Leave');
  await expect(alice.getText(GROUP_ERRORS.lastAdmin.message)).toBeVisible();
  await alice.getButton('Manage Ivo').click();
  await alice.chooseMenuItem('Make admin');
  await alice.confirmDialog('Make admin');
  await expect(alice.getText('Admin')).toBeVisible();
  await alice.getButton('Leave group').click();
  await alice.confirmDialog('Leave');
  await expect(alice.getField('Search chats')).toBeVisible();
});

test('an admin renames a public group, turns history off and deletes it', async ({
  createUser,
  createDevice,
}) => {
  const laptop = await createDevice('Alice');
  const alice = await createUser(laptop);
  await createTestGroup(laptop);
  await openGroupInfo(alice);
  await alice.getButton('Edit').click();
  await alice.getField('Name').fill('Hill Walkers');
  await alice.page.getByRole('switch', { name: 'Show history to newcomers' }).click();
  await auditScreen(alice.page, 'edit-group');
  await alice.getButton('Save').click();
  await expect(alice.getText('Hill Walkers')).toBeVisible();
  await expect(alice.getText(/read only what is sent after they join/)).toBeVisible();

  await alice.getButton('Delete group').click();
  await alice.confirmDialog('Delete group');
  await alice.openTab('Groups');
  await alice.openTab('Discover');
  await expect(alice.getText('No public groups yet')).toBeVisible();
});
