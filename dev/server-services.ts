import { systemClock } from '@protocol/clock';
import { DEFAULT_RATE_LIMITS, MIB } from '@protocol/limits';
import type { IdentityVerifier } from '../server/auth/identity-verifier';
import { createLogger } from '../server/infrastructure/logger';
import type { ServerServices } from '../server/services';

/** Accepts any token. Each one always maps to its own user, whose email is `<token>@example.org`. */
const testLoginVerifier: IdentityVerifier = {
  async verifyIdentity({ identityToken }) {
    const subject = encodeURIComponent(identityToken.trim().toLowerCase());
    return { subject, verifiedEmail: `${subject}@example.org`, revocationToken: null };
  },
  async revokeAccess() {},
};

export function createDevServerServices(
  services: Pick<ServerServices, 'databaseUrl' | 'blobDirectory'> & Partial<ServerServices>,
): ServerServices {
  return {
    redisUrl: null,
    webDirectory: null,
    allowedOrigins: [/^http:\/\/(localhost|127\.0\.0\.1):\d+$/],
    trustedProxies: null,
    identityVerifier: testLoginVerifier,
    signInConfiguration: { apple: null, google: null },
    phoneApps: { appleAppId: null, android: null },
    turn: null,
    clock: systemClock,
    logger: createLogger('warn'),
    rateLimits: DEFAULT_RATE_LIMITS,
    uploadQuotaBytes: 50 * 1024 * MIB,
    previewRelayAllowedAddresses: [],
    ...services,
  };
}
