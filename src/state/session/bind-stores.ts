import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { bindAccount } from '../account';
import { bindAlbumUploads } from '../albums/album-uploads';
import { bindAttachments } from '../attachments/bind-attachments';
import { bindBackup } from '../backup/bind-backup';
import { bindBlobs } from '../blobs/bind-blobs';
import { bindCalls } from '../calls/bind-calls';
import { bindChats } from '../chats';
import { bindConnection } from '../connection';
import { bindConversation } from '../conversation/bind-conversation';
import { bindFeed } from '../feed/bind-feed';
import { bindGroups } from '../groups/bind-groups';
import { bindLinks } from '../links/bind-links';
import { bindNotifications } from '../notifications/bind-notifications';
import { bindProfiles } from '../profiles';
import { bindQueryCache } from '../queries/query-cache';
import type { AppServices } from '../services';
import { bindVault } from '../vault/bind-vault';
import { combineCleanups, type StoreBinding } from './store-binding';

const STORE_BINDINGS: StoreBinding[] = [
  bindAccount,
  bindChats,
  bindConnection,
  bindProfiles,
  bindQueryCache,
  bindConversation,
  bindAttachments,
  bindBlobs,
  bindLinks,
  bindGroups,
  bindCalls,
  bindNotifications,
  bindFeed,
  bindAlbumUploads,
  bindVault,
  bindBackup,
];

/** Runs before the socket connects, so that no store misses an event. */
export async function bindStores(client: Client, services: AppServices): Promise<Unsubscribe> {
  return combineCleanups(
    ...(await Promise.all(STORE_BINDINGS.map((bindStore) => bindStore(client, services)))),
  );
}
