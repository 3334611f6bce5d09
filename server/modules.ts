import { registerAccountManagement } from './accounts/routes';
import { registerAlbums } from './albums/routes';
import { registerAuth } from './auth/routes';
import { registerBackups } from './backups/routes';
import { registerBlobs } from './blobs/routes';
import { registerCalls } from './calls/routes';
import type { ServerContext } from './context';
import { registerConversations } from './conversations/routes';
import { registerDelivery } from './delivery/routes';
import { registerDevices } from './devices/routes';
import { registerFeed } from './feed/routes';
import { registerGroups } from './groups/routes';
import { registerHealth } from './health/routes';
import { registerLinkPreviews } from './link-previews/routes';
import { registerPrivacy } from './privacy/routes';
import { registerPushTokens } from './push/routes';
import { registerReceipts } from './receipts/routes';
import { registerReports } from './reports/routes';
import { registerSocial } from './social/routes';
import { registerSync } from './sync/routes';
import { registerUsers } from './users/routes';
import { registerAppLinks } from './web-app/app-links';
import { registerWebApp } from './web-app/routes';

export const MODULES: ((context: ServerContext) => void | Promise<void>)[] = [
  // First, so that its security headers cover every route.
  registerWebApp,
  registerAppLinks,
  registerHealth,
  registerAuth,
  registerUsers,
  registerDevices,
  registerPrivacy,
  registerConversations,
  registerDelivery,
  registerReceipts,
  registerSync,
  registerBlobs,
  registerLinkPreviews,
  registerGroups,
  registerReports,
  registerCalls,
  registerPushTokens,
  registerSocial,
  registerFeed,
  registerAlbums,
  registerBackups,
  registerAccountManagement,
];
