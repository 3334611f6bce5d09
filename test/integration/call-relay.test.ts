import { createHmac } from 'node:crypto';
import { HOUR_MS, SECOND_MS } from '@protocol/limits';
import { expect } from 'vitest';
import { connectCall } from '../support/call-client';
import { startTestServer } from '../support/test-server';
import { test as callTest } from './call-fixtures';

const TURN = { urls: ['turn:127.0.0.1:3478'], secret: 'shared secret' };

const test = callTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ turn: TURN });
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
});

test('only the side whose peer is not a contact is restricted to the relay', async ({
  callerApp,
  calleeApp,
  alice,
  chatId,
}) => {
  await alice.sendText(chatId, 'hi');
  await connectCall(chatId, callerApp, calleeApp);
  expect(callerApp.transport.connections[0].options.isRelayOnly).toBe(false);
  expect(calleeApp.transport.connections[0].options.isRelayOnly).toBe(true);
});

test("a non-contact's call carries no address warning", async ({ callerApp, calleeApp, chatId }) => {
  await callerApp.manager.startCall(chatId, 'audio');
  await calleeApp.waitForPhase('incoming');
  expect(calleeApp.state.exposesAddress).toBe(false);
});

test('the credential is signed with the shared secret and expires in four hours', async ({
  server,
  callerApp,
  calleeApp,
  chatId,
}) => {
  await connectCall(chatId, callerApp, calleeApp);
  const { urls, username, credential } = callerApp.transport.connections[0].options.turnServer;
  expect(urls).toEqual(TURN.urls);
  expect(credential).toBe(createHmac('sha1', TURN.secret).update(username).digest('base64'));
  expect(Math.round((parseInt(username, 10) * SECOND_MS - server.clock.now()) / HOUR_MS)).toBe(4);
});
