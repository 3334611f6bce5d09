import type { CallParticipant } from '@protocol/calls';
import { loadRoster } from '../conversations/rosters';
import { conversations } from '../conversations/stored-conversations';
import type { DeliveryEngine } from '../delivery/delivery-engine';
import { pinnedDevices } from '../keys/pinned-devices';

async function isInStoredRoster(
  engine: DeliveryEngine,
  conversationId: string,
  { userId, deviceId }: CallParticipant,
): Promise<boolean> {
  const conversation = await engine.store.getRecord(conversations, conversationId);
  if (!conversation || (conversation.kind === 'direct' && conversation.peer.id !== userId)) return false;
  const roster = await loadRoster(engine, conversation);
  const pinnedDevice = await engine.store.getRecord(pinnedDevices, deviceId);
  return pinnedDevice?.userId === userId && roster.devices.some(({ id }) => id === deviceId);
}

/** The server names the participants, but only a device that would receive the chat's messages may be one. */
export async function verifyParticipant(
  engine: DeliveryEngine,
  conversationId: string,
  participant: CallParticipant,
): Promise<boolean> {
  if (await isInStoredRoster(engine, conversationId, participant)) return true;
  await engine.inbox.refreshState();
  return isInStoredRoster(engine, conversationId, participant);
}
