import { combineCleanups, type StoreBinding } from '../session/store-binding';
import { bindAwaitedHistory } from './awaited-history';
import { bindInvitationCount } from './invitation-count';

export const bindGroups: StoreBinding = async (client) =>
  combineCleanups(await bindAwaitedHistory(client), bindInvitationCount(client));
