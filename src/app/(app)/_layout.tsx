import type { ReactNode } from 'react';
import { createDeferredScreen } from '@/screens/root/deferred-screen';
import { SessionGate } from '@/screens/root/SessionGate';

const AppShell = createDeferredScreen('AppShell');

// A screen opened by its address gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactNode {
  return (
    <SessionGate area="app">
      <AppShell />
    </SessionGate>
  );
}
