import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { navigateBack } from '@/components/layout/navigation';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { LoadingView } from '@/components/layout/StatusView';
import { account$ } from '@/state/account';
import { ProfileForm } from '../profile-form/ProfileForm';

export function EditProfileScreen(): ReactNode {
  const profile = useValue(() => account$.get()?.profile);
  return (
    <ScrollScreen title="Edit profile" backHref="/me">
      {profile ? (
        <ProfileForm initialValues={profile} onSaved={() => navigateBack('/me')} />
      ) : (
        <LoadingView />
      )}
    </ScrollScreen>
  );
}
