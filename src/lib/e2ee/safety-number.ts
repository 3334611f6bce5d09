import { utf8fromString } from '@exodus/bytes/utf8.js';
import { splitIntoChunks } from '@protocol/collections';
import type { PublicDevice } from '@protocol/devices';
import { computeHash } from './sodium';

const GROUPS_PER_SIDE = 6;
const BYTES_PER_GROUP = 5;
const DIGITS_PER_GROUP = 5;

function computeFingerprint(devices: PublicDevice[]): string {
  const lines = devices.map(
    ({ userId, id, identity }) => `${userId}|${id}|${identity.signingKey}|${identity.agreementKey}`,
  );
  const hash = computeHash(utf8fromString(['fernline-safety-number-1', ...lines.sort()].join('\n')));
  return splitIntoChunks([...hash], BYTES_PER_GROUP)
    .slice(0, GROUPS_PER_SIDE)
    .map((bytes) => bytes.reduce((value, byte) => value * 256 + byte, 0) % 10 ** DIGITS_PER_GROUP)
    .map((value) => String(value).padStart(DIGITS_PER_GROUP, '0'))
    .join(' ');
}

/** Twelve space-separated groups of five digits, equal on both sides exactly when both hold the same keys. */
export function computeSafetyNumber(ownDevices: PublicDevice[], otherDevices: PublicDevice[]): string {
  return [computeFingerprint(ownDevices), computeFingerprint(otherDevices)].sort().join(' ');
}
