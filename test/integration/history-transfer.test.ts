import { removeDeviceEndpoint } from '@protocol/accounts';
import { BACKUP_ERRORS, BACKUP_LIMITS } from '@protocol/backups';
import { MINUTE_MS } from '@protocol/limits';
import { expect } from 'vitest';
import { approveHistoryRequest, declineHistoryRequest } from '@/lib/backup/answer-history-request';
import { historyResponseControl, outgoingHistoryRequests } from '@/lib/backup/history-requests';
import { closeHistoryRequest, importApprovedHistory } from '@/lib/backup/request-history';
import { buildControl } from '@/lib/delivery/controls';
import { SINGLETON_ID } from '@/lib/storage/collection';
import type { TestDevice } from '../support/test-device';
import {
  deliverOutbox,
  listIncomingRequests,
  sendHistoryRequest,
  transferHistory,
} from '../support/test-history';
import type { TestServer } from '../support/test-server';
import { test as baseTest } from './fixtures';

/** `laptop` is a device of `alice` that was linked after she sent "earlier". */
const test = baseTest.extend<{ laptop: TestDevice }>({
  laptop: async ({ createDevice, alice, chatId }, provide) => {
    await alice.sendText(chatId, 'earlier');
    await provide(await createDevice(alice));
  },
});

function loadOutgoingRequest({ client }: TestDevice) {
  return client.store.getRecord(outgoingHistoryRequests, SINGLETON_ID);
}

function listArchives(server: TestServer, { userId }: TestDevice) {
  return server.context.database
    .selectFrom('historyArchives')
    .select('id')
    .where('userId', '=', userId)
    .execute();
}

test('both devices compute the same safety number', async ({ alice, laptop }) => {
  const { safetyNumber } = await sendHistoryRequest(laptop, alice);
  expect(safetyNumber).toMatch(/^\d{5}( \d{5}){11}$/);
  expect(await loadOutgoingRequest(laptop)).toMatchObject({ safetyNumber });
});

test('each requesting device has its own safety number', async ({ createDevice, alice, laptop }) => {
  const laptopRequest = await sendHistoryRequest(laptop, alice);
  const tabletRequest = await sendHistoryRequest(await createDevice(alice), alice);
  expect(tabletRequest.safetyNumber).not.toBe(laptopRequest.safetyNumber);
});

test('an approved request moves the history', async ({ alice, laptop, chatId }) => {
  await transferHistory(alice, laptop);
  expect(await laptop.listTexts(chatId)).toEqual(['earlier']);
});

test('the archive leaves the server once it is imported', async ({ server, alice, laptop }) => {
  await transferHistory(alice, laptop);
  await expect.poll(() => listArchives(server, alice)).toEqual([]);
});

test('an approval reaches a requester that restarted meanwhile', async ({ alice, laptop, chatId }) => {
  const request = await sendHistoryRequest(laptop, alice);
  await laptop.restart();
  await approveHistoryRequest(alice.client, request);
  await alice.waitForEmptyOutbox();
  await laptop.goOnline();
  await importApprovedHistory(laptop.client);
  expect(await laptop.listTexts(chatId)).toEqual(['earlier']);
});

test('an unanswered request moves nothing', async ({ server, alice, laptop, chatId }) => {
  await sendHistoryRequest(laptop, alice);
  await deliverOutbox(alice, laptop);
  await importApprovedHistory(laptop.client);
  expect(await laptop.listTexts(chatId)).toEqual([]);
  expect(await listArchives(server, alice)).toEqual([]);
});

test('a declined request moves nothing', async ({ server, alice, laptop }) => {
  await declineHistoryRequest(alice.client, await sendHistoryRequest(laptop, alice));
  await deliverOutbox(alice, laptop);
  expect((await loadOutgoingRequest(laptop)).response).toEqual({ outcome: 'declined' });
  expect(await listArchives(server, alice)).toEqual([]);
});

test('a cancelled request disappears from the device that was asked', async ({ alice, laptop }) => {
  await sendHistoryRequest(laptop, alice);
  await closeHistoryRequest(laptop.client);
  await deliverOutbox(laptop, alice);
  expect(await listIncomingRequests(alice)).toEqual([]);
});

test('a response from a device that was not asked is ignored', async ({ createDevice, alice, laptop }) => {
  const { requestId } = await sendHistoryRequest(laptop, alice);
  const tablet = await createDevice(alice);
  await tablet.client.controls.sendControl(
    buildControl(
      historyResponseControl,
      { requestId, response: { outcome: 'declined' } },
      { deviceIds: [laptop.deviceId] },
    ),
  );
  await laptop.synchronize();
  expect((await loadOutgoingRequest(laptop)).response).toBeUndefined();
});

test("a device cannot ask another person's device", async ({ bob, laptop }) => {
  await expect(sendHistoryRequest(laptop, bob)).rejects.toMatchObject(BACKUP_ERRORS.deviceNotLinked);
});

test('an expired request cannot be approved', async ({ server, alice, laptop }) => {
  const request = await sendHistoryRequest(laptop, alice);
  await server.clock.advanceBy(BACKUP_LIMITS.historyRequestLifetimeMs + MINUTE_MS);
  await alice.synchronize();
  await expect(approveHistoryRequest(alice.client, request)).rejects.toMatchObject(
    BACKUP_ERRORS.historyRequestExpired,
  );
});

test('the request of a removed device cannot be approved', async ({ alice, laptop }) => {
  const request = await sendHistoryRequest(laptop, alice);
  laptop.goOffline();
  await alice.client.rest.callEndpoint(removeDeviceEndpoint, { deviceId: laptop.deviceId });
  await expect(approveHistoryRequest(alice.client, request)).rejects.toMatchObject(
    BACKUP_ERRORS.deviceNotLinked,
  );
});
