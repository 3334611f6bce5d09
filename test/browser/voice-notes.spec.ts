import { LIMITS } from '@protocol/limits';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { playVoiceNote } from '../support/browser-chat';
import type { BrowserUser } from '../support/browser-user';
import { auditScreen } from './audit-screen';
import { expect, test } from './sending-fixtures';

function allowMicrophone({ page }: BrowserUser) {
  return page.context().grantPermissions(['microphone']);
}

async function waitForRecordedSeconds({ page }: BrowserUser, secondCount: number) {
  const readSeconds = async () => Number((await page.getByRole('timer').innerText()).split(':')[1]);
  await expect.poll(readSeconds, { intervals: [100] }).toBeGreaterThanOrEqual(secondCount);
}

async function recordByClick(user: BrowserUser, secondCount = 1) {
  await allowMicrophone(user);
  await user.getButton('Record voice note').click();
  await waitForRecordedSeconds(user, secondCount);
}

async function recordByHolding(user: BrowserUser) {
  await allowMicrophone(user);
  await user.getButton('Record voice note').hover();
  await user.page.mouse.down();
  await waitForRecordedSeconds(user, 1);
}

test('a voice note recorded in one browser plays to its end in another', async ({ createUser }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
  await alice.startChatWith(bob);
  await recordByClick(alice, 3);
  await alice.getButton('Send voice note').click();

  await bob.getChatRow('Alice').click();
  await playVoiceNote(bob);
  await expect(bob.getButton('Play voice note')).toBeVisible();
  await auditScreen(bob.page, 'voice-note-incoming');
});

test('releasing the held button sends mono AAC in MP4, with its length', async ({ chat }) => {
  await recordByHolding(chat.sender);
  await chat.sender.page.mouse.up();
  const [voiceNote] = (await chat.receiveMessage()).attachments;
  const file = new Input({ source: new BufferSource(voiceNote.bytes), formats: ALL_FORMATS });
  const { codec, numberOfChannels } = await file.getPrimaryAudioTrack();
  expect([voiceNote.kind, (await file.getFormat()).name, codec, numberOfChannels]).toEqual([
    'voice',
    'MP4',
    'aac',
    1,
  ]);
  expect(voiceNote.durationMs / 1000).toBeCloseTo(await file.computeDuration(), 0);
});

test('sliding left cancels the recording', async ({ chat }) => {
  const { sender } = chat;
  await recordByHolding(sender);
  await expect(sender.getText('Slide to cancel')).toBeVisible();
  await sender.page.mouse.move(100, 800, { steps: 5 });
  await sender.page.mouse.up();
  await expect(sender.page.getByRole('timer')).toBeHidden();
  await sender.sendText('after');
  expect(await chat.receiveMessage()).toMatchObject({ text: 'after', attachments: [] });
});

test('the keyboard records and sends', async ({ chat }) => {
  const { sender } = chat;
  await allowMicrophone(sender);
  await sender.getButton('Record voice note').press('Enter');
  await waitForRecordedSeconds(sender, 1);
  await auditScreen(sender.page, 'voice-note-recording');
  await sender.getButton('Send voice note').press('Enter');
  expect((await chat.receiveMessage()).attachments).toMatchObject([{ kind: 'voice' }]);
});

test('playback starts from the position of the slider', async ({ chat: { sender } }) => {
  await recordByClick(sender, 7);
  await sender.getButton('Send voice note').click();
  await sender.page.getByRole('slider').press('ArrowRight');
  await auditScreen(sender.page, 'voice-note-outgoing');
  await sender.page.evaluate(() => {
    const { play } = HTMLAudioElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      globalThis.playbackStartSeconds = this.currentTime;
      return play.call(this);
    };
  });
  await sender.getButton('Play voice note').click();
  await expect.poll(() => sender.page.evaluate(() => globalThis.playbackStartSeconds)).toBe(5);
});

test('dragging the slider seeks', async ({ chat: { sender } }) => {
  await recordByClick(sender, 2);
  await sender.getButton('Send voice note').click();
  const slider = sender.page.getByRole('slider');
  await slider.hover({ position: { x: 7, y: 22 } });
  const { x, y, width } = await slider.boundingBox();
  await sender.page.mouse.down();
  await sender.page.mouse.move(x + width, y + 22, { steps: 20 });
  await sender.page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuenow', await slider.getAttribute('aria-valuemax'));
});

test('a voice note can be answered with another', async ({ chat }) => {
  const { sender } = chat;
  await recordByClick(sender);
  await sender.getButton('Send voice note').click();
  await chat.receiveMessage();
  await sender.page.getByRole('slider').click({ button: 'right' });
  await sender.chooseMenuItem('Reply');
  await recordByClick(sender);
  await sender.getButton('Send voice note').click();
  const [original] = await chat.recipient.listMessages(chat.id);
  expect((await chat.receiveMessage()).replyTo).toMatchObject({ messageId: original.id });
});

test('recording stops at 5 minutes and can still be sent', async ({ chat }) => {
  const { sender } = chat;
  await sender.page.clock.install();
  await recordByClick(sender, 2);
  await sender.page.clock.fastForward(LIMITS.voiceNoteDurationMs);
  await expect(sender.getText('Ready to send')).toBeVisible();
  await expect(sender.page.getByRole('timer')).toHaveText('5:00');
  await sender.getButton('Send voice note').click();
  expect((await chat.receiveMessage()).attachments).toMatchObject([{ kind: 'voice' }]);
});

test('a held recording that a call interrupts is kept, and not sent', async ({ createUser }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
  await allowMicrophone(bob);
  await alice.startChatWith(bob);
  await bob.startChatWith(alice);
  await recordByHolding(alice);
  await bob.getButton('Audio call').click();
  await expect(alice.getButton('Decline')).toBeVisible();
  await alice.page.mouse.up();
  await alice.getButton('Decline').click();
  await expect(alice.getText(/Ready to send/)).toBeVisible();
});

test('leaving the chat asks, and then releases the microphone', async ({ chat: { sender } }) => {
  await sender.page.evaluate(() => {
    const { start } = MediaRecorder.prototype;
    MediaRecorder.prototype.start = function () {
      globalThis.recordedStream = this.stream;
      start.call(this);
    };
  });
  await recordByClick(sender);
  await sender.getButton('Back').click();
  await sender.confirmDialog('Discard');
  await expect.poll(() => sender.page.evaluate(() => globalThis.recordedStream.active)).toBe(false);
});

test('a refused microphone is explained', async ({ chat: { sender } }) => {
  await sender.page.context().grantPermissions([]);
  await sender.getButton('Record voice note').click();
  await expect(sender.page.getByRole('dialog', { name: 'Microphone access is off' })).toContainText(
    "you can't record voice notes",
  );
});
