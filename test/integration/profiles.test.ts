import { saveProfileEndpoint, searchUsersEndpoint } from '@protocol/users';
import { expect } from 'vitest';
import { updateConversation } from '@/lib/conversations/conversation-actions';
import { test } from './fixtures';

test('a taken handle returns 409, whatever its letter case', async ({ alice, bob }) => {
  const request = bob.client.rest.callEndpoint(saveProfileEndpoint, {
    displayName: 'Bob',
    handle: alice.identity.handle.toUpperCase(),
  });
  await expect(request).rejects.toMatchObject({ status: 409, message: 'That handle is taken' });
});

test.for([
  [{ handle: 'ab' }, 'at least 3'],
  [{ handle: 'a'.repeat(21) }, 'at most 20'],
  [{ handle: 'two words' }, 'a–z'],
  [{ displayName: ' \u200b ' }, "can't be empty"],
  [{ displayName: 'x'.repeat(41) }, 'at most 40'],
  [{ displayName: 'a\u0000b' }, "can't be saved"],
] as const)('the profile %j is refused with its cause', async ([fields, expectedMessage], { alice }) => {
  await expect(
    alice.client.rest.callEndpoint(saveProfileEndpoint, { ...alice.identity, ...fields }),
  ).rejects.toThrow(expectedMessage);
});

test('a display name is measured in grapheme clusters', async ({ alice }) => {
  const displayName = '👩🏽‍💻'.repeat(40);
  expect(
    await alice.client.rest.callEndpoint(saveProfileEndpoint, { ...alice.identity, displayName }),
  ).toMatchObject({ displayName });
});

test('a changed name reaches the other person', async ({ alice, bob, chatId }) => {
  await alice.client.rest.callEndpoint(saveProfileEndpoint, { ...alice.identity, displayName: 'Alicia' });
  await expect
    .poll(() => bob.getChat(chatId))
    .toMatchObject({ conversation: { peer: { displayName: 'Alicia' } } });
});

test('search finds a handle typed with "@", capitals and spaces', async ({ alice, bob }) => {
  const profiles = await alice.client.rest.callEndpoint(searchUsersEndpoint, {
    handle: ` @${bob.identity.handle.toUpperCase()} `,
  });
  expect(profiles).toMatchObject([{ id: bob.userId }]);
});

test.for(['%', '___', 'b_b', "' or 1=1 --"])(
  'search treats %s as literal text',
  async (handle, { alice, bob: _bob }) => {
    expect(await alice.client.rest.callEndpoint(searchUsersEndpoint, { handle })).toEqual([]);
  },
);

test('six simultaneous pins admit five', async ({ createDevice, alice }) => {
  const peers = await Promise.all(Array.from({ length: 6 }, () => createDevice('Peer')));
  const chatIds = await Promise.all(peers.map((peer) => alice.openChatWith(peer)));
  const results = await Promise.allSettled(
    chatIds.map((id) => updateConversation(alice.client, id, { isPinned: true })),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { message: 'Unpin a chat first' } },
  ]);
});
