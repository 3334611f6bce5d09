/** A ciphertext, signature or key that is malformed or fails verification. */
export class CryptoError extends Error {
  override name = 'CryptoError';
}
