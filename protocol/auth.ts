import { z } from 'zod';
import { defineEndpoint } from './contract';
import { emptySchema } from './primitives';
import { accountSchema } from './users';

export const identityProviderSchema = z.enum(['apple', 'google']);
export type IdentityProvider = z.infer<typeof identityProviderSchema>;

/** The provider receives `nonceHash` and embeds it in the identity token; sign-in presents `nonce`. */
export const createNonceEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/nonce',
  input: emptySchema,
  output: z.object({ nonce: z.string(), nonceHash: z.string() }),
});

export const signInEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/:provider',
  input: z.object({
    provider: identityProviderSchema,
    identityToken: z.string().min(1).max(8192),
    nonce: z.string().max(128),
    /** Apple only: exchanged for the refresh token that account deletion must revoke. */
    authorizationCode: z.string().max(1024).optional(),
  }),
  output: z.object({ token: z.string(), user: accountSchema }),
});

/** Revokes the session and unlinks its device. */
export const signOutEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/auth/session',
  input: emptySchema,
  output: emptySchema,
});

export const socketAuthSchema = z.object({ token: z.string().max(256) });

const providerClientSchema = z.object({ clientId: z.string(), authorizationEndpoint: z.string() });
export type ProviderClient = z.infer<typeof providerClientSchema>;

/** The public OAuth settings of a deployment. A null provider has no browser sign-in. */
const signInConfigurationSchema = z.object({
  apple: providerClientSchema.nullable(),
  google: providerClientSchema.extend({ iosClientId: z.string().optional() }).nullable(),
});
export type SignInConfiguration = z.infer<typeof signInConfigurationSchema>;

export const getSignInConfigurationEndpoint = defineEndpoint({
  method: 'GET',
  path: '/auth/providers',
  input: emptySchema,
  output: signInConfigurationSchema,
});

export const APP_SCHEME = 'fernline';
/** Apple posts its response here; the server forwards it to `SIGN_IN_RETURN_PATH`. */
export const APPLE_CALLBACK_PATH = '/auth/apple/callback';
export const SIGN_IN_RETURN_PATH = 'sign-in-return';
/** An OAuth `state` with this prefix is forwarded to the phone app instead of the web app. */
export const NATIVE_STATE_PREFIX = 'native.';
