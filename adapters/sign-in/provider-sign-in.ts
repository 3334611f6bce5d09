import {
  APP_SCHEME,
  getSignInConfigurationEndpoint,
  NATIVE_STATE_PREFIX,
  SIGN_IN_RETURN_PATH,
  type SignInConfiguration,
} from '@protocol/auth';
import { AppleAuthenticationScope, formatFullName, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import type { ProviderCredential, SignInService } from '@/lib/auth/sign-in';
import { authorizeWithApple } from './browser-authorization';

async function requestNativeAppleCredential(nonceHash: string): Promise<ProviderCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce: nonceHash,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken) throw new Error('signInAsync returned no identityToken');
    const displayName = fullName?.givenName ? formatFullName(fullName) : undefined;
    return { identityToken, authorizationCode: authorizationCode ?? undefined, displayName };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function requestNativeGoogleCredential(
  client: SignInConfiguration['google'],
  nonceHash: string,
): Promise<ProviderCredential | null> {
  if (!client) throw new Error('the server has no Google client id');
  GoogleOneTapSignIn.configure({
    webClientId: client.clientId,
    iosClientId: client.iosClientId,
    nonce: nonceHash,
  });
  await GoogleOneTapSignIn.checkPlayServices();
  // The explicit flow always issues a new token. A restored session's token would carry an old nonce.
  const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (type === 'cancelled') return null;
  if (!data) throw new Error(`presentExplicitSignIn returned type "${type}" without data`);
  return { identityToken: data.idToken, displayName: data.user.name ?? undefined };
}

export const providerSignIn: SignInService = {
  async prepareSignIn(rest) {
    const { apple, google } = await rest.callEndpoint(getSignInConfigurationEndpoint, {});
    return (provider, nonceHash) => {
      if (provider === 'google') return requestNativeGoogleCredential(google, nonceHash);
      if (Platform.OS === 'ios') return requestNativeAppleCredential(nonceHash);
      const returnUrl = `${APP_SCHEME}://${SIGN_IN_RETURN_PATH}`;
      return authorizeWithApple(rest.serverUrl, {
        client: apple,
        nonceHash,
        returnUrl,
        statePrefix: NATIVE_STATE_PREFIX,
      });
    };
  },
};
