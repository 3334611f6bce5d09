import { randomUUID } from 'node:crypto';
import { getRosterEndpoint, updateConversationEndpoint } from '@protocol/conversations';
import { claimPrekeyBundlesEndpoint } from '@protocol/devices';
import { sendControlRequest, sendMessageRequest } from '@protocol/entries';
import { reportDeliveredRequest, reportReadRequest } from '@protocol/receipts';
import { fetchLogRequest, fetchMailboxRequest } from '@protocol/streams';
import { syncRequest } from '@protocol/sync';
import { describe, expect } from 'vitest';
import type { TestDevice } from '../support/test-device';
import { test as baseTest } from './fixtures';

const FORBIDDEN = { status: 403 };

const test = baseTest.extend<{ stranger: TestDevice['client'] }>({
  stranger: async ({ createDevice }, provide) => provide((await createDevice('Stranger')).client),
});

describe("a stranger, in someone else's conversation,", () => {
  test('cannot read the roster', async ({ stranger, chatId }) => {
    await expect(
      stranger.rest.callEndpoint(getRosterEndpoint, { conversationId: chatId }),
    ).rejects.toMatchObject(FORBIDDEN);
  });

  test('cannot change settings', async ({ stranger, chatId }) => {
    const request = stranger.rest.callEndpoint(updateConversationEndpoint, {
      conversationId: chatId,
      clearedSeq: 1,
    });
    await expect(request).rejects.toMatchObject(FORBIDDEN);
  });

  test('cannot claim prekeys', async ({ stranger, bob, chatId }) => {
    const request = stranger.rest.callEndpoint(claimPrekeyBundlesEndpoint, {
      conversationId: chatId,
      deviceIds: [bob.deviceId],
    });
    await expect(request).rejects.toMatchObject(FORBIDDEN);
  });

  test('cannot send, and is not given the roster for a stale version', async ({ stranger, bob, chatId }) => {
    const request = stranger.socket.sendRequest(sendMessageRequest, {
      header: { id: randomUUID(), conversationId: chatId, kind: 'message', targetId: null, blobIds: [] },
      rosterVersion: 0,
      ciphertext: [{ deviceId: bob.deviceId, envelope: 'AAAA' }],
    });
    await expect(request).rejects.toMatchObject({ ...FORBIDDEN, details: undefined });
  });

  test.for(['direct', 'group'] as const)(
    'cannot send a control in scope %s',
    async (scope, { stranger, bob, chatId }) => {
      const request = stranger.socket.sendRequest(sendControlRequest, {
        header: { id: randomUUID(), kind: 'control', scope, conversationId: chatId, callId: null },
        envelopes: [{ deviceId: bob.deviceId, envelope: 'AAAA' }],
      });
      await expect(request).rejects.toMatchObject(FORBIDDEN);
    },
  );

  test("cannot reach a member's device through scope self", async ({ server, stranger, bob }) => {
    const controlId = randomUUID();
    bob.goOffline();
    await stranger.socket.sendRequest(sendControlRequest, {
      header: { id: controlId, kind: 'control', scope: 'self', conversationId: null, callId: null },
      envelopes: [{ deviceId: bob.deviceId, envelope: 'AAAA' }],
    });
    expect(await server.dumpDatabase()).not.toContain(controlId);
  });

  test('cannot read the log', async ({ stranger, chatId }) => {
    await expect(
      stranger.socket.sendRequest(fetchLogRequest, { conversationId: chatId, afterSeq: 0 }),
    ).rejects.toMatchObject(FORBIDDEN);
  });

  test('finds nothing of it in sync or in the mailbox', async ({ stranger, alice, bob, chatId }) => {
    bob.goOffline();
    await alice.sendText(chatId, 'hi');
    expect((await stranger.socket.sendRequest(syncRequest, { cursor: '0' })).conversations).toEqual([]);
    expect((await stranger.socket.sendRequest(fetchMailboxRequest, { afterRowId: 0 })).rows).toEqual([]);
  });

  test("cannot acknowledge a member's mailbox rows", async ({ server, stranger, alice, bob, chatId }) => {
    bob.goOffline();
    await alice.sendText(chatId, 'hi');
    const rows = await server.context.database.selectFrom('mailbox').select('id').execute();
    await stranger.socket.sendRequest(reportDeliveredRequest, {
      rowIds: rows.map(({ id }) => id),
      watermarks: [],
    });
    await bob.goOnline();
    expect(await bob.listTexts(chatId)).toEqual(['hi']);
  });

  test('cannot move the ticks', async ({ stranger, alice, bob, chatId }) => {
    bob.goOffline();
    const messageId = await alice.sendText(chatId, 'hi');
    await stranger.socket.sendRequest(reportReadRequest, {
      watermarks: [{ conversationId: chatId, seq: 1 }],
    });
    await alice.synchronize();
    expect(await alice.getDeliveryState(messageId)).toBe('sent');
  });
});
