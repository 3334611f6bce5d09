import { listDevicesEndpoint } from '@protocol/accounts';
import { getBackupEndpoint } from '@protocol/backups';
import type { ClientCore } from '../client/client-core';
import { defineCollection, SINGLETON_ID } from '../storage/collection';

/** The ways of getting earlier history that a newly linked device still offers its user. */
export interface HistoryOffer {
  offersRestore: boolean;
  offersRequest: boolean;
}

export const NO_HISTORY_OFFER: HistoryOffer = { offersRestore: false, offersRequest: false };

export const historyOffers = defineCollection<HistoryOffer>('historyOffer');

export function updateHistoryOffer({ store }: ClientCore, changes: Partial<HistoryOffer>): Promise<void> {
  return store.runTransaction(async (transaction) => {
    const offer = (await transaction.getRecord(historyOffers, SINGLETON_ID)) ?? NO_HISTORY_OFFER;
    transaction.putRecord(historyOffers, SINGLETON_ID, { ...offer, ...changes });
  });
}

/** Decides the offer from the account's backup and devices. It does so once in the life of a device. */
export async function initializeHistoryOffer(core: ClientCore): Promise<void> {
  if (await core.store.getRecord(historyOffers, SINGLETON_ID)) return;
  const [{ backup }, [oldestDevice]] = await Promise.all([
    core.rest.callEndpoint(getBackupEndpoint, {}),
    core.rest.callEndpoint(listDevicesEndpoint, {}),
  ]);
  await updateHistoryOffer(core, {
    offersRestore: backup !== null,
    offersRequest: oldestDevice?.id !== core.device.id,
  });
}
