import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import type { z } from 'zod';

const PADDING_BLOCK_BYTES = 128;
const SPACE = 0x20;

/** JSON, padded with spaces so that a ciphertext does not reveal the exact length of its text. */
export function encodePlaintext(value: unknown): Uint8Array {
  const json = utf8fromString(JSON.stringify(value));
  const padded = new Uint8Array(Math.ceil(json.length / PADDING_BLOCK_BYTES) * PADDING_BLOCK_BYTES).fill(
    SPACE,
  );
  padded.set(json);
  return padded;
}

/** Returns null when a peer's plaintext is not JSON that matches `schema`. */
export function decodePlaintext<Schema extends z.ZodType>(
  plaintext: Uint8Array,
  schema: Schema,
): z.output<Schema> | null {
  try {
    return schema.parse(JSON.parse(utf8toString(plaintext)));
  } catch {
    return null;
  }
}
