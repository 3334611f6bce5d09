import type { IdentityProvider } from '@protocol/auth';

interface IdentityClaim {
  provider: IdentityProvider;
  identityToken: string;
  /** The value that the token's `nonce` claim must equal. */
  nonceHash: string;
  authorizationCode?: string;
}

export interface VerifiedIdentity {
  subject: string;
  /** Lower case. Null unless the provider has verified it. */
  verifiedEmail: string | null;
  /** Opaque input for `revokeAccess`, when the provider requires revocation on account deletion. */
  revocationToken: string | null;
}

export interface IdentityVerifier {
  /** Rejects unless the token is valid for this app and this nonce. */
  verifyIdentity(claim: IdentityClaim): Promise<VerifiedIdentity>;
  revokeAccess(revocationToken: string): Promise<void>;
}
