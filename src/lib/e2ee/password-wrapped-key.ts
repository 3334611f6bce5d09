import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { MIB } from '@protocol/limits';
import { z } from 'zod';
import { yieldToEventLoop } from '../async/yield-to-event-loop';
import { CryptoError } from './crypto-error';
import {
  decodeBase64,
  decryptAead,
  deriveKeyFromPassword,
  encryptAead,
  generateRandomBytes,
  PASSWORD_SALT_BYTES,
  type PasswordHashParameters,
} from './sodium';

const ITERATIONS = 3;
const MEMORY_BYTES = 64 * MIB;
const ASSOCIATED_DATA = 'fernline-password-wrapped-key-1';

/** The upper bounds keep altered parameters from exhausting the device. */
export const passwordWrappedKeySchema = z.object({
  algorithm: z.literal('argon2id'),
  salt: z.string().regex(/^[A-Za-z0-9+/]{21}[AQgw]==$/),
  iterations: z.int().min(1).max(16),
  memoryBytes: z
    .int()
    .min(MIB)
    .max(512 * MIB),
  ciphertext: z.base64(),
});
export type PasswordWrappedKey = z.infer<typeof passwordWrappedKeySchema>;

async function deriveWrappingKey(password: string, parameters: PasswordHashParameters): Promise<string> {
  // Argon2id blocks the thread, so the screen first gets to render its busy state.
  await yieldToEventLoop();
  return deriveKeyFromPassword(utf8fromStringLoose(password), parameters);
}

export async function wrapKeyWithPassword(key: string, password: string): Promise<PasswordWrappedKey> {
  const salt = toBase64(generateRandomBytes(PASSWORD_SALT_BYTES));
  const parameters = { salt, iterations: ITERATIONS, memoryBytes: MEMORY_BYTES };
  const wrappingKey = await deriveWrappingKey(password, parameters);
  const ciphertext = toBase64(encryptAead(decodeBase64('key', key), ASSOCIATED_DATA, wrappingKey));
  return { algorithm: 'argon2id', ...parameters, ciphertext };
}

/** Returns null when `password` is wrong. */
export async function unwrapKeyWithPassword(
  wrappedKey: PasswordWrappedKey,
  password: string,
): Promise<string | null> {
  const wrappingKey = await deriveWrappingKey(password, wrappedKey);
  try {
    return toBase64(
      decryptAead(decodeBase64('ciphertext', wrappedKey.ciphertext), ASSOCIATED_DATA, wrappingKey),
    );
  } catch (error) {
    if (error instanceof CryptoError) return null;
    throw error;
  }
}
