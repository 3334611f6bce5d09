import type { SignInConfiguration } from '@protocol/auth';
import type { Clock } from '@protocol/clock';
import type { RateLimits } from '@protocol/limits';
import type { Logger } from 'pino';
import type { IdentityVerifier } from './auth/identity-verifier';

export interface TurnSettings {
  urls: string[];
  /** coturn's `static-auth-secret`. */
  secret: string;
}

/** Everything that an entry point hands to `createServer`. */
export interface ServerServices {
  databaseUrl: string;
  /** When set, server processes share socket rooms through this Redis. */
  redisUrl: string | null;
  blobDirectory: string;
  /** The exported web app, or null when another process serves it. */
  webDirectory: string | null;
  /** Browser origins, other than the server's own, that may call the API. */
  allowedOrigins: (string | RegExp)[];
  /** Comma-separated addresses or CIDR ranges of reverse proxies whose X-Forwarded-For is trusted. */
  trustedProxies: string | null;
  identityVerifier: IdentityVerifier;
  signInConfiguration: SignInConfiguration;
  /** The phone apps that may open this server's links. */
  phoneApps: {
    appleAppId: string | null;
    android: { appId: string; certificateFingerprints: string[] } | null;
  };
  turn: TurnSettings | null;
  clock: Clock;
  logger: Logger;
  rateLimits: RateLimits;
  /** Bytes that one account may upload in 30 days. */
  uploadQuotaBytes: number;
  /** Non-public IP addresses that the link preview relay may reach. Empty in production. */
  previewRelayAllowedAddresses: string[];
}
