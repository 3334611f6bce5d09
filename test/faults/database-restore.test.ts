import { expect } from 'vitest';
import { waitForTexts } from '../support/test-groups';
import { test } from './fixtures';

test.for([
  { recovery: 'a dump is restored', createBackup: (postgres) => postgres.createDump() },
  { recovery: 'a lagging replica is promoted', createBackup: (postgres) => postgres.createReplica() },
])('a chat continues in order after $recovery', async ({ createBackup }, { startProcess, postgres }) => {
  const server = await startProcess();
  const [alice, bob] = await Promise.all(['Alice', 'Bob'].map((name) => server.createDevice(name)));
  const chatId = await alice.openChatWith(bob);
  await alice.sendText(chatId, 'backed up');
  const restoreBackup = await createBackup(postgres);
  for (const text of ['lost 1', 'lost 2']) await alice.sendText(chatId, text);
  await waitForTexts(bob, chatId, ['backed up', 'lost 1', 'lost 2']);

  await server.stop();
  await restoreBackup();
  await startProcess({ port: server.port });
  for (const device of [alice, bob]) await device.goOnline();
  await alice.sendText(chatId, 'restored');
  await expect.poll(() => bob.listTexts(chatId)).toEqual(['backed up', 'lost 1', 'lost 2', 'restored']);
});
