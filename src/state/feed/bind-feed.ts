import { combineCleanups, type StoreBinding } from '../session/store-binding';
import { clearCommentDrafts } from './comment-drafts';
import { bindPostDrafts } from './post-drafts';
import { bindStoryExpiry } from './story-expiry';

export const bindFeed: StoreBinding = (client) =>
  combineCleanups(bindPostDrafts(client), bindStoryExpiry(client), clearCommentDrafts);
