import { expect, jest, test } from '@jest/globals';
import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import { providerSignIn } from '../../adapters/sign-in/provider-sign-in';

// The adapter and expo-auth-session are real. The providers' screens are mocks.

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({ AppleAuthenticationScope: {}, signInAsync: jest.fn() }));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
  },
}));

const NONCE_HASH = 'nonce-hash';
const PROVIDER_CLIENT = {
  clientId: 'client-id',
  authorizationEndpoint: 'https://provider.invalid/authorize',
};

async function requestCredential(provider: 'apple' | 'google') {
  const showProviderPrompt = await providerSignIn.prepareSignIn({
    serverUrl: 'https://fernline.invalid',
    callEndpoint: async () => ({ apple: PROVIDER_CLIENT, google: PROVIDER_CLIENT }),
  });
  return showProviderPrompt(provider, NONCE_HASH);
}

function mockBrowserRedirect(state?: string) {
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (url, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}#id_token=apple-token&state=${state ?? new URL(url).searchParams.get('state')}`,
  }));
}

test('Google receives the nonce hash', async () => {
  jest
    .mocked(GoogleOneTapSignIn.presentExplicitSignIn)
    .mockResolvedValueOnce({ type: 'success', data: { idToken: 'google-token', user: {} } });
  await requestCredential('google');
  expect(GoogleOneTapSignIn.configure).toHaveBeenCalledWith(expect.objectContaining({ nonce: NONCE_HASH }));
});

test('a cancelled Google prompt gives no credential', async () => {
  jest.mocked(GoogleOneTapSignIn.presentExplicitSignIn).mockResolvedValueOnce({ type: 'cancelled' });
  expect(await requestCredential('google')).toBeNull();
});

if (Platform.OS === 'ios') {
  test('a cancelled Apple prompt gives no credential', async () => {
    jest
      .mocked(signInAsync)
      .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));
    expect(await requestCredential('apple')).toBeNull();
  });
}

if (Platform.OS === 'android') {
  test("Apple's token is read from the browser's redirect", async () => {
    mockBrowserRedirect();
    expect(await requestCredential('apple')).toMatchObject({ identityToken: 'apple-token' });
  });

  test('a redirect with another state is rejected', async () => {
    mockBrowserRedirect('another-state');
    await expect(requestCredential('apple')).rejects.toThrow('authorization ended with type "error"');
  });
}
