import type { KeyValueStore } from './key-value-store';
import type { Sealer } from './sealer';

/** Synchronous storage for small JSON values. Keys stay readable, so they hold only ids and fixed names. */
export class SealedKeyValueStore {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly sealer: Sealer,
  ) {}

  getValue<Value>(key: string): Value | undefined {
    const sealed = this.storage.getString(key);
    return sealed === undefined ? undefined : this.sealer.unsealValue<Value>(key, sealed);
  }

  setValue(key: string, value: unknown): void {
    this.storage.set(key, this.sealer.sealValue(key, value));
  }

  removeValue(key: string): void {
    this.storage.remove(key);
  }

  listKeys(prefix: string): string[] {
    return this.storage.getAllKeys().filter((key) => key.startsWith(prefix));
  }
}
