import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { vaultHeader$, vaultItems$ } from '@/state/vault/vault-state';
import { UnlockedVaultScreen } from './UnlockedVaultScreen';
import { VaultSetupScreen } from './VaultSetupScreen';
import { VaultUnlockScreen } from './VaultUnlockScreen';

export function VaultScreen(): ReactNode {
  const header = useValue(vaultHeader$);
  // Only the child reads the items: this component stays mounted, and React would keep its last values.
  const isUnlocked = useValue(() => vaultItems$.get() !== null);
  if (!header) return <VaultSetupScreen />;
  return isUnlocked ? <UnlockedVaultScreen /> : <VaultUnlockScreen header={header} />;
}
