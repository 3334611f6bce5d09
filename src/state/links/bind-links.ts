import { bindForwardResults } from '../forwarding/forward-results';
import { combineCleanups, type StoreBinding } from '../session/store-binding';
import { clearLinkPreviewDrafts } from './composer-link-previews';
import { loadLinkPreviewPreferences } from './link-preview-preferences';

export const bindLinks: StoreBinding = (client) => {
  loadLinkPreviewPreferences(client);
  return combineCleanups(clearLinkPreviewDrafts, bindForwardResults(client));
};
