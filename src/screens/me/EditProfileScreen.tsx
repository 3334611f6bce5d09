import { useValue } from '@legendapp/state/react';
import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { navigateBack } from '@/components/layout/navigation';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { LoadingView } from '@/components/layout/StatusView';
import { account$ } from '@/state/account';
import { ProfileForm } from '../profile-form/ProfileForm';

export function EditProfileScreen(): ReactNode {
  const profile = useValue(() => account$.get()?.profile);
  const navigation = useNavigation();

  function closeScreen(): void {
    if (navigation.isFocused()) navigateBack('/me');
  }

  return (
    <ScrollScreen title="Edit profile" backHref="/me">
      {profile ? <ProfileForm initialValues={profile} onSaved={closeScreen} /> : <LoadingView />}
    </ScrollScreen>
  );
}
