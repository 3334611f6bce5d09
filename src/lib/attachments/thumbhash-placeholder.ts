import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { thumbHashToApproximateAspectRatio } from 'thumbhash';

// The longest hash that the protocol admits, and more than any header can ask for.
const PADDED_BYTE_COUNT = 48;

/** The native decoders trust their input: a truncated hash or a zero dimension would crash the app. */
export function toSafeThumbhash(thumbhash: string): string | null {
  const padded = new Uint8Array(PADDED_BYTE_COUNT);
  try {
    padded.set(fromBase64(thumbhash));
  } catch {
    return null;
  }
  const aspectRatio = thumbHashToApproximateAspectRatio(padded);
  return aspectRatio > 0 && Number.isFinite(aspectRatio) ? toBase64(padded) : null;
}
