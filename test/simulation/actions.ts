import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { signOutEndpoint } from '@protocol/auth';
import { joinGroupEndpoint, leaveGroupEndpoint } from '@protocol/groups';
import { DAY_MS } from '@protocol/limits';
import { RestClient } from '@/lib/api/rest-client';
import { conversations } from '@/lib/conversations/stored-conversations';
import { changeMessage, sendMessage } from '@/lib/messages/message-actions';
import { queryMessages } from '@/lib/messages/message-queries';
import { StorageError } from '@/lib/storage/sealed-tables';
import type { TestDevice } from '../support/test-device';
import type { World } from './world';

const MAX_DEVICES_PER_PERSON = 3;

export interface ActionInput {
  world: World;
  device: TestDevice;
  /** A random number that selects among the action's candidates. */
  choice: number;
}

export function chooseItem<Item>(items: Item[], choice: number) {
  return items[choice % items.length];
}

async function chooseConversationId({ device, world, choice }: ActionInput) {
  const ids = [...(await device.client.store.listRecords(conversations)).values()]
    .filter(({ isMember }) => isMember)
    .map(({ id }) => id);
  return ids.includes(world.groupId) && choice % 5 < 2 ? world.groupId : chooseItem(ids, choice);
}

async function chooseMessage({ device, choice }: ActionInput, predicate = (_message) => true) {
  const messages = await queryMessages(device.client, 'true order by rowid', []);
  return chooseItem(
    messages.filter((message) => message.body.type === 'content' && predicate(message)),
    choice,
  );
}

function countOwnDevices({ world, device }: ActionInput) {
  return world.devices.filter(({ userId }) => userId === device.userId).length;
}

/** Bypasses the device's link, so that membership also changes while the device cannot hear of it. */
function callServerDirectly({ world, device }: ActionInput, endpoint, input) {
  return new RestClient(world.server.url, device.client.rest.token).callEndpoint(endpoint, input);
}

/** By name: the relative frequency, and the action. None waits for its effect, so faults hit work in flight. */
export const ACTIONS: Record<string, [number, (input: ActionInput) => unknown]> = {
  send: [14, async (input) => input.device.queueText(await chooseConversationId(input), randomUUID())],
  reply: [
    3,
    async (input) => {
      const target = await chooseMessage(input);
      if (target && (await input.device.getChat(target.conversationId)).conversation.isMember) {
        await sendMessage(input.device.client, target.conversationId, {
          text: randomUUID(),
          replyTo: { messageId: target.id },
        });
      }
    },
  ],
  forward: [
    2,
    async (input) => {
      const source = await chooseMessage(input);
      if (source)
        await sendMessage(input.device.client, await chooseConversationId(input), {
          text: source.body.content.text,
          isForwarded: true,
        });
    },
  ],
  edit: [
    4,
    async (input) => {
      const target = await chooseMessage(input, ({ senderId }) => senderId === input.device.userId);
      if (target) await changeMessage(input.device.client, target.id, { kind: 'edit', text: randomUUID() });
    },
  ],
  react: [
    3,
    async (input) => {
      const target = await chooseMessage(input);
      if (target)
        await changeMessage(input.device.client, target.id, {
          kind: 'reaction',
          emoji: chooseItem(['👍', '🌿', null], input.choice),
        });
    },
  ],
  delete: [
    2,
    async (input) => {
      const target = await chooseMessage(
        input,
        ({ senderId, seq }) => senderId === input.device.userId && seq !== null,
      );
      if (target) await changeMessage(input.device.client, target.id, { kind: 'delete' });
    },
  ],
  join: [3, (input) => callServerDirectly(input, joinGroupEndpoint, { groupId: input.world.groupId })],
  leave: [
    2,
    (input) =>
      input.device.userId !== input.world.ownerId &&
      callServerDirectly(input, leaveGroupEndpoint, { groupId: input.world.groupId }),
  ],
  addDevice: [
    2,
    (input) => countOwnDevices(input) < MAX_DEVICES_PER_PERSON && input.world.addDevice(input.device),
  ],
  removeDevice: [
    2,
    async (input) => {
      if (countOwnDevices(input) === 1) return;
      await callServerDirectly(input, signOutEndpoint, {});
      input.world.devices = input.world.devices.filter((device) => device !== input.device);
      await input.device.client.close();
    },
  ],
  dropLink: [3, ({ device }) => device.network.goOffline()],
  dropAcknowledgements: [3, ({ device }) => device.network.dropResponses()],
  holdRequests: [2, ({ device }) => device.network.holdRequests()],
  restoreLink: [
    7,
    ({ device }) => {
      device.network.goOnline();
      if (!device.client.socket.isOnline) void device.client.socket.probeConnection();
    },
  ],
  skewClock: [1, ({ device, choice }) => device.clock.setOffset(((choice % 41) - 20) * DAY_MS)],
  // Nothing commits from here on, as if the process had died before its next write.
  crashDevice: [
    2,
    ({ world, device }) => {
      world.crashedDevices.add(device);
      device.client.store.tables.writeChanges = () =>
        sleep(10).then(() => Promise.reject(new StorageError('injected crash')));
    },
  ],
  restartDevice: [3, ({ world, device }) => world.restartDevice(device)],
  restartServer: [1, ({ world: { server } }) => server.stop().then(server.start)],
  wait: [10, ({ choice }) => sleep(choice % 80)],
};
