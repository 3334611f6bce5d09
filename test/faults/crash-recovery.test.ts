import { expect } from 'vitest';
import type { CreateDevice } from '../support/test-device';
import { createTestGroup } from '../support/test-groups';
import { waitUntil } from '../support/wait-until';
import { test } from './fixtures';

const MESSAGES_PER_SENDER = 60;

/** Three people send into a direct chat and a group at once. `injectFault` runs twice while they do. */
async function expectDeliveryThroughFault(createDevice: CreateDevice, injectFault: () => Promise<void>) {
  const [alice, bob, carol] = await Promise.all(['Alice', 'Bob', 'Carol'].map((name) => createDevice(name)));
  await bob.openChatWith(alice);
  const chats = [
    { id: await alice.openChatWith(bob), members: [alice, bob], texts: [] },
    { id: await createTestGroup(alice, [bob, carol]), members: [alice, bob, carol], texts: [] },
  ];

  let receivedCount = 0;
  bob.client.events.messageReceived.addListener(() => receivedCount++);
  for (const device of [alice, bob, carol]) device.goOffline();
  for (const { id, members, texts } of chats) {
    for (const sender of members) {
      for (let index = 0; index < MESSAGES_PER_SENDER; index++) {
        texts.push(`${sender.identity.displayName} ${index}`);
        await sender.queueText(id, texts.at(-1));
      }
    }
  }
  await Promise.all([alice, bob, carol].map((device) => device.goOnline()));
  for (const threshold of [20, 90]) {
    await waitUntil(() => receivedCount >= threshold, `${threshold} deliveries`);
    await injectFault();
  }

  for (const device of [alice, bob, carol]) await device.waitForEmptyOutbox();
  for (const { id, members, texts } of chats) {
    // A stable sort by sender leaves each sender's own order to be compared.
    const listBySender = async (member) =>
      (await member.listTexts(id)).sort((first, second) => first[0].localeCompare(second[0]));
    for (const member of members)
      await expect.poll(() => listBySender(member), { timeout: 60_000 }).toEqual(texts);
    for (const member of members) expect(await member.listTexts(id)).toEqual(await alice.listTexts(id));
  }
}

test('killing the server under load loses, repeats and reorders nothing', async ({ startProcess }) => {
  let server = await startProcess();
  await expectDeliveryThroughFault(server.createDevice, async () => {
    await server.kill();
    server = await startProcess({ port: server.port });
  });
});

test('a PostgreSQL crash under load loses, repeats and reorders nothing', async ({
  startProcess,
  postgres,
}) => {
  const server = await startProcess();
  await expectDeliveryThroughFault(server.createDevice, async () => {
    await postgres.crash();
    // Longer than a message's three attempts would last.
    await new Promise((resolve) => setTimeout(resolve, 4000));
    await postgres.start();
  });
});
