import { getSignInConfigurationEndpoint, SIGN_IN_RETURN_PATH } from '@protocol/auth';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { SignInService } from '@/lib/auth/sign-in';
import { authorizeWithApple, authorizeWithGoogle } from './browser-authorization';

// In the pop-up, this passes the provider's response to the window that opened it.
maybeCompleteAuthSession();

export const providerSignIn: SignInService = {
  async prepareSignIn(rest) {
    const configuration = await rest.callEndpoint(getSignInConfigurationEndpoint, {});
    return (provider, nonceHash) => {
      const options = {
        client: configuration[provider],
        nonceHash,
        returnUrl: `${rest.serverUrl}/${SIGN_IN_RETURN_PATH}`,
      };
      return provider === 'apple'
        ? authorizeWithApple(rest.serverUrl, options)
        : authorizeWithGoogle(options);
    };
  },
};
