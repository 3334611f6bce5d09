import { toBase64 } from '@exodus/bytes/base64.js';
import type { AgreementPublicKey, DeviceIdentity, PrekeyBundle } from '@protocol/devices';
import type { OwnDevice } from './device-identity';
import type { AgreementPrivateKey, RootKey } from './key-types';
import { computeSharedSecret, concatBytes, deriveBytes, generateAgreementKeyPair, KEY_BYTES } from './sodium';

// "The X3DH Key Agreement Protocol", revision 1, sections 3.3 and 3.4.

/** What the initiator sends with every message until the responder replies. */
export interface Handshake {
  identity: DeviceIdentity;
  ephemeralKey: AgreementPublicKey;
  signedPrekey: AgreementPublicKey;
  oneTimePrekey: AgreementPublicKey | null;
}

function deriveSharedKey(secrets: Uint8Array[]): RootKey {
  const domainSeparator = new Uint8Array(KEY_BYTES).fill(0xff);
  const inputKey = concatBytes([domainSeparator, ...secrets]);
  return toBase64(deriveBytes(inputKey, new Uint8Array(KEY_BYTES), 'fernline-x3dh-1', KEY_BYTES)) as RootKey;
}

/** `bundle` must have passed `assertValidBundle`. */
export function initiateX3dh(
  ownDevice: OwnDevice,
  bundle: PrekeyBundle,
): { sharedKey: RootKey; handshake: Handshake } {
  const ephemeral = generateAgreementKeyPair();
  const signedPrekey = bundle.signedPrekey.publicKey;
  const { oneTimePrekey } = bundle;
  const secrets = [
    computeSharedSecret(ownDevice.agreementPrivateKey, signedPrekey),
    computeSharedSecret(ephemeral.privateKey, bundle.device.identity.agreementKey),
    computeSharedSecret(ephemeral.privateKey, signedPrekey),
  ];
  if (oneTimePrekey) secrets.push(computeSharedSecret(ephemeral.privateKey, oneTimePrekey));
  return {
    sharedKey: deriveSharedKey(secrets),
    handshake: {
      identity: ownDevice.identity,
      ephemeralKey: ephemeral.publicKey,
      signedPrekey,
      oneTimePrekey,
    },
  };
}

export function acceptX3dh(
  ownDevice: OwnDevice,
  handshake: Handshake,
  signedPrekey: AgreementPrivateKey,
  oneTimePrekey: AgreementPrivateKey | null,
): RootKey {
  const secrets = [
    computeSharedSecret(signedPrekey, handshake.identity.agreementKey),
    computeSharedSecret(ownDevice.agreementPrivateKey, handshake.ephemeralKey),
    computeSharedSecret(signedPrekey, handshake.ephemeralKey),
  ];
  if (oneTimePrekey) secrets.push(computeSharedSecret(oneTimePrekey, handshake.ephemeralKey));
  return deriveSharedKey(secrets);
}
