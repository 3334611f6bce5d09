import { resolve } from 'node:path';
import { APPLE_CALLBACK_PATH, type SignInConfiguration } from '@protocol/auth';
import { systemClock } from '@protocol/clock';
import { DEFAULT_RATE_LIMITS, MIB } from '@protocol/limits';
import { AppleTokenClient } from './auth/apple-token-client';
import type { IdentityVerifier } from './auth/identity-verifier';
import { createProviderVerifier } from './auth/provider-verifier';
import { createLogger } from './infrastructure/logger';
import type { ServerServices } from './services';
import type { Settings } from './settings';

function createAppleTokenClient(settings: Settings): AppleTokenClient | null {
  const {
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
    APPLE_SERVICES_ID: servicesId,
  } = settings;
  if (!teamId || !keyId || !privateKey || !servicesId) return null;
  const redirectUri = new URL(APPLE_CALLBACK_PATH, settings.PUBLIC_URL).href;
  return new AppleTokenClient({
    issuer: settings.APPLE_ISSUER,
    teamId,
    keyId,
    privateKey,
    servicesId,
    redirectUri,
  });
}

function createIdentityVerifier(settings: Settings): IdentityVerifier {
  return createProviderVerifier({
    clock: systemClock,
    appleTokenClient: createAppleTokenClient(settings),
    providers: {
      apple: {
        issuers: [settings.APPLE_ISSUER],
        keysUrl: new URL('/auth/keys', settings.APPLE_ISSUER).href,
        audiences: [settings.APPLE_BUNDLE_ID, settings.APPLE_SERVICES_ID].filter((id) => id !== undefined),
      },
      google: {
        // Google issues tokens with and without the scheme.
        issuers: [settings.GOOGLE_ISSUER, new URL(settings.GOOGLE_ISSUER).host],
        keysUrl: settings.GOOGLE_KEYS_URL,
        audiences: [settings.GOOGLE_WEB_CLIENT_ID, settings.GOOGLE_IOS_CLIENT_ID].filter(
          (id) => id !== undefined,
        ),
      },
    },
  });
}

function createSignInConfiguration(settings: Settings): SignInConfiguration {
  const { APPLE_SERVICES_ID, APPLE_ISSUER, GOOGLE_WEB_CLIENT_ID, GOOGLE_IOS_CLIENT_ID, GOOGLE_ISSUER } =
    settings;
  return {
    apple: APPLE_SERVICES_ID
      ? { clientId: APPLE_SERVICES_ID, authorizationEndpoint: new URL('/auth/authorize', APPLE_ISSUER).href }
      : null,
    google: GOOGLE_WEB_CLIENT_ID
      ? {
          clientId: GOOGLE_WEB_CLIENT_ID,
          iosClientId: GOOGLE_IOS_CLIENT_ID,
          authorizationEndpoint: new URL('/o/oauth2/v2/auth', GOOGLE_ISSUER).href,
        }
      : null,
  };
}

function describePhoneApps(settings: Settings): ServerServices['phoneApps'] {
  const {
    APPLE_TEAM_ID,
    APPLE_BUNDLE_ID,
    ANDROID_APP_ID: appId,
    ANDROID_CERT_FINGERPRINTS: certificateFingerprints,
  } = settings;
  return {
    appleAppId: APPLE_BUNDLE_ID ? `${APPLE_TEAM_ID}.${APPLE_BUNDLE_ID}` : null,
    android: appId && certificateFingerprints ? { appId, certificateFingerprints } : null,
  };
}

export function createProductionServices(settings: Settings, webDirectory: string | null): ServerServices {
  const { TURN_URLS, TURN_SECRET } = settings;
  return {
    databaseUrl: settings.DATABASE_URL,
    redisUrl: settings.REDIS_URL ?? null,
    blobDirectory: resolve(settings.BLOB_DIR),
    webDirectory,
    allowedOrigins: [],
    trustedProxies: settings.TRUSTED_PROXIES ?? null,
    identityVerifier: createIdentityVerifier(settings),
    signInConfiguration: createSignInConfiguration(settings),
    phoneApps: describePhoneApps(settings),
    turn: TURN_URLS && TURN_SECRET ? { urls: TURN_URLS, secret: TURN_SECRET } : null,
    clock: systemClock,
    logger: createLogger(settings.LOG_LEVEL),
    rateLimits: DEFAULT_RATE_LIMITS,
    uploadQuotaBytes: settings.UPLOAD_QUOTA_GIB * 1024 * MIB,
    previewRelayAllowedAddresses: [],
  };
}
