import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { MainRegion } from '@/components/layout/MainRegion';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SectionNote } from '@/components/layout/SectionHeading';
import { Button } from '@/components/primitives/Button';
import { activateDevice, signOut, signOutOffline } from '@/state/session/account-lifecycle';
import { sessionStatus$, suggestedDisplayName$ } from '@/state/session/session-state';
import { ProfileForm } from '../profile-form/ProfileForm';
import { DeviceActivation } from './DeviceActivation';

export function SetupScreen(): ReactNode {
  const needsProfile = useValue(() => sessionStatus$.get() === 'needsProfile');
  const displayName = useValue(suggestedDisplayName$);
  return (
    <MainRegion>
      <ScrollScreen
        title={needsProfile ? 'Profile setup' : 'Add this device'}
        hasBottomInset
        actions={<Button label="Sign out" variant="text" onPress={() => signOut().catch(signOutOffline)} />}
      >
        {needsProfile ? (
          <>
            <SectionNote>This is how people see you. You can change it later.</SectionNote>
            <ProfileForm initialValues={{ displayName, handle: '' }} onSaved={() => activateDevice()} />
          </>
        ) : (
          <DeviceActivation />
        )}
      </ScrollScreen>
    </MainRegion>
  );
}
