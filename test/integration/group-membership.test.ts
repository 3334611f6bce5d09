import { randomUUID } from 'node:crypto';
import { CONVERSATION_ERRORS } from '@protocol/conversations';
import { ERRORS } from '@protocol/errors';
import {
  approveJoinRequestEndpoint,
  declineInvitationEndpoint,
  INVITATION_ERRORS,
  inviteUserEndpoint,
  listInvitationsEndpoint,
  requestToJoinEndpoint,
  resetInviteLinkEndpoint,
  revokeInvitationEndpoint,
} from '@protocol/group-invitations';
import {
  banMemberEndpoint,
  deleteMemberMessagesEndpoint,
  getGroupDetailsEndpoint,
  getGroupEndpoint,
  GROUP_ERRORS,
  joinGroupEndpoint,
  promoteMemberEndpoint,
  unbanMemberEndpoint,
} from '@protocol/groups';
import { LIMITS } from '@protocol/limits';
import { expect } from 'vitest';
import { RestClient } from '@/lib/api/rest-client';
import { setUserBlocked } from '@/lib/conversations/conversation-actions';
import {
  acceptInvitation,
  createGroup,
  deleteGroup,
  joinGroup,
  leaveGroup,
} from '@/lib/groups/group-actions';
import { createMemoryByteSource } from '@/lib/storage/byte-source';
import { removeUserFromGroups } from '../../server/groups/departures';
import { seedOfflineUsers } from '../support/offline-users';
import type { TestDevice } from '../support/test-device';
import { addTestMember, createTestGroup, removeTestMember, waitForTexts } from '../support/test-groups';
import { test } from './fixtures';

function loadDetails({ client }: TestDevice, groupId: string) {
  return client.rest.callEndpoint(getGroupDetailsEndpoint, { groupId });
}

test('with 255 members, 20 simultaneous joins admit one', async ({ server, alice }) => {
  const groupId = await createTestGroup(alice);
  alice.client.socket.disconnect();
  for (const user of await seedOfflineUsers(server, { userCount: LIMITS.groupMembers - 2 }))
    await addTestMember(server, groupId, user);
  const joiners = await seedOfflineUsers(server, { userCount: 20 });

  const outcomes = await Promise.all(
    joiners.map(({ token }) =>
      new RestClient(server.url, token).callEndpoint(joinGroupEndpoint, { groupId }).then(
        () => 'joined',
        (error) => `${error.status} ${error.message}`,
      ),
    ),
  );
  expect(outcomes.sort()).toEqual([...Array(19).fill('409 Group is full'), 'joined']);
  expect((await loadDetails(alice, groupId)).members).toHaveLength(LIMITS.groupMembers);
});

test('a double tap joins once', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice);
  await Promise.all([joinGroup(bob.client, groupId), joinGroup(bob.client, groupId)]);
  await alice.synchronize();

  expect((await alice.listMessages(groupId)).map(({ body }) => body.notice.action)).toEqual([
    'created',
    'joined',
  ]);
  expect((await alice.getChat(groupId)).conversation.group.memberCount).toBe(2);
});

test('a repeated creation makes one group, and nobody else can reuse its id', async ({ alice, bob }) => {
  const group = {
    groupId: randomUUID(),
    type: 'private',
    name: 'Once',
    description: '',
    avatar: null,
    sharesHistory: false,
    inviteeIds: [],
  };
  await Promise.all([createGroup(alice.client, group), createGroup(alice.client, group)]);

  await expect(createGroup(bob.client, group)).rejects.toMatchObject(ERRORS.forbidden);
  expect((await loadDetails(alice, group.groupId)).members).toHaveLength(1);
});

test.for([
  [{ name: ' \u200b ' }, "Name can't be empty"],
  [{ name: 'n'.repeat(61) }, 'Name can have at most 60 characters'],
  [{ description: 'd'.repeat(501) }, 'Description can have at most 500 characters'],
] as const)(
  'creation refuses settings past a limit, case %#',
  async ([settings, expectedMessage], { alice }) => {
    await expect(createTestGroup(alice, [], settings)).rejects.toThrow(expectedMessage);
  },
);

test('a repeated creation applies changed settings', async ({ alice }) => {
  const groupId = await createTestGroup(alice);
  await createTestGroup(alice, [], { groupId, name: 'Second' });
  expect(await alice.client.rest.callEndpoint(getGroupEndpoint, { groupId })).toMatchObject({
    name: 'Second',
  });
});

