import { createStore, del, get, set } from 'idb-keyval';

const IV_BYTES = 12;

/** `key` is non-extractable: scripts can use it, but cannot read it. */
interface WrappedSecret {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

const secretStore = createStore('fernline', 'secrets');

export async function loadSecret(name: string): Promise<string | null> {
  const wrapped = await get<WrappedSecret>(name, secretStore);
  if (!wrapped) return null;
  return new TextDecoder().decode(
    await crypto.subtle.decrypt({ name: 'AES-GCM', iv: wrapped.iv }, wrapped.key, wrapped.ciphertext),
  );
}

export async function saveSecret(name: string, value: string): Promise<void> {
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
  const ciphertext = await crypto.subtle.encrypt(
    { name: 'AES-GCM', iv },
    key,
    new TextEncoder().encode(value),
  );
  await set(name, { key, iv, ciphertext } satisfies WrappedSecret, secretStore);
  // History exists only in this browser, so ask it not to evict the site's storage.
  void navigator.storage.persist();
}

export function deleteSecret(name: string): Promise<void> {
  return del(name, secretStore);
}
