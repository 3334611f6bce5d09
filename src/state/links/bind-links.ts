import { bindForwardResults } from '../forwarding/forward-results';
import { combineCleanups, type StoreBinding } from '../session/store-binding';
import { bindLinkPreviewDrafts } from './composer-link-previews';
import { loadLinkPreviewPreferences } from './link-preview-preferences';

export const bindLinks: StoreBinding = (client) => {
  loadLinkPreviewPreferences(client);
  return combineCleanups(bindLinkPreviewDrafts(client), bindForwardResults(client));
};
