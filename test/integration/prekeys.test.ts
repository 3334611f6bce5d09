import { DAY_MS, LIMITS } from '@protocol/limits';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { signedPrekeys } from '@/lib/keys/prekeys';
import { SINGLETON_ID } from '@/lib/storage/collection';
import type { TestDevice } from '../support/test-device';
import type { TestServer } from '../support/test-server';
import { test } from './fixtures';

async function countOneTimePrekeys(server: TestServer, { deviceId }: TestDevice) {
  return (
    await server.context.database
      .selectFrom('oneTimePrekeys')
      .selectAll()
      .where('deviceId', '=', deviceId)
      .execute()
  ).length;
}

function deleteOneTimePrekeys(server: TestServer, { deviceId }: TestDevice) {
  return server.context.database.deleteFrom('oneTimePrekeys').where('deviceId', '=', deviceId).execute();
}

test('a conversation consumes one one-time prekey', async ({ server, alice, bob, chatId }) => {
  await alice.sendText(chatId, 'one');
  await alice.sendText(chatId, 'two');
  expect(await countOneTimePrekeys(server, bob)).toBe(LIMITS.oneTimePrekeysPerDevice - 1);
});

test('a first message works when no one-time prekey is left', async ({ server, alice, bob, chatId }) => {
  bob.goOffline();
  await deleteOneTimePrekeys(server, bob);
  await alice.sendText(chatId, 'hi');
  await bob.goOnline();
  expect(await bob.listTexts(chatId)).toEqual(['hi']);
});

test('a device refills its one-time prekeys', async ({ server, bob }) => {
  await deleteOneTimePrekeys(server, bob);
  await bob.synchronize();
  expect(await countOneTimePrekeys(server, bob)).toBe(LIMITS.oneTimePrekeysPerDevice);
});

test('a device with an invalid bundle is skipped, and the others still receive', async ({
  server,
  createDevice,
  alice,
  bob,
  chatId,
}) => {
  const laptop = await createDevice(bob);
  await sql`update devices set signed_prekey = signed_prekey || jsonb_build_object('signature', identity -> 'signature')
    where id = ${laptop.deviceId}`.execute(server.context.database);
  await alice.sendText(chatId, 'hi');
  await Promise.all([bob.synchronize(), laptop.synchronize()]);
  expect([await bob.listTexts(chatId), await laptop.listTexts(chatId)]).toEqual([['hi'], []]);
});

test('a signed prekey is replaced after a week and deleted 30 days later', async ({ server, bob }) => {
  const readPrekeys = () => bob.client.store.getRecord(signedPrekeys, SINGLETON_ID);
  const { publicKey } = (await readPrekeys()).current;

  await server.clock.advanceBy(7 * DAY_MS + 1000);
  await bob.synchronize();
  expect((await readPrekeys()).replaced).toMatchObject([{ publicKey }]);

  await server.clock.advanceBy(30 * DAY_MS + 1000);
  await bob.synchronize();
  expect(JSON.stringify(await readPrekeys())).not.toContain(publicKey);
});
