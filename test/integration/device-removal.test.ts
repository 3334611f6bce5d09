import { listDevicesEndpoint, removeDeviceEndpoint } from '@protocol/accounts';
import { ERRORS } from '@protocol/errors';
import { expect } from 'vitest';
import { decodeGroupEnvelope } from '@/lib/e2ee/sender-key';
import type { TestDevice } from '../support/test-device';
import { createTestGroup } from '../support/test-groups';
import type { TestServer } from '../support/test-server';
import { test } from './fixtures';

function removeDevice({ client }: TestDevice, { deviceId }: TestDevice) {
  return client.rest.callEndpoint(removeDeviceEndpoint, { deviceId });
}

async function listDeviceIds({ client }: TestDevice) {
  return (await client.rest.callEndpoint(listDevicesEndpoint, {})).map(({ id }) => id);
}

async function loadSenderKeyId(server: TestServer, messageId: string) {
  const { envelope } = await server.context.database
    .selectFrom('entries')
    .select('envelope')
    .where('id', '=', messageId)
    .executeTakeFirstOrThrow();
  return decodeGroupEnvelope(envelope).keyId;
}

test('a removed device leaves the list', async ({ createDevice, alice }) => {
  const laptop = await createDevice(alice);
  expect(await listDeviceIds(alice)).toEqual([alice.deviceId, laptop.deviceId]);
  await removeDevice(alice, laptop);
  expect(await listDeviceIds(alice)).toEqual([alice.deviceId]);
});

test("a removed device's next request is refused", async ({ createDevice, alice }) => {
  const laptop = await createDevice(alice);
  await removeDevice(alice, laptop);
  await expect(listDeviceIds(laptop)).rejects.toMatchObject(ERRORS.deviceRevoked);
});

test('group members rotate their sender keys after a removal', async ({
  server,
  createDevice,
  alice,
  bob,
}) => {
  const laptop = await createDevice(alice);
  const groupId = await createTestGroup(bob, [alice]);
  const previousKeyId = await loadSenderKeyId(server, await bob.sendText(groupId, 'before'));
  await removeDevice(alice, laptop);
  expect(await loadSenderKeyId(server, await bob.sendText(groupId, 'after'))).not.toBe(previousKeyId);
});

test("removing another person's device has no effect", async ({ alice, bob }) => {
  await removeDevice(alice, bob);
  expect(await listDeviceIds(bob)).toEqual([bob.deviceId]);
});
