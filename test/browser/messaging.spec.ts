import { dumpBrowserStorage } from '../support/browser-storage';
import { failEntryWrites } from '../support/server-faults';
import { expect, test } from './fixtures';

test('acceptance 2: "hi" arrives live, and turns to read once the chat is opened', async ({ createUser }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
  await alice.startChatWith(bob);
  await alice.sendText('hi');

  await expect(bob.getChatRow('Alice')).toContainText('hi');
  await expect(bob.getChatRow('Alice').getByLabel('1 unread')).toBeVisible();
  await expect(alice.getMessage('hi').getByLabel('Delivered')).toBeVisible();

  await bob.getChatRow('Alice').click();
  await expect(bob.getMessage('hi')).toBeVisible();
  await expect(alice.getMessage('hi').getByLabel('Read', { exact: true })).toBeVisible();
});

test('acceptance 3: a message sent offline is pending, then sent', async ({ createUser }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
  await alice.startChatWith(bob);
  bob.network.goOffline();
  alice.network.goOffline();
  await alice.sendText('hi');
  await expect(alice.getText("You're offline")).toBeVisible();
  await expect(alice.getMessage('hi').getByLabel('Pending')).toBeVisible();

  alice.network.goOnline();
  await expect(alice.getMessage('hi').getByLabel('Sent')).toBeVisible();
});

test('acceptance 5: message policy "nobody" refuses the sender with the notice', async ({ createUser }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
  await bob.openTab('Me');
  await bob.getButton('Privacy').click();
  const nobody = bob.page
    .getByRole('radiogroup', { name: 'Who can message me' })
    .getByRole('radio', { name: 'Nobody' });
  await nobody.click();
  await expect(nobody).toBeChecked();

  await alice.startChatWith(bob);
  await alice.sendText('hi');
  await expect(alice.getMessage('hi')).toContainText("This person isn't accepting messages");
});

test('a failed message is sent with Retry', async ({ server, createUser, createDevice }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  const restoreWrites = await failEntryWrites(server, await alice.startChatWith(bob));
  await alice.sendText('hi');
  await expect(alice.getButton('Retry')).toBeVisible();
  await restoreWrites();
  server.takeLoggedErrors();

  await alice.getButton('Retry').click();
  await expect(alice.getMessage('hi').getByLabel('Delivered')).toBeVisible();
});

test('100 messages queued offline survive a reload and arrive once, in order', async ({
  createUser,
  createDevice,
}) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  const chatId = await alice.startChatWith(bob);
  const texts = Array.from({ length: 100 }, (_value, index) => `message ${index}`);
  alice.network.goOffline();
  await alice.getField('Message').focus();
  for (const text of texts) {
    await alice.page.keyboard.insertText(text);
    await alice.page.keyboard.press('Enter');
  }
  await expect(alice.getMessage('message 99').getByLabel('Pending')).toBeVisible();

  await alice.page.reload();
  await expect(alice.getMessage('message 99').getByLabel('Pending')).toBeVisible();
  alice.network.goOnline();
  await expect.poll(() => bob.listTexts(chatId), { timeout: 120_000 }).toEqual(texts);
});

test('a reload with the server stopped still shows chats and history', async ({
  server,
  createUser,
  createDevice,
}) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  await bob.sendText(await bob.openChatWith(alice), 'stored locally');
  await expect(alice.getChatRow('Bob')).toContainText('stored locally');

  await server.stop();
  await alice.page.reload();
  await alice.getChatRow('Bob').click();
  await expect(alice.getMessage('stored locally')).toBeVisible();
});

test('a WebSocket that starts closing just before a write reconnects without a console error', async ({
  openBrowser,
  createDevice,
}) => {
  const [alice, bob] = await Promise.all([openBrowser('Alice'), createDevice('Bob')]);
  await alice.page.addInitScript(() => {
    let socketCount = 0;
    window.WebSocket = class extends WebSocket {
      constructor(url: string) {
        super(url);
        // This listener runs before the client writes its reply to the server's first frame.
        if (++socketCount === 1) this.addEventListener('message', () => this.close());
      }
    };
  });
  await alice.signIn();

  await bob.sendText(await bob.openChatWith(alice), 'hi');
  await expect(alice.getChatRow('Bob')).toContainText('hi');
  expect(alice.pageErrors).toEqual([]);
});

test("a conversation's text is not in the database, the log, the frames or the browser's storage", async ({
  server,
  openBrowser,
}) => {
  const secret = 'marmalade-4471';
  const frames: string[] = [];
  const [alice, bob] = await Promise.all([openBrowser('Alice'), openBrowser('Bob')]);
  for (const user of [alice, bob]) {
    const recordFrame = ({ payload }) => frames.push(String(payload));
    user.page.on('websocket', (socket) =>
      socket.on('framesent', recordFrame).on('framereceived', recordFrame),
    );
    await user.signIn();
  }
  await alice.startChatWith(bob);
  bob.network.goOffline();
  await alice.sendText(secret);
  await expect(alice.getMessage(secret).getByLabel('Sent')).toBeVisible();
  const databaseDump = await server.dumpDatabase();
  bob.network.goOnline();
  await bob.getChatRow('Alice').click();
  await expect(alice.getMessage(secret).getByLabel('Read', { exact: true })).toBeVisible();

  // Each marker shows that the capture holds the place where the text would be.
  const captures = [
    { marker: 'envelope', text: databaseDump },
    { marker: '/api/devices', text: server.logLines.join() },
    { marker: 'message:send', text: frames.join() },
    { marker: 'SQLite format 3', text: await dumpBrowserStorage(alice.page) },
    { marker: 'SQLite format 3', text: await dumpBrowserStorage(bob.page) },
  ];
  const base64Forms = [0, 1, 2].map((offset) => btoa(secret.slice(offset, offset + 12)));
  for (const { marker, text } of captures) {
    expect([marker, secret, ...base64Forms].filter((form) => text.includes(form))).toEqual([marker]);
  }
});

test("a second browser gets the account's sent messages and pins", async ({ createUser, createDevice }) => {
  const [phone, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  const laptop = await createUser(phone);
  await phone.startChatWith(bob);
  await phone.sendText('from the phone');
  await phone.getButton('Back').click();
  await phone.getChatRow('Bob').click({ button: 'right' });
  await phone.chooseMenuItem('Pin');

  await expect(laptop.getChatRow('Bob')).toContainText('from the phone');
  await expect(laptop.getChatRow('Bob').getByLabel('Pinned')).toBeVisible();
});
