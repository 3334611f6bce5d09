// Browsers have no key store that is bound to biometrics.

export async function canUseBiometrics(): Promise<boolean> {
  return false;
}

export async function saveBiometricSecret(_value: string): Promise<void> {
  throw new Error('saveBiometricSecret is not available in browsers');
}

export async function loadBiometricSecret(): Promise<string | null> {
  return null;
}

export async function deleteBiometricSecret(): Promise<void> {}
