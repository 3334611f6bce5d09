import type { ReactNode } from 'react';
import { SessionGate } from '@/screens/root/SessionGate';
import { SignInScreen } from '@/screens/sign-in/SignInScreen';

export default function SignInRoute(): ReactNode {
  return (
    <SessionGate area="signIn">
      <SignInScreen />
    </SessionGate>
  );
}
