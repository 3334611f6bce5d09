import { VAULT_LIMITS } from '@protocol/vault';
import { useState, type ReactNode } from 'react';
import { describeError } from '@/state/toast';
import { setUpVault } from '@/state/vault/vault-access';
import { PinField } from './PinField';
import { PinScreen } from './PinScreen';

export function VaultSetupScreen(): ReactNode {
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitPin(pin: string): Promise<void> {
    setErrorMessage(null);
    if (chosenPin === null) return setChosenPin(pin);
    if (pin === chosenPin)
      await setUpVault(pin).catch((error: unknown) => setErrorMessage(describeError(error)));
    else setErrorMessage("The PINs didn't match. Start again.");
    setChosenPin(null);
  }

  return (
    <PinScreen
      title={chosenPin === null ? `Choose a ${VAULT_LIMITS.pinLength}-digit PIN` : 'Enter it once more'}
      description="Your vault stays on this device only. If you forget the PIN or sign out, everything in it is lost."
    >
      <PinField label={chosenPin === null ? 'PIN' : 'Repeat PIN'} error={errorMessage} onSubmit={submitPin} />
    </PinScreen>
  );
}
