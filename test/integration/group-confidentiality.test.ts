import { expect } from 'vitest';
import { updateGroup } from '@/lib/groups/group-actions';
import { waitingChanges } from '@/lib/messages/apply-entry';
import { changeMessage } from '@/lib/messages/message-actions';
import { addTestMember, createTestGroup, removeTestMember } from '../support/test-groups';
import { test } from './fixtures';

test("an edit does not reveal a private group's earlier message to a newcomer", async ({
  server,
  alice,
  bob,
}) => {
  const groupId = await createTestGroup(alice, [], { type: 'private' });
  const messageId = await alice.sendText(groupId, 'secret');
  await addTestMember(server, groupId, bob);
  await changeMessage(alice.client, messageId, { kind: 'edit', text: 'secret, corrected' });
  await alice.waitForEmptyOutbox();
  await bob.synchronize();

  expect([...(await bob.client.store.listRecords(waitingChanges))]).toEqual([]);
  expect(await alice.listTexts(groupId)).toEqual(['secret']);
});

test("a removed member's new device does not learn the group's later name", async ({
  createDevice,
  alice,
  bob,
}) => {
  const groupId = await createTestGroup(alice, [bob], { type: 'private', name: 'Before' });
  await removeTestMember(alice, groupId, bob);
  await updateGroup(alice.client, groupId, { name: 'After' });
  const newDevice = await createDevice(bob);
  expect(await newDevice.getChat(groupId)).toMatchObject({ conversation: { group: { name: 'Before' } } });
});
