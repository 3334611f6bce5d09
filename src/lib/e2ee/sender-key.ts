import { toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import type { SigningPublicKey } from '@protocol/devices';
import { signatureSchema } from '@protocol/primitives';
import { z } from 'zod';
import { CryptoError } from './crypto-error';
import {
  indexFieldSchema,
  joinEnvelopeFields,
  parseEnvelopeFields,
  splitEnvelopeFields,
} from './envelope-fields';
import type { ChainKey, MessageKey, SigningPrivateKey } from './key-types';
import {
  assertValidSignature,
  decodeBase64,
  decryptAead,
  encryptAead,
  generateRandomBytes,
  generateSymmetricKey,
  signMessage,
} from './sodium';
import { advanceChain, skipChainTo, type Chain, type IndexedMessageKey } from './symmetric-ratchet';

// A log is read in order, so skipped keys only serve a send that committed after a later one.
const MAX_STORED_SKIPPED_KEYS = 50;

export const senderKeyIdSchema = z.string().regex(/^[0-9a-f]{16}$/);

export interface SenderKey {
  keyId: string;
  chain: Chain;
}

export interface ReceivingChain {
  chain: Chain;
  skippedKeys: IndexedMessageKey[];
}

export interface GroupEnvelope {
  keyId: string;
  index: number;
  ciphertext: string;
  signature: string;
}

const envelopeFieldsSchema = z.tuple([senderKeyIdSchema, indexFieldSchema, z.string(), signatureSchema]);

export function generateSenderKey(): SenderKey {
  return {
    keyId: toHex(generateRandomBytes(8)),
    chain: { key: generateSymmetricKey() as ChainKey, index: 0 },
  };
}

function bindChainPosition(associatedData: string, keyId: string, index: number): string {
  return `${associatedData}|${keyId}|${index}`;
}

/** Every member holds the sender key, so only the signature proves who wrote an entry. */
export function encryptWithSenderKey(
  { keyId, chain }: SenderKey,
  signingKey: SigningPrivateKey,
  plaintext: Uint8Array,
  associatedData: string,
): { chain: Chain; envelope: string } {
  const step = advanceChain(chain);
  const boundData = bindChainPosition(associatedData, keyId, chain.index);
  const ciphertext = toBase64(encryptAead(plaintext, boundData, step.messageKey));
  const signature = signMessage(`${boundData}|${ciphertext}`, signingKey);
  return { chain: step.chain, envelope: joinEnvelopeFields([keyId, chain.index, ciphertext, signature]) };
}

export function decodeGroupEnvelope(envelope: string): GroupEnvelope {
  const [keyId, index, ciphertext, signature] = parseEnvelopeFields(
    envelopeFieldsSchema,
    splitEnvelopeFields(envelope),
  );
  return { keyId, index, ciphertext, signature };
}

export function takeGroupMessageKey(
  receiving: ReceivingChain,
  index: number,
): { receiving: ReceivingChain; messageKey: MessageKey } {
  const { chain, skippedKeys: derivedKeys } = skipChainTo(receiving.chain, index + 1);
  const availableKeys = [...receiving.skippedKeys, ...derivedKeys];
  const match = availableKeys.find((key) => key.index === index);
  if (!match) throw new CryptoError(`message key ${index} was already used or never granted`);
  const skippedKeys = availableKeys.filter((key) => key !== match).slice(-MAX_STORED_SKIPPED_KEYS);
  return { receiving: { chain, skippedKeys }, messageKey: match.messageKey };
}

export function decryptGroupEnvelope(
  { keyId, index, ciphertext, signature }: GroupEnvelope,
  messageKey: MessageKey,
  authorSigningKey: SigningPublicKey,
  associatedData: string,
): Uint8Array {
  const boundData = bindChainPosition(associatedData, keyId, index);
  assertValidSignature(`${boundData}|${ciphertext}`, signature, authorSigningKey);
  return decryptAead(decodeBase64('ciphertext', ciphertext), boundData, messageKey);
}
