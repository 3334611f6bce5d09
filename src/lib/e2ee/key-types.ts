import type { AgreementPublicKey, SigningPublicKey } from '@protocol/devices';

/** Keys are base64 strings, so key state is immutable, comparable and serializable as JSON. */
type Key<Kind extends string> = string & { readonly keyKind: Kind };

export type SigningPrivateKey = Key<'SigningPrivateKey'>;
export type AgreementPrivateKey = Key<'AgreementPrivateKey'>;
export type RootKey = Key<'RootKey'>;
export type ChainKey = Key<'ChainKey'>;
export type MessageKey = Key<'MessageKey'>;

export interface SigningKeyPair {
  publicKey: SigningPublicKey;
  privateKey: SigningPrivateKey;
}

export interface AgreementKeyPair {
  publicKey: AgreementPublicKey;
  privateKey: AgreementPrivateKey;
}
