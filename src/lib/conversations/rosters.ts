import { getRosterEndpoint, type Conversation, type Roster } from '@protocol/conversations';
import type { ClientCore } from '../client/client-core';
import { computeSafetyNumber } from '../e2ee/safety-number';
import { generateId } from '../e2ee/sodium';
import { pinnedDevices, pinNewDevices } from '../keys/pinned-devices';
import { defineCollection } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';
import { conversations } from './stored-conversations';

interface DeviceAddress {
  id: string;
  userId: string;
}

/** A roster without keys, which are in `pinnedDevices`. */
export interface StoredRoster {
  version: number;
  devices: DeviceAddress[];
}

export const rosters = defineCollection<StoredRoster>('rosters');

/** By direct conversation id, then device id: the device is a recipient of the entries after this sequence number. */
export const deviceFirstSeenSeqs = defineCollection<Record<string, number>>('deviceFirstSeenSeqs');

async function insertDeviceNotice(
  transaction: StoreTransaction,
  conversationId: string,
  actorId: string,
  now: number,
): Promise<void> {
  const lastSortKey = await transaction.getLastSortKey(conversationId);
  transaction.putMessage({
    id: generateId(),
    conversationId,
    senderId: actorId,
    senderDeviceId: null,
    seq: null,
    sortKey: (lastSortKey ?? 0) + 1,
    sentAt: now,
    sendState: 'sent',
    body: { type: 'notice', notice: { type: 'deviceAdded', actorId } },
  });
}

/** Records the devices of a direct conversation. Each one that follows the first roster gets a notice. */
export async function recordSeenDevices(
  transaction: StoreTransaction,
  conversationId: string,
  { devices, snapshotSeq }: { devices: DeviceAddress[]; snapshotSeq: number },
  now: number,
): Promise<void> {
  const firstSeenSeqs = await transaction.getRecord(deviceFirstSeenSeqs, conversationId);
  const newDevices = devices.filter(({ id }) => firstSeenSeqs?.[id] === undefined);
  if (newDevices.length === 0) return;
  const additions = Object.fromEntries(newDevices.map(({ id }) => [id, snapshotSeq]));
  transaction.putRecord(deviceFirstSeenSeqs, conversationId, { ...firstSeenSeqs, ...additions });
  if (!firstSeenSeqs) return;
  for (const userId of new Set(newDevices.map((device) => device.userId))) {
    await insertDeviceNotice(transaction, conversationId, userId, now);
  }
}

export async function saveRoster(
  transaction: StoreTransaction,
  conversationId: string,
  roster: Roster,
  now: number,
): Promise<StoredRoster> {
  const stored = await transaction.getRecord(rosters, conversationId);
  if (stored?.version === roster.version) return stored;

  await pinNewDevices(transaction, roster.devices);
  const conversation = await transaction.getRecord(conversations, conversationId);
  if (conversation?.kind === 'direct') await recordSeenDevices(transaction, conversationId, roster, now);
  const updated = {
    version: roster.version,
    devices: roster.devices.map(({ id, userId }) => ({ id, userId })),
  };
  transaction.putRecord(rosters, conversationId, updated);
  return updated;
}

/** The stored roster, fetched first if the conversation is known to have a newer one. */
export async function loadRoster(
  core: ClientCore,
  { id: conversationId, rosterVersion }: Conversation,
): Promise<StoredRoster> {
  const stored = await core.store.getRecord(rosters, conversationId);
  if (stored && stored.version >= rosterVersion) return stored;
  const roster = await core.rest.callEndpoint(getRosterEndpoint, { conversationId });
  return core.store.runTransaction((transaction) =>
    saveRoster(transaction, conversationId, roster, core.serverTime.now()),
  );
}

export function listRecipientDeviceIds(core: ClientCore, roster: StoredRoster): string[] {
  return roster.devices.map(({ id }) => id).filter((id) => id !== core.device.id);
}

export async function loadSafetyNumber(core: ClientCore, conversationId: string): Promise<string | null> {
  const roster = await core.store.getRecord(rosters, conversationId);
  if (!roster) return null;
  // This device contributes its real keys, not the server's copy of them.
  const devices = [
    core.device,
    ...(await core.store.getRecords(pinnedDevices, listRecipientDeviceIds(core, roster))).values(),
  ];
  return computeSafetyNumber(
    devices.filter(({ userId }) => userId === core.userId),
    devices.filter(({ userId }) => userId !== core.userId),
  );
}
