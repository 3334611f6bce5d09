import type { AgreementPublicKey, PrekeyBundle, PublicDevice, SignedPrekey } from '@protocol/devices';
import type { AgreementPrivateKey, SigningPrivateKey } from './key-types';
import {
  assertValidSignature,
  generateAgreementKeyPair,
  generateId,
  generateSigningKeyPair,
  signMessage,
} from './sodium';

export interface OwnDevice extends PublicDevice {
  signingPrivateKey: SigningPrivateKey;
  agreementPrivateKey: AgreementPrivateKey;
}

function encodeIdentityStatement(userId: string, deviceId: string, agreementKey: AgreementPublicKey): string {
  return `fernline-identity-1|${userId}|${deviceId}|${agreementKey}`;
}

function encodePrekeyStatement(publicKey: AgreementPublicKey): string {
  return `fernline-signed-prekey-1|${publicKey}`;
}

export function generateOwnDevice(userId: string): OwnDevice {
  const id = generateId();
  const signing = generateSigningKeyPair();
  const agreement = generateAgreementKeyPair();
  const signature = signMessage(encodeIdentityStatement(userId, id, agreement.publicKey), signing.privateKey);
  return {
    id,
    userId,
    identity: { signingKey: signing.publicKey, agreementKey: agreement.publicKey, signature },
    signingPrivateKey: signing.privateKey,
    agreementPrivateKey: agreement.privateKey,
  };
}

export function signPrekey(device: OwnDevice, publicKey: AgreementPublicKey): SignedPrekey {
  return { publicKey, signature: signMessage(encodePrekeyStatement(publicKey), device.signingPrivateKey) };
}

export function assertValidDevice({ id, userId, identity }: PublicDevice): void {
  assertValidSignature(
    encodeIdentityStatement(userId, id, identity.agreementKey),
    identity.signature,
    identity.signingKey,
  );
}

export function assertValidBundle({ device, signedPrekey }: PrekeyBundle): void {
  assertValidDevice(device);
  assertValidSignature(
    encodePrekeyStatement(signedPrekey.publicKey),
    signedPrekey.signature,
    device.identity.signingKey,
  );
}

export function isSameDevice(first: PublicDevice, second: PublicDevice): boolean {
  return (
    first.id === second.id &&
    first.userId === second.userId &&
    first.identity.signingKey === second.identity.signingKey &&
    first.identity.agreementKey === second.identity.agreementKey
  );
}
