import { once } from 'node:events';
import { LIMITS } from '@protocol/limits';
import { fetchMailboxRequest } from '@protocol/streams';
import { expect } from 'vitest';
import { WebSocket } from 'ws';
import { getDeviceRoom } from '../../server/infrastructure/realtime';
import { MAX_CONCURRENT_REQUESTS } from '../../server/infrastructure/socket-router';
import { test } from './fixtures';

async function openRawSocket(port: number, token: string) {
  const socket = new WebSocket(`ws://127.0.0.1:${port}/socket.io/?EIO=4&transport=websocket`).on(
    'error',
    () => socket.terminate(),
  );
  await once(socket, 'message');
  socket.send(`40${JSON.stringify({ token })}`);
  await once(socket, 'message');
  return socket;
}

test('a device that requests pages without reading them is disconnected', async ({
  server,
  alice,
  bob,
  chatId,
}) => {
  bob.goOffline();
  for (let count = 0; count < 12; count++) await alice.sendText(chatId, 'x'.repeat(LIMITS.messageTextBytes));
  const socket = await openRawSocket(server.port, bob.client.rest.token);
  const isConnected = () => server.context.realtime.hasLocalSocket(getDeviceRoom(bob.deviceId));
  await expect.poll(isConnected).toBe(true);

  socket.pause();
  for (let requestId = 0; requestId < MAX_CONCURRENT_REQUESTS; requestId++)
    socket.send(`42${requestId}["mailbox:fetch",{"afterRowId":0}]`);
  await expect.poll(isConnected).toBe(false);
  socket.terminate();
});

test('requests beyond the concurrency limit are told to wait', async ({ bob }) => {
  const requests = Array.from({ length: 4 * MAX_CONCURRENT_REQUESTS }, () =>
    bob.client.socket.sendRequest(fetchMailboxRequest, { afterRowId: 0 }),
  );
  expect(await Promise.allSettled(requests)).toContainEqual({
    status: 'rejected',
    reason: expect.objectContaining({ status: 429 }),
  });
});

test('an oversized frame closes the connection', async ({ server, bob }) => {
  const socket = await openRawSocket(server.port, bob.client.rest.token);
  socket.send('4'.repeat(LIMITS.socketFrameBytes + 1));
  const [closeCode] = await once(socket, 'close');
  expect(closeCode).toBe(1009);
});
