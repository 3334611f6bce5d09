import type { PublicDevice } from '@protocol/devices';
import { CryptoError } from '../e2ee/crypto-error';
import { isSameDevice } from '../e2ee/device-identity';
import { defineCollection } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';

/** By device id: the owner and keys with which each device was first seen. A pin never changes. */
export const pinnedDevices = defineCollection<PublicDevice>('pinnedDevices');

export async function pinNewDevices(transaction: StoreTransaction, devices: PublicDevice[]): Promise<void> {
  const pinned = await transaction.getRecords(
    pinnedDevices,
    devices.map(({ id }) => id),
  );
  for (const device of devices)
    if (!pinned.has(device.id)) transaction.putRecord(pinnedDevices, device.id, device);
}

/** Pins `device` on first use, and throws if it contradicts an earlier pin. */
export async function trustDevice(transaction: StoreTransaction, device: PublicDevice): Promise<void> {
  const pinned = await transaction.getRecord(pinnedDevices, device.id);
  if (!pinned) transaction.putRecord(pinnedDevices, device.id, device);
  else if (!isSameDevice(pinned, device))
    throw new CryptoError(`device ${device.id} does not match its pinned identity`);
}
