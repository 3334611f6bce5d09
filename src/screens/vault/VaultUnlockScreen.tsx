import { SECOND_MS } from '@protocol/limits';
import { VAULT_ERRORS } from '@protocol/vault';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { confirmAction } from '@/components/popups/confirm-action';
import { Button } from '@/components/primitives/Button';
import type { Unsubscribe } from '@/lib/async/event-channel';
import { formatDuration } from '@/lib/text/quantity-labels';
import type { VaultHeader } from '@/lib/vault/vault-key';
import { describeError, showErrorToast } from '@/state/toast';
import { eraseVault, unlockWithBiometrics, unlockWithPin } from '@/state/vault/vault-access';
import { PinField } from './PinField';
import { PinScreen } from './PinScreen';

function addSecondListener(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

function useSecondsUntil(time: number): number {
  return useSyncExternalStore(addSecondListener, () =>
    Math.max(0, Math.ceil((time - Date.now()) / SECOND_MS)),
  );
}

async function confirmAndEraseVault(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Erase the vault?',
    message:
      "A forgotten PIN can't be recovered. You can erase everything in the vault and start again with a new PIN.",
    confirmLabel: 'Erase vault',
    isDestructive: true,
  });
  if (isConfirmed) await eraseVault().catch(showErrorToast);
}

export function VaultUnlockScreen({ header }: { header: VaultHeader }): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const delaySeconds = useSecondsUntil(header.retryAt);
  const isThrottled = delaySeconds > 0;
  const throttleMessage = `${VAULT_ERRORS.pinThrottled.message} Try again in ${formatDuration(delaySeconds * SECOND_MS)}.`;

  return (
    <PinScreen title="Your vault is locked">
      <PinField
        label="PIN"
        error={isThrottled ? throttleMessage : errorMessage}
        isDisabled={isThrottled}
        onSubmit={(pin) =>
          unlockWithPin(pin).catch((error: unknown) => setErrorMessage(describeError(error)))
        }
      />
      {header.isBiometricUnlockEnabled && (
        <Button
          label="Unlock with biometrics"
          icon={ScanFace}
          onPress={() => unlockWithBiometrics().catch(showErrorToast)}
        />
      )}
      <Button label="Forgot PIN?" variant="text" onPress={confirmAndEraseVault} />
    </PinScreen>
  );
}
