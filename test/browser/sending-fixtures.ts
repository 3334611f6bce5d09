import { buffer } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import type { BlobPointer } from '@protocol/blob-pointer';
import { attachFromPicker } from '../support/browser-attachments';
import type { BrowserUser } from '../support/browser-user';
import { getFixturePath } from '../support/media-fixtures';
import type { TestDevice } from '../support/test-device';
import { test as baseTest, expect } from './fixtures';

/** An open direct chat from a browser to a Node device, which can inspect exactly what arrives. */
export class SendingChat {
  private receivedCount = 0;

  constructor(
    readonly sender: BrowserUser,
    readonly recipient: TestDevice,
    readonly id: string,
  ) {}

  attachFixtures(...fixturePaths: string[]) {
    return attachFromPicker(this.sender, 'Photo or video', fixturePaths.map(getFixturePath));
  }

  /** Waits for the next message, and adds the plaintext to each attachment. */
  async receiveMessage() {
    const messageIndex = this.receivedCount++;
    await expect.poll(async () => (await this.listContents()).length).toBeGreaterThan(messageIndex);
    const content = (await this.listContents())[messageIndex];
    const attachments = (content.attachments ?? []).map(async (attachment) => ({
      ...attachment,
      bytes: await this.readBlob(attachment.blob),
      thumbnailBytes: attachment.thumbnail && (await this.readBlob(attachment.thumbnail.blob)),
    }));
    return { ...content, attachments: await Promise.all(attachments) };
  }

  /** Presses Send, and resolves to the attachments that arrive. */
  async sendTray() {
    await this.sender.getButton('Send').click();
    return (await this.receiveMessage()).attachments;
  }

  async sendFixtures(...fixturePaths: string[]) {
    await this.attachFixtures(...fixturePaths);
    return this.sendTray();
  }

  private readBlob(pointer: BlobPointer) {
    return buffer(this.recipient.client.blobs.readBlob(pointer));
  }

  private async listContents() {
    const messages = await this.recipient.listMessages(this.id);
    return messages.flatMap(({ body, senderId }) =>
      body.type === 'content' && senderId === this.sender.userId ? [body.content] : [],
    );
  }
}

/** Decodes an image, and names the colour at the centre of each quadrant, in reading order. */
export function decodeImage(page: Page, bytes: Buffer) {
  return page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(100, 100).getContext('2d');
    context.drawImage(bitmap, 0, 0, 100, 100);
    const colorNames = ['black', 'blue', 'lime', 'cyan', 'red', 'magenta', 'yellow', 'white'];
    const quadrantColors = [25, 75].flatMap((y) =>
      [25, 75].map((x) => {
        const [red, green, blue, alpha] = context.getImageData(x, y, 1, 1).data.map((value) => value >> 7);
        return alpha ? colorNames[red * 4 + green * 2 + blue] : 'transparent';
      }),
    );
    const cornerAlpha = context.getImageData(0, 0, 1, 1).data[3];
    return { width: bitmap.width, height: bitmap.height, quadrantColors, cornerAlpha };
  }, bytes.toString('base64'));
}

export const UPRIGHT_QUADRANT_COLORS = ['red', 'lime', 'blue', 'white'];

export const test = baseTest.extend<{ chat: SendingChat }>({
  chat: async ({ createUser, createDevice }, provide) => {
    const [sender, recipient] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
    await provide(new SendingChat(sender, recipient, await sender.startChatWith(recipient)));
  },
});

export { expect };