test('a repeated creation with another type is refused', async ({ alice }) => {
  const groupId = await createTestGroup(alice);
  await expect(createTestGroup(alice, [], { groupId, type: 'private' })).rejects.toMatchObject(
    GROUP_ERRORS.createdWithOtherType,
  );
});

test("a stranger can download a public group's avatar", async ({ alice, bob }) => {
  const avatar = await alice.client.blobs.createBlob(createMemoryByteSource(Uint8Array.of(1, 2, 3)));
  const groupId = await createTestGroup(alice, [], { avatar });
  const summary = await bob.client.rest.callEndpoint(getGroupEndpoint, { groupId });
  await bob.client.blobs.downloadBlob(summary.avatar);

  expect(await bob.client.blobs.hasBlob(avatar)).toBe(true);
});

test('limits count graphemes', async ({ alice }) => {
  const name = '👩🏽‍💻'.repeat(60);
  const groupId = await createTestGroup(alice, [], { name, description: '🇧🇷'.repeat(500) });

  expect((await alice.getChat(groupId)).conversation.group.name).toBe(name);
});

test('the last admin leaves only after promoting someone, who becomes the owner', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice, [bob]);
  await expect(leaveGroup(alice.client, groupId)).rejects.toMatchObject(GROUP_ERRORS.lastAdmin);

  await alice.client.rest.callEndpoint(promoteMemberEndpoint, { groupId, userId: bob.userId });
  await leaveGroup(alice.client, groupId);
  expect((await loadDetails(bob, groupId)).ownerId).toBe(bob.userId);
});

test('of two admins who leave at once, one stays', async ({ alice, bob, createDevice }) => {
  const carol = await createDevice('Carol');
  const groupId = await createTestGroup(alice, [bob, carol]);
  await alice.client.rest.callEndpoint(promoteMemberEndpoint, { groupId, userId: bob.userId });
  await Promise.allSettled([leaveGroup(alice.client, groupId), leaveGroup(bob.client, groupId)]);

  expect((await loadDetails(carol, groupId)).members.map(({ role }) => role)).toEqual(['admin', 'member']);
});

test('the group is deleted when its last member leaves', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice);
  await leaveGroup(alice.client, groupId);

  await expect(joinGroup(bob.client, groupId)).rejects.toMatchObject(GROUP_ERRORS.groupNotFound);
});

test('members of a deleted group keep its messages and cannot post', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice, [bob]);
  bob.goOffline();
  await alice.sendText(groupId, 'goodbye');
  await deleteGroup(alice.client, groupId);
  await bob.goOnline();

  expect(await bob.listTexts(groupId)).toEqual(['goodbye']);
  expect((await bob.getChat(groupId)).conversation.group.isDeleted).toBe(true);
  await expect(bob.sendText(groupId, 'wait')).rejects.toMatchObject(CONVERSATION_ERRORS.notMember);
});

test("deleting the only admin's account hands shared groups on and deletes the others", async ({
  server,
  alice,
  bob,
}) => {
  const [sharedGroupId, soloGroupId] = [await createTestGroup(alice, [bob]), await createTestGroup(alice)];
  const { runTransaction, hooks } = server.context;
  await runTransaction((transaction) => removeUserFromGroups(transaction, alice.userId, hooks));

  expect(await loadDetails(bob, sharedGroupId)).toMatchObject({
    ownerId: bob.userId,
    members: [{ role: 'admin' }],
  });
  await expect(joinGroup(bob.client, soloGroupId)).rejects.toMatchObject(GROUP_ERRORS.groupNotFound);
});

test('someone banned after leaving cannot return until the ban is lifted', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice, [bob]);
  await leaveGroup(bob.client, groupId);
  await alice.client.rest.callEndpoint(banMemberEndpoint, { groupId, userId: bob.userId });
  await expect(joinGroup(bob.client, groupId)).rejects.toMatchObject(GROUP_ERRORS.bannedFromGroup);

  await alice.client.rest.callEndpoint(unbanMemberEndpoint, { groupId, userId: bob.userId });
  await joinGroup(bob.client, groupId);
  expect((await bob.getChat(groupId)).conversation.isMember).toBe(true);
});

test('an invitation does not lift the ban that comes with removal from a public group', async ({
  alice,
  bob,
}) => {
  const groupId = await createTestGroup(alice, [bob]);
  await removeTestMember(alice, groupId, bob);

  await expect(
    alice.client.rest.callEndpoint(inviteUserEndpoint, { groupId, userId: bob.userId }),
  ).rejects.toMatchObject(INVITATION_ERRORS.inviteeBanned);
});

