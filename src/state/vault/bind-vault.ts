import { BackgroundLock } from '@/lib/vault/background-lock';
import { vaultHeaders } from '@/lib/vault/vault-key';
import { addAppUnloadListener } from '@/platform/app-unload';
import { isAppFocused$ } from '../app-focus';
import { bindSingletonRecord } from '../session/bind-singleton-record';
import { combineCleanups, type StoreBinding } from '../session/store-binding';
import { lockVault, vaultHeader$ } from './vault-state';

export const bindVault: StoreBinding = async (client) => {
  const backgroundLock = new BackgroundLock(client.clock, lockVault);
  return combineCleanups(
    await bindSingletonRecord(client, vaultHeaders, (header) => vaultHeader$.set(header ?? null)),
    isAppFocused$.onChange(({ value: isFocused }) =>
      isFocused ? backgroundLock.enterForeground() : backgroundLock.enterBackground(),
    ),
    // A browser can keep an unloaded page in memory, for example while a file read is pending.
    addAppUnloadListener(lockVault),
    () => backgroundLock.resetTimer(),
    lockVault,
  );
};
