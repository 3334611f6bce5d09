import { APPLE_CALLBACK_PATH, type ProviderClient } from '@protocol/auth';
import { AuthRequest, Prompt, type AuthRequestConfig } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { ProviderCredential } from '@/lib/auth/sign-in';

interface AuthorizationOptions {
  client: ProviderClient | null;
  nonceHash: string;
  /** The address at which the response reaches the app. */
  returnUrl: string;
  statePrefix?: string;
}

async function authorizeInBrowser(
  { client, nonceHash, returnUrl, statePrefix = '' }: AuthorizationOptions,
  config: Omit<AuthRequestConfig, 'clientId'>,
): Promise<ProviderCredential | null> {
  if (!client) throw new Error('the server has no client id for this provider');
  const request = new AuthRequest({
    ...config,
    clientId: client.clientId,
    state: statePrefix + randomUUID(),
    // The identity token is returned directly and bound by the nonce, so there is no code for PKCE to protect.
    usePKCE: false,
    extraParams: { ...config.extraParams, nonce: nonceHash },
  });
  const session = await openAuthSessionAsync(await request.makeAuthUrlAsync(client), returnUrl);
  if (session.type !== 'success') return null;

  const result = request.parseReturnUrl(session.url);
  if (result.type === 'error' && result.params.error === 'user_cancelled_authorize') return null;
  if (result.type !== 'success' || !result.params.id_token)
    throw new Error(`authorization ended with type "${result.type}" and no id_token`);
  return { identityToken: result.params.id_token, authorizationCode: result.params.code };
}

export function authorizeWithApple(
  serverUrl: string,
  options: AuthorizationOptions,
): Promise<ProviderCredential | null> {
  return authorizeInBrowser(options, {
    redirectUri: serverUrl + APPLE_CALLBACK_PATH,
    responseType: 'code id_token',
    scopes: ['email'],
    extraParams: { response_mode: 'form_post' },
  });
}

export function authorizeWithGoogle(options: AuthorizationOptions): Promise<ProviderCredential | null> {
  return authorizeInBrowser(options, {
    redirectUri: options.returnUrl,
    responseType: 'id_token',
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
  });
}