test('someone removed from a private group can be invited again', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice, [bob], { type: 'private' });
  await removeTestMember(alice, groupId, bob);
  await alice.sendText(groupId, 'while away');
  await alice.client.rest.callEndpoint(inviteUserEndpoint, { groupId, userId: bob.userId });
  await acceptInvitation(bob.client, groupId);
  await alice.sendText(groupId, 'welcome back');

  await waitForTexts(bob, groupId, ['welcome back']);
});

test("an admin deletes all of one person's messages in one step, for newcomers too", async ({
  alice,
  bob,
  createDevice,
}) => {
  const spammer = await createDevice('Spammer');
  const groupId = await createTestGroup(alice, [spammer]);
  await alice.sendText(groupId, 'welcome');
  for (let index = 0; index < 40; index++) await spammer.queueText(groupId, `spam ${index}`);
  await spammer.waitForEmptyOutbox();
  await alice.client.rest.callEndpoint(deleteMemberMessagesEndpoint, { groupId, userId: spammer.userId });
  await joinGroup(bob.client, groupId);

  await waitForTexts(alice, groupId, ['welcome', ...Array(40).fill('<deleted>')]);
  await waitForTexts(bob, groupId, ['welcome']);
});

test.for(['declined', 'revoked', 'orphaned by its inviter leaving'])(
  'an invitation that was %s cannot be accepted',
  async (ending, { alice, bob, createDevice }) => {
    const carol = await createDevice('Carol');
    const groupId = await createTestGroup(alice, [bob], { type: 'private' });
    const address = { groupId, userId: carol.userId };
    await bob.client.rest.callEndpoint(inviteUserEndpoint, address);
    expect(await carol.client.rest.callEndpoint(listInvitationsEndpoint, {})).toMatchObject([
      { group: { id: groupId }, inviter: { id: bob.userId } },
    ]);

    if (ending === 'declined') await carol.client.rest.callEndpoint(declineInvitationEndpoint, { groupId });
    else if (ending === 'revoked') await bob.client.rest.callEndpoint(revokeInvitationEndpoint, address);
    else await leaveGroup(bob.client, groupId);
    expect(await carol.client.rest.callEndpoint(listInvitationsEndpoint, {})).toEqual([]);
    await expect(acceptInvitation(carol.client, groupId)).rejects.toMatchObject(
      INVITATION_ERRORS.invitationNotFound,
    );
  },
);

test('a block stops invitations, at creation too', async ({ alice, bob }) => {
  await setUserBlocked(bob.client, alice.userId, true);
  const groupId = await createTestGroup(alice, [], { type: 'private', inviteeIds: [bob.userId] });

  await expect(
    alice.client.rest.callEndpoint(inviteUserEndpoint, { groupId, userId: bob.userId }),
  ).rejects.toMatchObject(ERRORS.messagesRefused);
  expect(await bob.client.rest.callEndpoint(listInvitationsEndpoint, {})).toEqual([]);
});

test("another member's invitation replaces one from a blocked inviter", async ({
  alice,
  bob,
  createDevice,
}) => {
  const carol = await createDevice('Carol');
  const groupId = await createTestGroup(alice, [bob], { type: 'private' });
  await bob.client.rest.callEndpoint(inviteUserEndpoint, { groupId, userId: carol.userId });
  await setUserBlocked(carol.client, bob.userId, true);
  await alice.client.rest.callEndpoint(inviteUserEndpoint, { groupId, userId: carol.userId });

  expect(await carol.client.rest.callEndpoint(listInvitationsEndpoint, {})).toMatchObject([
    { inviter: { id: alice.userId } },
  ]);
});

test('an admin cannot add someone who has not asked to join', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice, [], { type: 'exclusive' });

  await expect(
    alice.client.rest.callEndpoint(approveJoinRequestEndpoint, { groupId, userId: bob.userId }),
  ).rejects.toMatchObject(INVITATION_ERRORS.joinRequestNotFound);
});

test('resetting the invite link revokes the previous one', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice, [], { type: 'private' });
  const { inviteCode: code } = await loadDetails(alice, groupId);
  await alice.client.rest.callEndpoint(resetInviteLinkEndpoint, { groupId });

  await expect(bob.client.rest.callEndpoint(requestToJoinEndpoint, { code })).rejects.toMatchObject(
    INVITATION_ERRORS.inviteLinkNotFound,
  );
});
