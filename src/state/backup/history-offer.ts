import { observablePrimitive } from '@legendapp/state';
import { coalesceCalls } from '@/lib/async/coalesce-calls';
import type { Unsubscribe } from '@/lib/async/event-channel';
import {
  historyOffers,
  initializeHistoryOffer,
  NO_HISTORY_OFFER,
  updateHistoryOffer,
  type HistoryOffer,
} from '@/lib/backup/history-offer';
import type { Client } from '@/lib/client/client';
import { bindSingletonRecord } from '../session/bind-singleton-record';
import { getClient } from '../session/session-state';
import { combineCleanups } from '../session/store-binding';

export const historyOffer$ = observablePrimitive(NO_HISTORY_OFFER);

export async function bindHistoryOffer(client: Client): Promise<Unsubscribe> {
  const initializeOffer = coalesceCalls(() => initializeHistoryOffer(client));
  return combineCleanups(
    await bindSingletonRecord(client, historyOffers, (offer) => historyOffer$.set(offer ?? NO_HISTORY_OFFER)),
    client.events.synced.addListener(() => client.runInBackground(initializeOffer())),
  );
}

export function dismissHistoryOffer(offerName: keyof HistoryOffer): void {
  const client = getClient();
  client.runInBackground(updateHistoryOffer(client, { [offerName]: false }));
}
