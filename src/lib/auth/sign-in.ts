import { createNonceEndpoint, signInEndpoint, type IdentityProvider } from '@protocol/auth';
import type { Account } from '@protocol/users';
import { RestClient } from '../api/rest-client';

export interface ProviderCredential {
  identityToken: string;
  authorizationCode?: string;
  /** A suggestion for the profile. Apple gives it only once, outside the token. */
  displayName?: string;
}

/** Must be called in the tick of the user's tap, or browsers block its pop-up. Resolves to null on cancel. */
export type RequestCredential = (
  provider: IdentityProvider,
  nonceHash: string,
) => Promise<ProviderCredential | null>;

/** The identity providers, as handed in by an entry point. */
export interface SignInService {
  /** Does ahead of the tap whatever needs the network. */
  prepareSignIn(rest: RestClient): Promise<RequestCredential>;
}

export interface SignInResult {
  token: string;
  user: Account;
  suggestedDisplayName?: string;
}

/** Resolves to null on cancel. Its nonce is single-use: prepare another for the next attempt. */
export type SignInAttempt = (provider: IdentityProvider) => Promise<SignInResult | null>;

export async function prepareSignInAttempt(
  serverUrl: string,
  service: SignInService,
): Promise<SignInAttempt> {
  const rest = new RestClient(serverUrl, null);
  const [requestCredential, { nonce, nonceHash }] = await Promise.all([
    service.prepareSignIn(rest),
    rest.callEndpoint(createNonceEndpoint, {}),
  ]);
  return async (provider) => {
    const credential = await requestCredential(provider, nonceHash);
    if (!credential) return null;
    const { identityToken, authorizationCode, displayName } = credential;
    const session = await rest.callEndpoint(signInEndpoint, {
      provider,
      identityToken,
      authorizationCode,
      nonce,
    });
    return { ...session, suggestedDisplayName: displayName };
  };
}
