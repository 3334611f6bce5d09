import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { decodeBase64, decryptAead, encryptAead } from '../e2ee/sodium';

/** Encrypts stored values. Each is bound to its storage key, so rows cannot be swapped. */
export class Sealer {
  constructor(private readonly key: string) {}

  sealValue(storageKey: string, value: unknown): string {
    return toBase64(encryptAead(utf8fromString(JSON.stringify(value)), storageKey, this.key));
  }

  unsealValue<Value>(storageKey: string, sealed: string): Value {
    return JSON.parse(
      utf8toString(decryptAead(decodeBase64('sealed', sealed), storageKey, this.key)),
    ) as Value;
  }
}
