import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { AgreementPublicKey, SigningPublicKey } from '@protocol/devices';
import {
  _unstable_crypto_kdf_hkdf_sha256_expand,
  _unstable_crypto_kdf_hkdf_sha256_extract,
  crypto_aead_xchacha20poly1305_ietf_decrypt,
  crypto_aead_xchacha20poly1305_ietf_encrypt,
  crypto_auth,
  crypto_box_easy,
  crypto_box_seed_keypair,
  crypto_generichash,
  crypto_pwhash,
  crypto_pwhash_ALG_DEFAULT,
  crypto_sign_detached,
  crypto_sign_seed_keypair,
  crypto_sign_verify_detached,
  loadSumoVersion,
  ready,
} from 'react-native-libsodium';
import { v4 as formatUuid } from 'uuid';
import { CryptoError } from './crypto-error';
import type { AgreementKeyPair, AgreementPrivateKey, SigningKeyPair, SigningPrivateKey } from './key-types';

// The only module that imports libsodium. It uses the subset that the phone build implements, and
// checks lengths itself because the native bindings do not.

// Argon2id is only in the sumo build, which must be requested in the same tick as the import.
loadSumoVersion();

export const KEY_BYTES = 32;
export const PASSWORD_SALT_BYTES = 16;
const NONCE_BYTES = 24;
const TAG_BYTES = 16;
const SIGNATURE_BYTES = 64;
const SIGNING_PRIVATE_KEY_BYTES = 64;
/** How much longer the output of `encryptAead` is than its input. */
export const AEAD_OVERHEAD_BYTES = NONCE_BYTES + TAG_BYTES;

export async function loadSodium(): Promise<void> {
  await ready;
}

function decodeFixedLength(name: string, base64: string, expectedLength: number): Uint8Array {
  const bytes = decodeBase64(name, base64);
  if (bytes.length !== expectedLength)
    throw new CryptoError(`${name} has ${bytes.length} bytes, expected ${expectedLength}`);
  return bytes;
}

export function decodeBase64(name: string, base64: string): Uint8Array {
  try {
    return fromBase64(base64);
  } catch (cause) {
    throw new CryptoError(`${name} is not valid base64`, { cause });
  }
}

export function concatBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const result = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

export function generateRandomBytes(length: number): Uint8Array {
  // libsodium's WebAssembly build would call this once per byte.
  return globalThis.crypto.getRandomValues(new Uint8Array(length));
}

export function generateId(): string {
  return formatUuid({ random: generateRandomBytes(16) });
}

export function generateSymmetricKey(): string {
  return toBase64(generateRandomBytes(KEY_BYTES));
}

export function generateSigningKeyPair(): SigningKeyPair {
  const { publicKey, privateKey } = crypto_sign_seed_keypair(generateRandomBytes(KEY_BYTES));
  return { publicKey: toBase64(publicKey), privateKey: toBase64(privateKey) } as SigningKeyPair;
}

export function generateAgreementKeyPair(): AgreementKeyPair {
  const { publicKey, privateKey } = crypto_box_seed_keypair(generateRandomBytes(KEY_BYTES));
  return { publicKey: toBase64(publicKey), privateKey: toBase64(privateKey) } as AgreementKeyPair;
}

/** Ed25519 over an ASCII `message`. */
export function signMessage(message: string, privateKey: SigningPrivateKey): string {
  return toBase64(
    crypto_sign_detached(message, decodeFixedLength('privateKey', privateKey, SIGNING_PRIVATE_KEY_BYTES)),
  );
}

export function assertValidSignature(message: string, signature: string, publicKey: SigningPublicKey): void {
  const isValid = crypto_sign_verify_detached(
    decodeFixedLength('signature', signature, SIGNATURE_BYTES),
    message,
    decodeFixedLength('publicKey', publicKey, KEY_BYTES),
  );
  if (!isValid) throw new CryptoError('signature does not verify under publicKey');
}

/**
 * A Diffie-Hellman secret. Phones lack `crypto_scalarmult`, so this takes the key stream of a box over
 * zero bytes, as saltpack does. The fixed nonce is safe because agreement keys never make a real box.
 */
export function computeSharedSecret(
  privateKey: AgreementPrivateKey,
  publicKey: AgreementPublicKey,
): Uint8Array {
  const publicBytes = decodeFixedLength('publicKey', publicKey, KEY_BYTES);
  const privateBytes = decodeFixedLength('privateKey', privateKey, KEY_BYTES);
  try {
    return crypto_box_easy(
      new Uint8Array(KEY_BYTES),
      new Uint8Array(NONCE_BYTES),
      publicBytes,
      privateBytes,
    ).slice(TAG_BYTES);
  } catch (cause) {
    throw new CryptoError('publicKey is a low-order point', { cause });
  }
}

/** HKDF-SHA-256. */
export function deriveBytes(
  inputKey: Uint8Array,
  salt: Uint8Array,
  info: string,
  length: number,
): Uint8Array {
  return _unstable_crypto_kdf_hkdf_sha256_expand(
    _unstable_crypto_kdf_hkdf_sha256_extract(inputKey, salt),
    info,
    length,
  );
}

/** HMAC-SHA-512-256. */
export function computeMac(message: Uint8Array, key: string): string {
  return toBase64(crypto_auth(message, decodeFixedLength('key', key, KEY_BYTES)));
}

/** BLAKE2b-256. */
export function computeHash(message: Uint8Array): Uint8Array {
  return crypto_generichash(KEY_BYTES, message, null);
}

export interface PasswordHashParameters {
  /** Base64 of `PASSWORD_SALT_BYTES` random bytes. */
  salt: string;
  iterations: number;
  memoryBytes: number;
}

/** Argon2id 1.3. */
export function deriveKeyFromPassword(
  password: Uint8Array,
  { salt, iterations, memoryBytes }: PasswordHashParameters,
): string {
  const saltBytes = decodeFixedLength('salt', salt, PASSWORD_SALT_BYTES);
  return toBase64(
    crypto_pwhash(KEY_BYTES, password, saltBytes, iterations, memoryBytes, crypto_pwhash_ALG_DEFAULT),
  );
}

/** XChaCha20-Poly1305 with a random nonce, which prefixes the result. `associatedData` is ASCII. */
export function encryptAead(
  plaintext: Uint8Array,
  associatedData: string,
  key: string,
): Uint8Array<ArrayBuffer> {
  const nonce = generateRandomBytes(NONCE_BYTES);
  const keyBytes = decodeFixedLength('key', key, KEY_BYTES);
  return concatBytes([
    nonce,
    crypto_aead_xchacha20poly1305_ietf_encrypt(plaintext, associatedData, null, nonce, keyBytes),
  ]);
}

export function decryptAead(ciphertext: Uint8Array, associatedData: string, key: string): Uint8Array {
  if (ciphertext.length < AEAD_OVERHEAD_BYTES) {
    throw new CryptoError(
      `ciphertext has ${ciphertext.length} bytes, expected at least ${AEAD_OVERHEAD_BYTES}`,
    );
  }
  const keyBytes = decodeFixedLength('key', key, KEY_BYTES);
  const nonce = ciphertext.subarray(0, NONCE_BYTES);
  try {
    return crypto_aead_xchacha20poly1305_ietf_decrypt(
      null,
      ciphertext.subarray(NONCE_BYTES),
      associatedData,
      nonce,
      keyBytes,
    );
  } catch (cause) {
    throw new CryptoError('ciphertext does not authenticate under key and associatedData', { cause });
  }
}
