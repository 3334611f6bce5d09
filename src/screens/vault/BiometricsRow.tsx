import { useValue } from '@legendapp/state/react';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState, type ReactNode } from 'react';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { canUseBiometrics } from '@/platform/biometric-secret';
import { showErrorToast } from '@/state/toast';
import { disableBiometricUnlock, enableBiometricUnlock } from '@/state/vault/vault-access';
import { vaultHeader$ } from '@/state/vault/vault-state';

/** Renders nothing on a device without enrolled biometrics. */
export function BiometricsRow(): ReactNode {
  const isEnabled = useValue(vaultHeader$)?.isBiometricUnlockEnabled ?? false;
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => {
    canUseBiometrics().then(setIsAvailable, showErrorToast);
  }, []);
  if (!isAvailable) return null;

  return (
    <SwitchRow
      icon={ScanFace}
      title="Unlock with biometrics"
      isOn={isEnabled}
      onChange={(isOn) => (isOn ? enableBiometricUnlock() : disableBiometricUnlock()).catch(showErrorToast)}
    />
  );
}
