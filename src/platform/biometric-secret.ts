import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

// One secret that the system's key store releases only after a biometric check.

const SECRET_NAME = 'biometricSecret';
const OPTIONS: SecureStore.SecureStoreOptions = {
  // An authenticated entry cannot share a service with unauthenticated ones.
  keychainService: 'fernline.biometric',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  authenticationPrompt: 'Unlock your vault',
};

/** Android's key store accepts only strong biometrics. */
export async function canUseBiometrics(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;
}

/** Rejects when the check fails or is cancelled. */
export function saveBiometricSecret(value: string): Promise<void> {
  return SecureStore.setItemAsync(SECRET_NAME, value, OPTIONS);
}

/** Rejects when the check fails or is cancelled. Resolves to null once the enrolled biometrics have changed. */
export function loadBiometricSecret(): Promise<string | null> {
  return SecureStore.getItemAsync(SECRET_NAME, OPTIONS);
}

export function deleteBiometricSecret(): Promise<void> {
  return SecureStore.deleteItemAsync(SECRET_NAME, OPTIONS);
}
