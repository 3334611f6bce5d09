import { deviceStorage } from '@/platform/key-value-storage';

// The address that someone opened while signed out. It is stored, so it survives a reload during sign-in.

const STORAGE_KEY = 'returnPath';

export function saveReturnPath(path: string): void {
  deviceStorage.set(STORAGE_KEY, path);
}

export function readReturnPath(): string | undefined {
  return deviceStorage.getString(STORAGE_KEY);
}

export function clearReturnPath(): void {
  deviceStorage.remove(STORAGE_KEY);
}
