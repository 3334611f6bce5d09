import type { IdentityProvider } from '@protocol/auth';
import type { Clock } from '@protocol/clock';
import { createRemoteJWKSet, jwtVerify } from 'jose';
import { z } from 'zod';
import type { AppleTokenClient } from './apple-token-client';
import type { IdentityVerifier } from './identity-verifier';

const CLOCK_TOLERANCE_SECONDS = 30;

interface ProviderSettings {
  issuers: string[];
  keysUrl: string;
  /** Empty disables the provider. */
  audiences: string[];
}

interface ProviderVerifierOptions {
  providers: Record<IdentityProvider, ProviderSettings>;
  appleTokenClient: AppleTokenClient | null;
  clock: Clock;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  aud: z.string(),
  nonce: z.string(),
  email: z.string().optional(),
  // Apple may send a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

export function createProviderVerifier({
  providers,
  appleTokenClient,
  clock,
}: ProviderVerifierOptions): IdentityVerifier {
  const keySets = {
    apple: createRemoteJWKSet(new URL(providers.apple.keysUrl)),
    google: createRemoteJWKSet(new URL(providers.google.keysUrl)),
  };

  return {
    async verifyIdentity({ provider, identityToken, nonceHash, authorizationCode }) {
      const { payload } = await jwtVerify(identityToken, keySets[provider], {
        algorithms: ['RS256'],
        issuer: providers[provider].issuers,
        audience: providers[provider].audiences,
        requiredClaims: ['exp'],
        currentDate: new Date(clock.now()),
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      const claims = claimsSchema.parse(payload);
      if (claims.nonce !== nonceHash)
        throw new Error('the "nonce" claim of identityToken does not equal nonceHash');

      const canRedeemCode = provider === 'apple' && appleTokenClient && authorizationCode;
      return {
        subject: claims.sub,
        verifiedEmail: claims.email_verified && claims.email ? claims.email.toLowerCase() : null,
        revocationToken: canRedeemCode
          ? await appleTokenClient.redeemCode(claims.aud, authorizationCode)
          : null,
      };
    },

    async revokeAccess(revocationToken) {
      if (!appleTokenClient) throw new Error('revokeAccess requires the APPLE_* settings');
      await appleTokenClient.revokeToken(revocationToken);
    },
  };
}
