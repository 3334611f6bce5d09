import type { Profile } from '@protocol/users';
import type { ReactNode } from 'react';
import { SectionHeading } from '../layout/SectionHeading';
import { navigateToProfile } from './profile-navigation';
import { ProfileRow } from './ProfileRow';

interface ProfileSectionProps {
  title: string;
  profiles: Profile[];
  renderActions(profile: Profile): ReactNode;
}

/** Renders nothing when `profiles` is empty. */
export function ProfileSection({ title, profiles, renderActions }: ProfileSectionProps): ReactNode {
  if (profiles.length === 0) return null;
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      {profiles.map((profile) => (
        <ProfileRow
          key={profile.id}
          profile={profile}
          actions={renderActions(profile)}
          onPress={() => navigateToProfile(profile.id)}
        />
      ))}
    </>
  );
}
