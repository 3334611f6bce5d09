import { bindAlbumKeyring } from '../albums/albums';
import { combineCleanups, type StoreBinding } from '../session/store-binding';
import { bindHistoryOffer } from './history-offer';
import { bindIncomingHistoryRequests, bindOutgoingHistoryRequest } from './history-requests';
import { historyTaskStatus$ } from './history-tasks';

export const bindBackup: StoreBinding = async (client) => {
  const cleanups = await Promise.all([
    bindAlbumKeyring(client),
    bindHistoryOffer(client),
    bindIncomingHistoryRequests(client),
    bindOutgoingHistoryRequest(client),
  ]);
  return combineCleanups(...cleanups, () => historyTaskStatus$.set(null));
};
