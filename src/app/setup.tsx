import type { ReactNode } from 'react';
import { SessionGate } from '@/screens/root/SessionGate';
import { SetupScreen } from '@/screens/setup/SetupScreen';

export default function SetupRoute(): ReactNode {
  return (
    <SessionGate area="setup">
      <SetupScreen />
    </SessionGate>
  );
}
