import type { ReactNode } from 'react';
import { createDeferredScreen } from '@/screens/root/deferred-screen';
import { SessionGate } from '@/screens/root/SessionGate';

const SetupScreen = createDeferredScreen('SetupScreen');

export default function SetupRoute(): ReactNode {
  return (
    <SessionGate area="setup">
      <SetupScreen />
    </SessionGate>
  );
}
