import { randomBytes, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Client } from '@/lib/client/client';
import { loadChatSummaries } from '@/lib/conversations/chat-summaries';
import { openDirectConversation } from '@/lib/conversations/conversation-actions';
import { getDeliveryState } from '@/lib/conversations/conversation-status';
import { sendMessage } from '@/lib/messages/message-actions';
import { loadMessages, loadMessagesBefore } from '@/lib/messages/message-queries';
import { outboxItems } from '@/lib/outbox/outbox-items';
import {
  connectAndSynchronize,
  linkNodeClient,
  openNodeClient,
  type TestIdentity,
} from '../../dev/node-client/open-node-client';
import { NetworkProxy } from './network-proxy';
import { TestClock } from './test-clock';
import type { TestServer } from './test-server';
import { waitUntil } from './wait-until';

/** The handle gets a random suffix, so that tests can share a server. */
export function createTestIdentity(displayName: string): TestIdentity {
  const prefix = displayName
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .slice(0, 10);
  return { displayName, handle: `${prefix}_${randomBytes(4).toString('hex')}` };
}

/** The real client in Node, with its own clock, network link and storage. */
export class TestDevice {
  client!: Client;
  readonly reportedErrors: unknown[] = [];

  private constructor(
    readonly identity: TestIdentity,
    readonly directory: string,
    readonly network: NetworkProxy,
    readonly clock: TestClock,
  ) {}

  static async create(
    server: Pick<TestServer, 'port' | 'directory'>,
    identity: TestIdentity,
    { clockOffsetMs = 0 } = {},
  ) {
    const network = await NetworkProxy.start(server.port);
    const device = new TestDevice(
      identity,
      join(server.directory, randomUUID()),
      network,
      new TestClock(clockOffsetMs),
    );
    device.client = await linkNodeClient(identity, device.getClientOptions()).catch(async (error) => {
      await network.close();
      throw error;
    });
    await connectAndSynchronize(device.client);
    // Queues behind the publication of the first prekeys.
    await device.client.inbox.synchronize();
    return device;
  }

  get userId() {
    return this.client.userId;
  }

  get deviceId() {
    return this.client.device.id;
  }

  goOffline() {
    this.client.socket.disconnect();
    this.network.goOffline();
  }

  /** Resolves once the device has caught up. */
  async goOnline() {
    this.network.goOnline();
    this.client.socket.disconnect();
    await connectAndSynchronize(this.client);
  }

  /** Reopens the client from its storage. It stays offline until `goOnline`. */
  async restart() {
    await this.client.close();
    this.client = await openNodeClient(this.getClientOptions());
  }

  openChatWith(other: { userId: string }) {
    return openDirectConversation(this.client, other.userId);
  }

  /** Resolves to the message id once the message is queued. */
  queueText(conversationId: string, text: string) {
    return sendMessage(this.client, conversationId, { text });
  }

  /** Resolves to the message id once the server has accepted or refused the message. */
  async sendText(conversationId: string, text: string) {
    const messageId = await this.queueText(conversationId, text);
    await this.waitForEmptyOutbox();
    return messageId;
  }

  waitForEmptyOutbox() {
    return waitUntil(
      async () => (await this.client.store.listRecords(outboxItems)).size === 0,
      'the outbox to empty',
    );
  }

  /** Resolves once the device has stored everything that the server held for it at the call. */
  synchronize() {
    return this.client.inbox.synchronize();
  }

  listMessages(conversationId: string) {
    return loadMessagesBefore(this.client, conversationId, 1_000_000);
  }

  /** The text of each message that is not a notice. Placeholders read `<deleted>`, `<awaitingKeys>` or `<unreadable>`. */
  async listTexts(conversationId: string) {
    const bodies = (await this.listMessages(conversationId))
      .map(({ body }) => body)
      .filter(({ type }) => type !== 'notice');
    return bodies.map((body) => (body.type === 'content' ? body.content.text : `<${body.type}>`));
  }

  async getMessage(messageId: string) {
    return (await loadMessages(this.client, [messageId]))[0];
  }

  async getChat(conversationId: string) {
    return (await loadChatSummaries(this.client, [conversationId]))[0];
  }

  async getDeliveryState(messageId: string) {
    const message = await this.getMessage(messageId);
    const chat = message && (await this.getChat(message.conversationId));
    return message && chat && getDeliveryState(message, chat.conversation);
  }

  async close() {
    await this.client.close();
    await this.network.close();
  }

  private getClientOptions() {
    const reportError = (error: unknown) => void this.reportedErrors.push(error);
    return { serverUrl: this.network.url, directory: this.directory, clock: this.clock, reportError };
  }
}

/** Creates devices for one test. `closeDevices` returns the background errors that they reported. */
export function createDeviceFactory(server: TestServer) {
  const devices: TestDevice[] = [];
  return {
    /** A display name makes a new account; anything with an `identity` gets a further device. */
    async createDevice(owner: string | { identity: TestIdentity }, options?: { clockOffsetMs: number }) {
      const device = await TestDevice.create(
        server,
        typeof owner === 'string' ? createTestIdentity(owner) : owner.identity,
        options,
      );
      devices.push(device);
      return device;
    },
    async closeDevices() {
      await Promise.all(devices.map((device) => device.close()));
      return devices.flatMap((device) => device.reportedErrors);
    },
  };
}

export type CreateDevice = ReturnType<typeof createDeviceFactory>['createDevice'];
