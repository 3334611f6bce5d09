import type { ReceivingChain } from '../e2ee/sender-key';
import { defineCollection } from '../storage/collection';

/** By `getReceivingChainId`: the sender keys that this device can read with. */
export const receivingChains = defineCollection<ReceivingChain>('receivingChains');

export function getReceivingChainId(groupId: string, senderDeviceId: string, keyId: string): string {
  return `${groupId}/${senderDeviceId}/${keyId}`;
}
