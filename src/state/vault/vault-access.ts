import { deleteVault } from '@/lib/vault/vault-items';
import { createVault, saveBiometricPreference, unwrapVaultKey } from '@/lib/vault/vault-key';
import { deleteBiometricSecret, loadBiometricSecret, saveBiometricSecret } from '@/platform/biometric-secret';
import { getClient } from '../session/session-state';
import { showToast } from '../toast';
import { getVaultSession, openVaultFileStore, startVaultSession } from './vault-state';

export async function setUpVault(pin: string): Promise<void> {
  await startVaultSession(await createVault(getClient(), pin));
}

export async function unlockWithPin(pin: string): Promise<void> {
  await startVaultSession(await unwrapVaultKey(getClient(), pin));
}

/** Leaves the vault locked when the check fails or is cancelled; the system has shown the reason. */
export async function unlockWithBiometrics(): Promise<void> {
  let key: string | null;
  try {
    key = await loadBiometricSecret();
  } catch {
    return;
  }
  if (key !== null) return startVaultSession(key);
  await disableBiometricUnlock();
  showToast("This device's biometrics have changed. Use your PIN, then turn biometrics on again.");
}

export async function enableBiometricUnlock(): Promise<void> {
  const { key } = getVaultSession();
  try {
    await saveBiometricSecret(key);
  } catch {
    return showToast("Biometrics weren't turned on.");
  }
  await saveBiometricPreference(getClient(), true);
}

export async function disableBiometricUnlock(): Promise<void> {
  await deleteBiometricSecret();
  await saveBiometricPreference(getClient(), false);
}

export async function eraseVault(): Promise<void> {
  await deleteBiometricSecret();
  await deleteVault({ store: getClient().store, files: await openVaultFileStore() });
}
