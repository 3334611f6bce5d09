import { registerAuth } from './auth/routes';
import { registerBlobs } from './blobs/routes';
import type { ServerContext } from './context';
import { registerConversations } from './conversations/routes';
import { registerDelivery } from './delivery/routes';
import { registerDevices } from './devices/routes';
import { registerHealth } from './health/routes';
import { registerPrivacy } from './privacy/routes';
import { registerReceipts } from './receipts/routes';
import { registerSync } from './sync/routes';
import { registerUsers } from './users/routes';
import { registerWebApp } from './web-app/routes';

export const MODULES: ((context: ServerContext) => void | Promise<void>)[] = [
  // First, so that its security headers cover every route.
  registerWebApp,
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
];
